import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { systemClock } from '@storytelling/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { executeMaintenanceStatement } from '../dev/postgres';
import {
  createPhotoMemory,
  createTestEnvironment,
  createTestUser,
  exportStory,
  findFreePort,
  importArchive,
  spawnServer,
  startServerProcess,
} from '../test';
import { listProductionProblems } from './production-settings';

test('start-up names every problem of the settings at once', async () => {
  const { exitCode, all } = await spawnServer({
    PATH: '/nonexistent',
    DATABASE_URL: '',
    PORT: 'eighty',
    PUBLIC_URL: 'http://stories.example.test',
    SMTP_URL: 'smtp://mail.example.test?ignoreTLS=true',
    SIGNING_SECRET: 'secret',
    TRUSTED_PROXIES: 'localhost',
  });
  expect(exitCode).toBe(1);
  expect(new Set(all.match(/(?<=^ {2})[A-Z_]+/gm))).toEqual(
    new Set([
      'DATABASE_URL',
      'PORT',
      'PUBLIC_URL',
      'SMTP_URL',
      'MAIL_FROM',
      'SIGNING_SECRET',
      'MEDIA_DIRECTORY',
      'TRUSTED_PROXIES',
      'PATH',
    ]),
  );
});

test.each(['a'.repeat(64), '0123456789'.repeat(4), 'please-change-me-before-going-to-production'])(
  'the secret %s is too weak',
  async (SIGNING_SECRET) => {
    expect(await listProductionProblems({ SIGNING_SECRET })).toEqual([
      expect.stringContaining('SIGNING_SECRET'),
    ]);
  },
);

test(
  'two instances start together on an empty database as its non-superuser owner, and run bulk jobs',
  { timeout: 180_000 },
  async () => {
    const environment = await createTestEnvironment('template0');
    const databaseUrl = new URL(environment.settings.DATABASE_URL);
    const roleName = databaseUrl.pathname.slice(1);
    Object.assign(databaseUrl, { username: roleName, password: randomBytes(16).toString('hex') });
    // From PostgreSQL 16 on, CREATEROLE grants no rights over a role that someone else created.
    await executeMaintenanceStatement(`
    CREATE ROLE ${roleName} LOGIN CREATEROLE PASSWORD '${databaseUrl.password}';
    GRANT ${roleName} TO CURRENT_USER;
    ALTER DATABASE ${roleName} OWNER TO ${roleName};
    DO $$ BEGIN
      IF current_setting('server_version_num')::int >= 160000 THEN GRANT storytelling_app TO ${roleName}; END IF;
    END $$
  `);
    onTestFinished(() =>
      environment.dispose().then(() => executeMaintenanceStatement(`DROP ROLE ${roleName}`)),
    );
    const [first, second] = await Promise.all(
      [1, 2].map(async () => {
        const instance = await startServerProcess({
          ...environment.settings,
          DATABASE_URL: databaseUrl.href,
        });
        onTestFinished(() => instance.stop());
        return instance;
      }),
    );

    const email = 'elena@example.test';
    await first.request('POST', '/auth/codes', { email });
    const { body } = await second.request('POST', '/auth/sessions', {
      email,
      code: environment.getSignInCode(email),
    });
    const user = createTestUser(first.url, body, systemClock);
    const storyId = await user.createStory();
    expect(
      await createTestUser(second.url, body, systemClock).pullRow(storyId, storyId),
    ).toMatchObject({ subjectName: 'Rosa Alvarez' });

    await createPhotoMemory(user, storyId);
    const { content } = await exportStory(user, storyId);
    expect(await importArchive(user, content)).toMatchObject({
      status: 'ready',
      missingFileCount: 0,
    });
  },
);

test(
  'metrics are served on their own port, and SIGTERM lets a running request finish',
  { timeout: 180_000 },
  async () => {
    const environment = await createTestEnvironment();
    onTestFinished(environment.dispose);
    const METRICS_PORT = await findFreePort();
    const server = await startServerProcess({ ...environment.settings, METRICS_PORT });
    onTestFinished(() => server.stop('SIGKILL'));

    const metrics = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
    expect(metrics).toContain(
      'http_request_duration_seconds_count{method="GET",route="/api/v1/health",status="200"} 1',
    );
    expect(metrics).toMatch(/^jobs_failing 0$/m);
    expect(await (await fetch(`${server.url}/metrics`)).text()).not.toContain(
      'http_request_duration',
    );

    const request = createHttpRequest(`${server.url}/api/v1/auth/codes`, {
      method: 'POST',
      agent: false,
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(request, 'continue');
    const stopped = server.stop();
    await vi.waitFor(() => expect(server.request('GET', '/health')).rejects.toThrow(), 20_000);
    const [response] = await once(
      request.end(JSON.stringify({ email: 'elena@example.test' })),
      'response',
    );
    expect(response.statusCode).toBe(204);
    expect((await stopped).exitCode).toBe(0);
  },
);
