import type { FastifyInstance } from 'fastify';
import { OperatorError } from './config';
import { createServer } from './create-server';
import { migrateDatabase } from './database';
import { loadDatasets } from './datasets';
import { features } from './features';
import { startWorker } from './jobs';
import type { ServerServices } from './services';

async function listenOnPort(
  app: FastifyInstance | null,
  host: string,
  port: number | undefined,
): Promise<void> {
  await app?.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new OperatorError(`Port ${port} is already in use on ${host}.`)
      : error;
  });
}

/** Migrates the database, then starts the API, the worker or both, as PROCESS_ROLE says. */
export async function startServer(
  services: ServerServices,
  configureApp?: (app: FastifyInstance) => void,
) {
  const { HOST, PORT, METRICS_HOST, METRICS_PORT, PROCESS_ROLE } = services.config;
  await services.database.pool.query('SELECT').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.code}`,
    );
  });
  await migrateDatabase(services.database);
  if (PROCESS_ROLE !== 'worker')
    await loadDatasets(
      services,
      features.flatMap(({ datasets }) => datasets ?? []),
    );

  const app = PROCESS_ROLE === 'worker' ? null : createServer(services);
  if (app) configureApp?.(app);
  const metricsServer =
    METRICS_PORT === undefined
      ? null
      : (await import('./metrics')).createMetricsServer(services, app);
  await listenOnPort(metricsServer, METRICS_HOST, METRICS_PORT);
  await listenOnPort(app, HOST, PORT);
  const worker =
    PROCESS_ROLE === 'api'
      ? null
      : await startWorker(
          services,
          features.flatMap(({ jobs }) => jobs ?? []),
        );

  return {
    app,
    stop: async () => {
      await Promise.all([app?.close(), metricsServer?.close(), worker?.stop()]);
      await services.database.close();
    },
  };
}
