import { API_PREFIX, type Endpoint } from '@storytelling/domain';
import type { z } from 'zod';
import { installFakeStore } from '../../dev/fake-store';
import { resolvePackagePath } from '../../src/package-paths';
import { startServerForFile } from '../server-for-file';
import type { TestServerOptions } from '../test-server';

export interface Route {
  /** The method and the path without API_PREFIX. */
  name: string;
  method: string;
  url: string;
  isPublic: boolean;
  schemas: Partial<Record<'params' | 'query' | 'body', z.ZodType>>;
}

/** A request in its wire format, so that it can hold what no serializer would write. */
export interface RawRequest {
  path: string;
  body?: string | Buffer;
  headers?: Record<string, string>;
}

/** Starts a server with every optional route, and lists the routes that it registered. */
export async function startServerWithRoutes({ settings, services }: TestServerOptions = {}) {
  const routes: Route[] = [];
  const server = await startServerForFile({
    services,
    settings: {
      WEB_DIRECTORY: resolvePackagePath('test/privacy/web'),
      APP_IDENTIFIER: 'test.example.stories',
      APPLE_TEAM_ID: 'ABCDE12345',
      ANDROID_CERTIFICATE_FINGERPRINTS: Array(32).fill('AB').join(':'),
      ...settings,
    },
    configureApp(app, appServices) {
      installFakeStore(app, appServices);
      app.addHook('onRoute', ({ method: methods, url, config, schema = {} }) => {
        const access: Endpoint['access'] = url.startsWith(API_PREFIX) ? config?.access : 'public';
        for (const method of [methods].flat()) {
          routes.push({
            name: `${method} ${url.replace(API_PREFIX, '')}`,
            method,
            url,
            isPublic: access === 'public',
            schemas: { params: schema.params, query: schema.querystring, body: schema.body },
          });
        }
      });
    },
  });

  async function sendRequest(method: string, { path, body, headers }: RawRequest, token?: string) {
    const response = await fetch(server.url + path, {
      method,
      body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      text: await response.text(),
    };
  }

  return { server, routes: routes.filter(({ url }) => !url.includes('/fake-store/')), sendRequest };
}
