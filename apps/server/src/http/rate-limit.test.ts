import { MINUTE_MS } from '@storytelling/domain';
import { expect, test } from 'vitest';
import { startServerForFile } from '../../test/server-for-file';
import { createServices } from '../services';
import { enforceRateLimit } from './rate-limit';

const settings = { PROCESS_ROLE: 'api', MAX_REQUESTS_PER_MINUTE: '2' };
const directServer = await startServerForFile({ settings });
const proxiedServer = await startServerForFile({
  settings: { ...settings, TRUSTED_PROXIES: '127.0.0.0/8' },
});
const server = await startServerForFile({ settings: { PROCESS_ROLE: 'api' } });

/** Sends one loopback request for each value of the X-Forwarded-For header. */
async function getStatuses({ request }, headerValues) {
  const statuses = [];
  for (const value of headerValues)
    statuses.push(
      (await request('GET', '/health', undefined, { 'x-forwarded-for': value })).status,
    );
  return statuses;
}

test('X-Forwarded-For is ignored without a trusted proxy, and the refusal names the limit', async () => {
  expect(await getStatuses(directServer, ['192.0.2.1', '192.0.2.2', '192.0.2.3'])).toEqual([
    200, 200, 429,
  ]);
  const { body, headers } = await directServer.request('GET', '/health');
  expect(body).toMatchObject({
    code: 'rate_limited',
    detail: 'Limit exceeded: 2 requests per client address in 60 s',
  });
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
});

test('behind a trusted proxy the address that it appended counts, and IPv6 by /64', async () => {
  expect(
    await getStatuses(proxiedServer, [
      '192.0.2.1',
      '192.0.2.1',
      '192.0.2.9, 192.0.2.1',
      '192.0.2.2',
    ]),
  ).toEqual([200, 200, 429, 200]);
  expect(await getStatuses(proxiedServer, ['2001:db8::1', '2001:db8::2', '2001:db8::3'])).toEqual([
    200, 200, 429,
  ]);
});

test('a limit holds under concurrent requests on two instances, until its window ends', async () => {
  const otherServices = createServices(server.services.config);
  const limit = { name: 'attempts', maxCount: 7, windowMs: MINUTE_MS };
  const outcomes = await Promise.allSettled(
    Array.from({ length: 40 }, (_, index) =>
      enforceRateLimit(index % 2 ? server.services : otherServices, limit, 'key'),
    ),
  );
  await otherServices.database.close();
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(7);
  server.clock.offsetMs = MINUTE_MS;
  await expect(enforceRateLimit(server.services, limit, 'key')).resolves.toBeUndefined();
});

test('30 relatives on one address sign in and join, each with a second code and two typing errors', async () => {
  const owner = await server.createUser();
  const storyId = await owner.createStory();
  async function joinStory(email) {
    const invite = await owner.request('POST', `/stories/${storyId}/invites`, { role: 'viewer' });
    for (const code of ['000', '111']) {
      await server.request('POST', '/auth/codes', { email });
      await server.request('POST', '/auth/sessions', { email, code });
    }
    const { body } = await server.request('POST', '/auth/sessions', {
      email,
      code: server.getSignInCode(email),
    });
    const headers = { authorization: `Bearer ${body.token}` };
    await server.request('POST', '/invites/accept', { code: 'mistyped' }, headers);
    return (await server.request('POST', '/invites/accept', { code: invite.body.code }, headers))
      .status;
  }
  const statuses = await Promise.all(
    Array.from({ length: 30 }, (_, index) => joinStory(`relative${index}@example.test`)),
  );
  expect(new Set(statuses)).toEqual(new Set([200]));
});
