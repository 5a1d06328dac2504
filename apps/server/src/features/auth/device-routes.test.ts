import { authApi } from '@storytelling/domain';
import { expect, test } from 'vitest';
import { startServerForFile } from '../../../test/server-for-file';

const server = await startServerForFile({ settings: { PROCESS_ROLE: 'api' } });
const getAccountStatuses = (...users) =>
  Promise.all(users.map(async (user) => (await user.request('GET', '/account')).status));

test('a user lists their own devices and signs out one or all others', async () => {
  const [phone, tablet, laptop] = await Promise.all(
    [1, 2, 3].map(() => server.createUser('Elena', 'elena@example.test')),
  );
  const otherUser = await server.createUser();
  const { sessions } = await tablet.call(authApi.listSessions, {});
  expect(sessions).toHaveLength(3);
  const params = { sessionId: sessions.find(({ isCurrent }) => isCurrent).id };
  await expect(otherUser.call(authApi.deleteSession, { params })).rejects.toMatchObject({
    status: 404,
  });
  await phone.call(authApi.deleteSession, { params });
  expect(await getAccountStatuses(phone, tablet, laptop)).toEqual([200, 401, 200]);
  await phone.call(authApi.deleteOtherSessions, {});
  expect(await getAccountStatuses(phone, laptop, otherUser)).toEqual([200, 401, 200]);
});
