import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@storytelling/domain';
import { parseConfig } from './config';
import { createBulkJobClient } from './jobs';
import { listProductionProblems } from './production-settings';
import { runEntryPoint, waitForShutdownSignal } from './run-entry-point';
import { createServices } from './services';
import { startServer } from './start-server';

/** Work that outlasts this is cut off. Devices retry requests, and another worker reruns jobs. */
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

await runEntryPoint(async () => {
  const services = createServices(
    parseConfig(process.env, await listProductionProblems(process.env)),
    { runBulkJob: createBulkJobClient() },
  );
  const server = await startServer(services);
  services.logger.info({ signal: await waitForShutdownSignal() }, 'Shutting down');
  await Promise.race([server.stop(), sleep(SHUTDOWN_TIMEOUT_MS)]);
  process.exit(0);
});
