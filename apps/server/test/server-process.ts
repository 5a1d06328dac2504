import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import type { Writable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { execa } from 'execa';
import { createApiCaller } from '../dev/api-caller';
import type { Environment } from '../src/config';
import { resolvePackagePath } from '../src/package-paths';

const POLL_INTERVAL_MS = 25;

export async function findFreePort(): Promise<string> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return String(port);
}

/** Starts the built server (`npm run build`) as a process. Awaiting it gives its exit and output. */
export function spawnServer(settings: Environment, logStream?: Writable) {
  return execa(process.execPath, [resolvePackagePath('dist/main.js')], {
    env: settings,
    stdout: logStream ?? 'pipe',
    all: true,
    reject: false,
  });
}

/** Starts the built server, on `settings.PORT` or a free port, and waits until it is healthy. */
export async function startServerProcess(settings: Environment, logStream?: Writable) {
  const PORT = Number(settings.PORT) ? settings.PORT : await findFreePort();
  const url = `http://127.0.0.1:${PORT}`;
  const subprocess = spawnServer({ ...settings, PORT, PUBLIC_URL: url }, logStream);
  const caller = createApiCaller(url);
  while ((await caller.request('GET', '/health').catch(() => null))?.status !== 200) {
    if (subprocess.exitCode !== null)
      throw new Error(`The server exited at start: ${(await subprocess).all}`);
    await sleep(POLL_INTERVAL_MS);
  }
  return {
    ...caller,
    url,
    pid: subprocess.pid,
    /** Resolves to the exit code and the output. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      subprocess.kill(signal);
      const { exitCode, all } = await subprocess;
      return { exitCode, output: all };
    },
  };
}
