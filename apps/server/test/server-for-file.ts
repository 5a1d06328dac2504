import { afterAll } from 'vitest';
import { startTestServer, type TestServerOptions } from './test-server';

/** Starts a server for one Vitest file, from its top level, and stops it after the last test. */
export async function startServerForFile(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterAll(server.stop);
  return server;
}
