import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@storytelling/domain';
import { beforeEach, expect, test } from 'vitest';
import { startServerForFile } from '../../../test/server-for-file';

const server = await startServerForFile({ settings: { PROCESS_ROLE: 'api', LOG_LEVEL: 'silent' } });
let email;
beforeEach(() => {
  server.clock.offsetMs = 0;
  email = `${randomUUID()}@example.test`;
});

const postCodeRequest = () => server.request('POST', '/auth/codes', { email });
const submitCode = (code, typedEmail = email) =>
  server.request('POST', '/auth/sessions', { email: typedEmail, code });
const getAccountStatus = async (user) => (await user.request('GET', '/account')).status;

async function receiveCode() {
  expect((await postCodeRequest()).status).toBe(204);
  return server.getSignInCode(email);
}

test('a code signs in once, whatever the case of the address and the spaces in the code', async () => {
  const code = await receiveCode();
  const { body } = await submitCode(
    ` ${code.slice(0, 3)}\u00A0${code.slice(3)} `,
    ` ${email.toUpperCase()} `,
  );
  expect(body.user).toMatchObject({ email, displayName: null });
  const account = await server.request('GET', '/account', undefined, {
    authorization: `Bearer ${body.token}`,
  });
  expect(account.body).toMatchObject({ user: body.user, memberships: [], removedStoryIds: [] });
  expect(await submitCode(code)).toMatchObject({ status: 401, body: { code: 'invalid_code' } });
  expect((await submitCode(await receiveCode())).body.user).toEqual(body.user);
});

test('the earlier of two codes still works', async () => {
  const earlierCode = await receiveCode();
  await receiveCode();
  expect((await submitCode(earlierCode)).status).toBe(200);
});

test('a code expires after 10 minutes', async () => {
  const code = await receiveCode();
  server.clock.offsetMs = 10 * MINUTE_MS;
  expect((await submitCode(code)).status).toBe(401);
});

test.each([
  [4, 200],
  [5, 401],
])(
  'after %i concurrent wrong attempts the right code gets %i',
  async (attemptCount, expectedStatus) => {
    const code = await receiveCode();
    await Promise.all(Array.from({ length: attemptCount }, () => submitCode('wrong')));
    expect((await submitCode(code)).status).toBe(expectedStatus);
  },
);

test('an address gets 5 codes an hour, also under concurrent requests', async () => {
  const responses = await Promise.all(Array.from({ length: 8 }, postCodeRequest));
  expect(responses.map(({ status }) => status).sort()).toEqual([
    204, 204, 204, 204, 204, 429, 429, 429,
  ]);
  server.clock.offsetMs = HOUR_MS;
  expect((await postCodeRequest()).status).toBe(204);
});

test('a session ends after 180 idle days, or 365 days in all', async () => {
  const [idleUser, activeUser] = [await server.createUser(), await server.createUser()];
  for (const [dayCount, user, expectedStatus] of [
    [179, activeUser, 200],
    [180, idleUser, 401],
    [358, activeUser, 200],
    [365, activeUser, 401],
  ]) {
    server.clock.offsetMs = dayCount * DAY_MS;
    expect(await getAccountStatus(user)).toBe(expectedStatus);
  }
});

test('sign-out revokes the token', async () => {
  const user = await server.createUser();
  await user.request('DELETE', '/auth/sessions/current');
  expect(await getAccountStatus(user)).toBe(401);
});

test('an SMTP outage answers 503 and uses none of the hourly codes', async () => {
  await server.stopInbox();
  for (let requestIndex = 0; requestIndex < 6; requestIndex++) {
    expect(await postCodeRequest()).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  }
});
