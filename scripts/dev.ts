import { once } from 'node:events';
import { connect } from 'node:net';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { execa } from 'execa';
import { startDevelopmentServer } from '../apps/server/dev/development-server';
import { OperatorError } from '../apps/server/src/config';
import { runEntryPoint, waitForShutdownSignal } from '../apps/server/src/run-entry-point';
import { EXPO_ENVIRONMENT, MOBILE_DIRECTORY } from './expo';

const POLL_INTERVAL_MS = 200;

async function isPortOpen(port: string): Promise<boolean> {
  const socket = connect(Number(port), 'localhost');
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

async function waitUntilPortOpen(port: string): Promise<void> {
  while (!(await isPortOpen(port))) await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
}

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((info) => info?.family === 'IPv4' && !info.internal);
  if (!lanInterface)
    throw new OperatorError('--lan needs a network interface with an IPv4 address.');
  return lanInterface.address;
}

await runEntryPoint(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const { PORT = '3000', WEB_PORT = '8081' } = process.env;
  for (const [name, port] of Object.entries({ PORT, WEB_PORT })) {
    if (await isPortOpen(port))
      throw new OperatorError(
        `Port ${port} is in use. Stop the program that uses it, or set ${name} to a free port.`,
      );
  }

  const hostname = lan ? getLanAddress() : 'localhost';
  const [serverUrl, webUrl] = [`http://${hostname}:${PORT}`, `http://${hostname}:${WEB_PORT}`];
  const server = await startDevelopmentServer(
    { PORT, HOST: lan ? '0.0.0.0' : 'localhost', PUBLIC_URL: serverUrl },
    webUrl,
  );
  const expo = execa('expo', ['start', '--port', WEB_PORT, '--host', lan ? 'lan' : 'localhost'], {
    cwd: path.join(MOBILE_DIRECTORY, 'dev'),
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_SERVER_URL: serverUrl },
    preferLocal: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    reject: false,
  });
  void waitUntilPortOpen(WEB_PORT).then(() =>
    console.log(`\nOpen ${webUrl}\nSign-in codes appear here. Ctrl-C stops everything.\n`),
  );

  const outcome = await Promise.race([waitForShutdownSignal(), expo]);
  expo.kill();
  await Promise.all([server.stop(), expo]);
  if (typeof outcome !== 'string' && outcome.exitCode)
    throw new OperatorError(`Expo exited with status ${outcome.exitCode}.`);
});
