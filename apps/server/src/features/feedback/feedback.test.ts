import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@storytelling/domain';
import { beforeEach, expect, test } from 'vitest';
import { startServerForFile } from '../../../test/server-for-file';

const server = await startServerForFile({ settings: { PROCESS_ROLE: 'api' } });
const elena = await server.createUser('Elena');
const marco = await server.createUser('Marco');
const feedback = { category: 'idea', message: 'Please add videos.', appVersion: '1.2.3' };
beforeEach(async () => {
  await server.database.db.deleteFrom('feedback').execute();
});

async function sendFeedback(user, fields = {}) {
  return (await user.request('POST', '/feedback', { ...feedback, ...fields })).status;
}

async function listFeedback() {
  const output = await server.runAdminCommand('list-feedback');
  return output ? output.split('\n').map((line) => JSON.parse(line)) : [];
}

test('list-feedback prints each message with its sender, oldest first', async () => {
  expect(await sendFeedback(marco)).toBe(204);
  server.clock.offsetMs += MINUTE_MS;
  await sendFeedback(elena, { category: 'bug' });
  expect(await listFeedback()).toEqual([
    { ...feedback, email: marco.email, createdAt: expect.any(String) },
    { ...feedback, email: elena.email, createdAt: expect.any(String), category: 'bug' },
  ]);
});

test('a retry is stored once, and an equal id from another user separately', async () => {
  const id = randomUUID();
  for (const user of [elena, elena, marco]) expect(await sendFeedback(user, { id })).toBe(204);
  expect(await listFeedback()).toHaveLength(2);
});

test.each([
  [9, 422],
  [10, 204],
  [2_000, 204],
  [2_001, 422],
])('a message of %i code points answers %i', async (length, expectedStatus) => {
  expect(await sendFeedback(elena, { message: ` ${'🎂'.repeat(length)} ` })).toBe(expectedStatus);
});

test('requires a session', async () => {
  expect(await sendFeedback(server)).toBe(401);
  expect(await listFeedback()).toEqual([]);
});

test('needs no write access', async () => {
  const user = await server.createUser();
  await server.database.db
    .updateTable('appUser')
    .set({ trialStartedAt: '2020-01-01T00:00:00Z' })
    .where('id', '=', user.id)
    .execute();
  expect(await sendFeedback(user)).toBe(204);
});

test('list-feedback escapes the control characters that a terminal interprets', async () => {
  const message = 'First line\n\u001b[2JSecond \u009b2Jline';
  await sendFeedback(elena, { message });
  expect(await server.runAdminCommand('list-feedback')).not.toMatch(/\p{Cc}/u);
  expect(await listFeedback()).toMatchObject([{ message }]);
});
