import { authApi } from '@storytelling/domain';
import { expect, test } from 'vitest';
import { startServerForFile } from '../../../test/server-for-file';

const server = await startServerForFile({ settings: { PROCESS_ROLE: 'api' } });

async function receiveCode(user, email) {
  await user.call(authApi.requestEmailChangeCode, { body: { email } });
  return { email, code: server.getSignInCode(email) };
}

test('the code sent to the new address changes it for the requesting user only', async () => {
  const [user, otherUser] = [await server.createUser(), await server.createUser()];
  const body = await receiveCode(user, 'new@example.test');
  await expect(server.call(authApi.createSession, { body })).rejects.toMatchObject({
    code: 'invalid_code',
  });
  await expect(otherUser.call(authApi.changeEmail, { body })).rejects.toMatchObject({
    status: 422,
    code: 'invalid_email_code',
  });
  expect(await user.call(authApi.changeEmail, { body })).toMatchObject({
    user: { id: user.id, email: 'new@example.test' },
  });
  expect(server.mails.at(-1)).toMatchObject({
    recipient: user.email,
    subject: expect.stringContaining('changed'),
  });
});

test("another account's address is refused only after its code was entered", async () => {
  const [user, otherUser] = [await server.createUser(), await server.createUser()];
  const body = await receiveCode(user, otherUser.email);
  await expect(user.call(authApi.changeEmail, { body })).rejects.toMatchObject({
    code: 'email_in_use',
  });
});
