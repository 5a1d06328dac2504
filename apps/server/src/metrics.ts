import { SECOND_MS } from '@storytelling/domain';
import fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { defineStatement } from './database';
import type { ServerServices } from './services';

const selectJobStatisticsStatement = defineStatement<{
  dueCount: number;
  failingCount: number;
  oldestAgeSec: number;
}>(`
  SELECT
    count(*) FILTER (WHERE is_due) AS "dueCount",
    count(last_error) AS "failingCount",
    coalesce(extract(epoch FROM now() - min(run_at) FILTER (WHERE is_due)), 0)::float AS "oldestAgeSec"
  FROM graphile_worker.jobs,
    LATERAL (SELECT run_at <= now() AND locked_at IS NULL AND attempts < max_attempts AS is_due) AS state
`);

/** Creates the server of `GET /metrics`. `app` is null in a process that runs only the worker. */
export function createMetricsServer(
  { database }: ServerServices,
  app: FastifyInstance | null,
): FastifyInstance {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  function addGauge(name: string, help: string, getValue: () => number | Promise<number>): void {
    new Gauge({
      name,
      help,
      registers,
      async collect() {
        this.set(await getValue());
      },
    });
  }

  addGauge(
    'database_pool_connections',
    'Open connections of the pool',
    () => database.pool.totalCount,
  );
  addGauge(
    'database_pool_waiting_requests',
    'Requests that wait for a connection',
    () => database.pool.waitingCount,
  );
  for (const [name, help, column] of [
    ['jobs_due', 'Jobs that wait for a worker', 'dueCount'],
    ['jobs_failing', 'Jobs whose last attempt failed', 'failingCount'],
    ['jobs_oldest_due_age_seconds', 'Waiting time of the oldest due job', 'oldestAgeSec'],
  ] as const) {
    // The other metrics stay available while the database is unreachable.
    addGauge(name, help, () =>
      database.executeOne(selectJobStatisticsStatement, []).then(
        (row) => row[column],
        () => NaN,
      ),
    );
  }

  if (app) {
    addGauge('websocket_connections', 'Open WebSockets', () => app.websocketServer.clients.size);
    const requestDuration = new Histogram({
      name: 'http_request_duration_seconds',
      help: 'Duration of HTTP requests',
      labelNames: ['method', 'route', 'status'],
      registers,
    });
    app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
      requestDuration.observe(
        { method, route: routeOptions.url ?? '', status: reply.statusCode },
        reply.elapsedTime / SECOND_MS,
      );
      done();
    });
  }

  return fastify().get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
}
