import {
  API_PREFIX,
  formatEndpointPath,
  problemSchema,
  SECOND_MS,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  type ProblemCode,
  type RequestParts,
} from '@storytelling/domain';
import { ApiError, NetworkError } from '../errors';
import type { ClientServices } from '../services';
import type { TaskScope } from '../tasks';

export const API_TIMEOUT_MS = 15 * SECOND_MS;
const BASE_TRANSFER_TIMEOUT_MS = 60 * SECOND_MS;
const MIN_TRANSFER_BYTES_PER_SEC = 4_000;
const GATEWAY_STATUSES = [502, 503, 504];

export function getTransferTimeoutMs(bytes: number): number {
  return BASE_TRANSFER_TIMEOUT_MS + Math.ceil(bytes / MIN_TRANSFER_BYTES_PER_SEC) * SECOND_MS;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A gateway status without problem details comes from a proxy that cannot reach the server. */
export function parseErrorResponse(
  status: number,
  body: string,
  retryAfterSec?: number,
): ApiError | NetworkError {
  const { data: problem } = problemSchema.safeParse(parseJson(body));
  if (problem)
    return new ApiError(status, problem.code as ProblemCode, problem.detail, retryAfterSec);
  const message = `Response has status ${status} and no problem details`;
  return GATEWAY_STATUSES.includes(status)
    ? new NetworkError(message)
    : new ApiError(status, 'internal_error', message);
}

export async function sendRequest<E extends Endpoint>(
  { services: { fetch, serverUrl }, scope }: { services: ClientServices; scope: TaskScope },
  endpoint: E,
  input: EndpointInput<E>,
  { token, signal }: { token?: string; signal?: AbortSignal } = {},
): Promise<EndpointResponse<E>> {
  const parts = input as RequestParts;
  const route = `${endpoint.method} ${endpoint.path}`;
  const url = serverUrl + API_PREFIX + formatEndpointPath(endpoint, parts);
  const init = {
    method: endpoint.method,
    headers: {
      ...(token !== undefined && { authorization: `Bearer ${token}` }),
      ...(parts.body !== undefined && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(parts.body),
  };
  const { status, headers, text } = await scope.runRequest(
    async (requestSignal) => {
      try {
        const response = await fetch(url, { ...init, signal: requestSignal });
        return { status: response.status, headers: response.headers, text: await response.text() };
      } catch (cause) {
        throw new NetworkError(`${route} received no response`, { cause });
      }
    },
    { timeoutMs: API_TIMEOUT_MS, signal },
  );
  if (status >= 300)
    throw parseErrorResponse(status, text, Number(headers.get('retry-after')) || undefined);
  const body = text === '' ? undefined : parseJson(text);
  // A captive portal answers 200 with a page of its own.
  if (body === undefined && status !== 204) {
    throw new NetworkError(`${route} received a response that is not JSON`);
  }
  return body as EndpointResponse<E>;
}
