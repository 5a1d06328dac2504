import { parseConfig } from './config';
import { runEntryPoint, waitForShutdownSignal } from './run-entry-point';
import { createServices } from './services';
import { startServer } from './start-server';

await runEntryPoint(async () => {
  const server = await startServer(createServices(parseConfig(process.env)));
  await waitForShutdownSignal();
  await server.stop();
});
