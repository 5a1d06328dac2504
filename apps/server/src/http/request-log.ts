import type { FastifyInstance } from 'fastify';

/** Logs one line per request. It names the route, never the URL, which can hold a credential. */
export function registerRequestLog(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });
  app.addHook('onResponse', ({ log, method, routeOptions, session }, reply, done) => {
    const durationMs = Math.round(reply.elapsedTime);
    log.info(
      {
        method,
        route: routeOptions.url,
        status: reply.statusCode,
        durationMs,
        userId: session?.user.id,
      },
      'Request completed',
    );
    done();
  });
}
