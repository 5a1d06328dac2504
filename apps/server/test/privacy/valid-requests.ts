import { z } from 'zod';
import type { RawRequest, Route } from './routes';

type Values = Record<string, unknown>;
export type RequestParts = { params?: Values; query?: Values; body?: unknown };

/** For the properties whose rules JSON Schema does not express. */
const SAMPLE_VALUES: Values = {
  appVersion: '1.0.0',
  cursor: '',
  email: 'sample@example.test',
  errorType: 'TypeError',
  excludedDecades: 1950,
  frames: 'index.js:1:1',
  latitude: '40.4',
  longitude: '-3.7',
  message: 'A sample message',
  mime: 'image/jpeg',
  recipientEmail: 'recipient@example.test',
  sha256: 'a'.repeat(64),
  store: 'googlePlay',
  timeZone: 'Europe/Madrid',
};

/** Returns a value with every optional property, and with one item in each array. */
function buildValue(schema, name: string, values: Values): unknown {
  const [variant] = schema.anyOf ?? schema.oneOf ?? [];
  if (variant) return buildValue(variant, name, values);
  if (schema.type === 'array') return [buildValue(schema.items, name, values)];
  if (schema.properties) {
    const names = Object.keys(schema.properties);
    return Object.fromEntries(
      names.map((key) => [key, buildValue(schema.properties[key], key, values)]),
    );
  }
  if (name in values) return values[name];
  if (schema.format === 'uuid') throw new Error(`populateStory returns no id named ${name}`);
  const valuesByType = {
    string: 'x',
    boolean: true,
    integer: Math.max(schema.minimum, 0),
    number: 1,
  };
  return schema.const ?? schema.enum?.[0] ?? valuesByType[schema.type];
}

/** Builds one value that `schema` accepts for each of its variants. `values` is keyed by property. */
function buildValidValues(schema: z.ZodType, values: Values) {
  const jsonSchema = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return (jsonSchema.oneOf ?? [jsonSchema]).map((variant) => {
    const value = buildValue(variant, '', { ...SAMPLE_VALUES, ...values });
    schema.parse(value);
    return value as Values;
  });
}

export function buildValidRequests({ schemas }: Route, values: Values): RequestParts[] {
  const [[params], [query], bodies] = [schemas.params, schemas.query, schemas.body].map((schema) =>
    schema ? buildValidValues(schema, values) : [undefined],
  );
  return bodies.map((body) => ({ params, query, body }));
}

/** Returns the parameters of the first of `urls` that matches `route`. */
export function findUrlParts(route: Route, urls: { method: string; url: string }[]): RequestParts {
  const pattern = new RegExp(`^${route.url.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  for (const { method, url } of urls) {
    const { pathname, searchParams } = new URL(url);
    const params = method === route.method && pattern.exec(pathname)?.groups;
    if (params) return { params, query: Object.fromEntries(searchParams) };
  }
  return {};
}

export function serializeRequest(
  { url }: Route,
  { params, query, body }: RequestParts,
): RawRequest {
  const path = url.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(String(params[name])));
  return {
    path: `${path}?${new URLSearchParams(query as Record<string, string>)}`,
    body: JSON.stringify(body),
  };
}
