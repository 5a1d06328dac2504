import { setImmediate } from 'node:timers/promises';
import { PROBLEM_STATUSES, type ProblemCode } from '@storytelling/domain';

export interface TestRequest {
  /** The method and the path, such as `POST /api/v1/feedback`. */
  route: string;
  init: RequestInit;
  /** Sends the request to the server and reads the whole response. */
  forward: () => Promise<Response>;
}

/** Resolves to the response, or to `{ response }` for one that is left pending. */
type Interceptor = (
  request: TestRequest,
) => Response | Promise<Response> | { response: Promise<Response> };

export const PUSH_ROUTE = /^POST .*\/mutations$/;
export const PULL_ROUTE = /^GET .*\/changes$/;
export const UPLOAD_ROUTE = /^PUT /;

export const dropRequest = () => Promise.reject(new TypeError('Network request failed'));
export const dropResponse: Interceptor = ({ forward }) => forward().then(dropRequest);
export const leavePending: Interceptor = () => ({ response: new Promise(() => undefined) });

export function createProblemResponse(code: ProblemCode): Response {
  const status = PROBLEM_STATUSES[code];
  return Response.json(
    { type: 'about:blank', title: code, status, code, detail: code },
    { status },
  );
}

/** One device's connection to the server, with a request log and fault injection. */
export function createTestNetwork() {
  const interceptors = new Set<{ pattern: RegExp; handle: Interceptor; remainingCount: number }>();
  const requests: TestRequest[] = [];
  const activeResults = new Set<unknown>();

  async function handleRequest(request: TestRequest) {
    const interceptor = [...interceptors].findLast(({ pattern }) => pattern.test(request.route));
    if (interceptor && --interceptor.remainingCount === 0) interceptors.delete(interceptor);
    const result = interceptor ? interceptor.handle(request) : request.forward();
    activeResults.add(result);
    try {
      return await result;
    } finally {
      activeResults.delete(result);
    }
  }

  /** Handles the next `count` requests that match. Returns a function that ends the interception. */
  function intercept(pattern: RegExp, handle: Interceptor, count = Infinity) {
    const interceptor = { pattern, handle, remainingCount: count };
    interceptors.add(interceptor);
    return () => void interceptors.delete(interceptor);
  }

  return {
    intercept,
    /** Fails every request until the returned function is called. */
    disconnect: () => intercept(/./, dropRequest),
    listRequests: (pattern = /./) => requests.filter(({ route }) => pattern.test(route)),
    clearRequests: () => void requests.splice(0),
    async fetch(url: string, init: RequestInit): Promise<Response> {
      async function forward() {
        const response = await fetch(url, { ...init, signal: null });
        const body = await response.arrayBuffer();
        return new Response(body.byteLength > 0 ? body : null, { status: response.status });
      }
      const request = { route: `${init.method} ${new URL(url).pathname}`, init, forward };
      requests.push(request);
      const result = await handleRequest(request);
      return 'response' in result ? result.response : result;
    },
    /** Resolves once no request is active. Storage is synchronous, so the client is then idle. */
    async waitUntilIdle() {
      do {
        await Promise.allSettled(activeResults);
        await setImmediate();
      } while (activeResults.size > 0);
    },
  };
}
