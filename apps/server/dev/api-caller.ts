import {
  API_PREFIX,
  formatEndpointPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  type Problem,
  type RequestParts,
} from '@storytelling/domain';

/** Calls the API at `serverUrl` over HTTP, with a session if `token` is given. */
export function createApiCaller(serverUrl: string, token?: string) {
  /** Resolves to the status, headers and parsed body, whatever the status. */
  async function request(method: string, path: string, body?: unknown, headers = {}) {
    const response = await fetch(`${serverUrl}${API_PREFIX}${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text ? (JSON.parse(text) as unknown) : undefined,
    };
  }

  /** Resolves to the response body. Rejects with an error that has the problem's `status` and `code`. */
  async function call<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
  ): Promise<EndpointResponse<E>> {
    const parts = input as RequestParts;
    const path = formatEndpointPath(endpoint, parts);
    const { status, body } = await request(endpoint.method, path, parts.body);
    if (status >= 400)
      throw Object.assign(
        new Error(`${endpoint.method} ${path} answered ${status}: ${(body as Problem).detail}`),
        body,
      );
    return body as EndpointResponse<E>;
  }

  return { request, call };
}

export type ApiCaller = ReturnType<typeof createApiCaller>;
