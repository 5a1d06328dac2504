import {
  problemSchema,
  type Actor,
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
  type User,
} from '@storytelling/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { z } from 'zod';

export interface Session {
  id: string;
  user: User;
  expiresAtMs: number;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Defaults to `member` for a path with `:storyId`, and to `session` otherwise. */
    access?: Endpoint['access'];
  }
  interface FastifyRequest {
    session: Session | null;
    actor: Actor | null;
  }
}

interface CallerByAccess {
  public: unknown;
  session: { session: Session };
  member: { session: Session; actor: Actor };
}

type HandlerContext<E extends Endpoint> = EndpointRequest<E> &
  CallerByAccess[E['access']] & { request: FastifyRequest; reply: FastifyReply };

/** A handler can return a Buffer of JSON that is already serialized. */
type Handler<E extends Endpoint> = (
  context: HandlerContext<E>,
) => E extends { response: z.ZodType } ? Promise<EndpointResponse<E> | Buffer> : Promise<void>;

interface EndpointOptions extends RouteShorthandOptions {
  /** The types of the files that the handler sends through `reply`, in place of JSON. */
  fileMimes?: string[];
}

function describeSuccess({ response }: Endpoint, fileMimes?: string[]) {
  if (!fileMimes) return response ? { 200: response } : { 204: z.undefined() };
  const content = Object.fromEntries(fileMimes.map((mime) => [mime, { schema: z.file() }]));
  return {
    200: { description: 'The file', content },
    206: { description: 'The requested range of the file', content },
  };
}

export function registerEndpoint<E extends Endpoint>(
  api: FastifyInstance,
  endpoint: E,
  handler: Handler<E>,
  { fileMimes, ...options }: EndpointOptions = {},
): void {
  const { method, path, summary, access, params, query, body, response } = endpoint;
  api.route({
    ...(fileMimes && { compress: false }),
    ...options,
    method,
    url: path,
    config: { ...options.config, access },
    schema: {
      summary,
      security: access === 'public' ? [] : [{ sessionToken: [] }],
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: {
        ...describeSuccess(endpoint, fileMimes),
        default: {
          description: 'Problem details',
          content: { 'application/problem+json': { schema: problemSchema } },
        },
      },
    },
    async handler(request, reply) {
      const { session, actor } = request;
      const context = {
        params: request.params,
        query: request.query,
        body: request.body,
        session,
        actor,
        request,
        reply,
      };
      const result: unknown = await handler(context as unknown as HandlerContext<E>);
      if (fileMimes) return reply;
      return response
        ? reply.type('application/json; charset=utf-8').send(result)
        : reply.code(204).send();
    },
  });
}
