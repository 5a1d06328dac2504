import { randomUUID } from 'node:crypto';
import { accountApi, type AssignableRole } from '@storytelling/domain';
import type { FastifyInstance } from 'fastify';
import { createApiCaller } from '../dev/api-caller';
import { parseConfig, type Environment } from '../src/config';
import { features } from '../src/features';
import { createSession } from '../src/features/auth';
import { createServices, type ServerServices } from '../src/services';
import { startServer } from '../src/start-server';
import { createTestEnvironment } from './test-environment';
import { createTestUser, type TestUser } from './test-user';

export interface TestServerOptions {
  /** Settings to add or replace. `PROCESS_ROLE: 'api'` leaves jobs unprocessed. */
  settings?: Environment;
  services?: Partial<ServerServices>;
  /** The database to copy, instead of the run's migrated template. */
  templateName?: string;
  /** Runs before the routes are registered. */
  configureApp?: (app: FastifyInstance, services: ServerServices) => void;
}

/** The system clock plus an offset that tests set. */
function createTestClock() {
  const clock = { offsetMs: 0, now: () => Date.now() + clock.offsetMs };
  return clock;
}

/** Starts the real API and worker in this process, on a loopback port and a database of their own. */
export async function startTestServer(options: TestServerOptions = {}) {
  const environment = await createTestEnvironment(options.templateName);
  const clock = createTestClock();
  const services = createServices(parseConfig({ ...environment.settings, ...options.settings }), {
    clock,
    ...options.services,
  });
  const { app, stop } = await startServer(services, (instance) =>
    options.configureApp?.(instance, services),
  );
  const url = app.listeningOrigin;
  // The port is known only now, so routes read PUBLIC_URL per request.
  services.config.PUBLIC_URL = options.settings?.PUBLIC_URL ?? url;

  /** Signs a user in without the e-mail step. */
  async function createUser(displayName = 'Elena', email = `${randomUUID()}@example.test`) {
    const { token } = await createSession(services, { email, language: 'en', deviceName: null });
    const { user } = await createApiCaller(url, token).call(accountApi.updateAccount, {
      body: { displayName },
    });
    return createTestUser(url, { token, user }, clock);
  }

  return {
    ...environment,
    ...createApiCaller(url),
    url,
    clock,
    services,
    database: services.database,
    createUser,
    async createMember(
      owner: TestUser,
      storyId: string,
      role: AssignableRole,
      displayName = 'Marco',
    ) {
      const member = await createUser(displayName);
      await owner.addMember(storyId, member, role);
      return member;
    },
    /** Runs the job named `jobName` at once, as its schedule or the queue would. */
    runJob: (jobName: string, payload = {}) =>
      features
        .flatMap(({ jobs }) => jobs ?? [])
        .find(({ name }) => name === jobName)
        .run(services, payload, { signal: new AbortController().signal, attemptCount: 1 }),
    runAdminCommand: (commandName: string, ...commandArguments: string[]) =>
      features
        .flatMap(({ commands }) => commands ?? [])
        .find(({ name }) => name === commandName)
        .run(services, commandArguments),
    async stop() {
      const stopped = stop();
      app.server.closeAllConnections();
      await stopped;
      await environment.dispose();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
