import type { IncomingMessage } from 'node:http';
import type { FastifyInstance } from 'fastify';
import { ProblemError } from './problem';

export async function* readBody(request: IncomingMessage): AsyncGenerator<Uint8Array> {
  try {
    // The connection outlives a refused body, so that the client receives the problem.
    yield* request.iterator({ destroyOnReturn: false });
  } catch {
    throw new ProblemError('malformed_request', 'The connection closed before the body ended');
  } finally {
    request.resume();
  }
}

/** Adds routes whose handlers stream the body with `readBody`, whatever its Content-Type. */
export function registerStreamingRoutes(
  api: FastifyInstance,
  registerRoutes: (scope: FastifyInstance) => void,
): void {
  api.register((scope, _options, done) => {
    scope.addContentTypeParser('*', (_request, _body, next) => next(null));
    scope.addHook('onRequest', (request, _reply, next) => {
      request.raw.headers['content-type'] = 'application/octet-stream';
      next();
    });
    registerRoutes(scope);
    done();
  });
}
