import { once } from 'node:events';
import type { Server } from 'node:http';
import { createServer, type AddressInfo } from 'node:net';

export type WorkerOrigin = Awaited<ReturnType<typeof startWorkerOrigin>>;

/** Holds one port for all tests of a worker, since Chromium caches compiled scripts by URL. */
export async function startWorkerOrigin() {
  let httpServer: Server | null = null;
  const listener = createServer({ allowHalfOpen: true, noDelay: true }, (socket) =>
    httpServer?.listening ? httpServer.emit('connection', socket) : socket.destroy(),
  ).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    /** Hands new connections to `server`, until it closes. */
    setServer: (server: Server) => void (httpServer = server),
    stop: () => void listener.close(),
  };
}
