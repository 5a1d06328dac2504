import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { API_PREFIX, MAX_REQUEST_BYTES, MINUTE_MS } from '@storytelling/domain';
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { features } from './features';
import { registerAccessControl } from './features/auth';
import {
  ProblemError,
  registerJsonParser,
  registerRequestLimit,
  registerRequestLog,
  SECURITY_HEADERS,
  sendProblem,
} from './http';
import type { ServerServices } from './services';

const MAX_WEBSOCKET_MESSAGE_BYTES = 1024;
/** A connection that transfers nothing for this long is closed. Slow uploads have no total limit. */
const SOCKET_IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

async function registerApi(api: FastifyInstance, services: ServerServices): Promise<void> {
  await api.register(compress, {
    encodings: ['gzip'],
    // Each chunk of output waits for a turn of the event loop.
    zlibOptions: { level: 1, chunkSize: 64 * 1024 },
    globalDecompression: false,
  });
  registerJsonParser(api);
  await registerRequestLimit(api, services);
  registerAccessControl(api, services);
  api.setNotFoundHandler(() => {
    throw new ProblemError('not_found', 'No route matches the method and path');
  });
  api.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { summary: 'Get this document' } },
    () => api.swagger(),
  );
  for (const { registerRoutes } of features) {
    // A scope per feature keeps its hooks and body parsers from the others.
    await api.register(async (scope) => registerRoutes?.(scope, services));
  }
}

/** Plugins load on `listen` or `ready`, so the caller can still add hooks to the result. */
export function createServer(services: ServerServices): FastifyInstance {
  const loggerInstance: FastifyBaseLogger = services.logger;
  const app = fastify({
    loggerInstance,
    // The default request log holds the URL, and with it signatures and invite codes.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_REQUEST_BYTES,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    trustProxy: services.config.TRUSTED_PROXIES,
    frameworkErrors: (error, request, reply) =>
      sendProblem(error, request, reply.headers(SECURITY_HEADERS)),
  });
  registerRequestLog(app);
  app.addHook('onRequest', (_request, reply, done) => {
    // helmet sets a page's headers on the raw response, which `reply.headers` would override.
    reply.raw.setHeaders(new Map(Object.entries(SECURITY_HEADERS)));
    done();
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendProblem);
  app.register(websocket, { options: { maxPayload: MAX_WEBSOCKET_MESSAGE_BYTES } });
  app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Family Storytelling', version: '1' },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    },
  });
  app.register((api) => registerApi(api, services), { prefix: API_PREFIX });
  for (const { registerPages } of features) {
    app.register(async (scope) => registerPages?.(scope, services));
  }
  return app;
}
