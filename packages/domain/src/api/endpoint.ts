import { z } from 'zod';
import { idSchema } from '../scalars';

export const API_PREFIX = '/api/v1';

/** One HTTP route. The server validates and documents it, and the client calls it, from this. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to API_PREFIX, with `:name` parameters. */
  path: string;
  summary: string;
  /**
   * `session` requires a bearer token. `member` also requires a membership of `:storyId`.
   * A `public` route is open or checks a credential of its own.
   */
  access: 'public' | 'session' | 'member';
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** An endpoint without one answers 204. */
  response?: z.ZodType;
}

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

export type PathParams = Record<string, string | number>;

export interface RequestParts {
  params?: PathParams;
  query?: Record<string, string | number | boolean | null | undefined>;
  body?: unknown;
}

/** Returns the path with its query, relative to API_PREFIX. Nullish query values are omitted. */
export function formatEndpointPath(
  { path }: Endpoint,
  { params = {}, query = {} }: RequestParts,
): string {
  const search = Object.entries(query)
    .flatMap(([name, value]) =>
      value === undefined || value === null ? [] : [`${name}=${encodeURIComponent(value)}`],
    )
    .join('&');
  const pathname = path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  return search ? `${pathname}?${search}` : pathname;
}

type RequestPart = 'params' | 'query' | 'body';

/** The request as the caller states it. */
export type EndpointInput<E extends Endpoint> = { [P in RequestPart & keyof E]: z.input<E[P]> };
/** The request after validation. */
export type EndpointRequest<E extends Endpoint> = { [P in RequestPart & keyof E]: z.output<E[P]> };
export type EndpointResponse<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : undefined;

export const storyParamsSchema = z.object({ storyId: idSchema });
