import { DAY_MS, membersApi } from '@storytelling/domain';
import { beforeEach, expect, test } from 'vitest';
import { startServerForFile } from '../../../test/server-for-file';

const server = await startServerForFile({ settings: { PROCESS_ROLE: 'api' } });
const owner = await server.createUser();
const relative = await server.createUser('Marco');
let storyId;
beforeEach(async () => {
  server.clock.offsetMs = 0;
  storyId = await owner.createStory();
});

const INVALID_INVITE = { code: 'invite_invalid', detail: 'This invite is no longer valid' };
const createInvite = (role = 'contributor', user = owner) =>
  user.call(membersApi.createInvite, { params: { storyId }, body: { role } });
const acceptInvite = (user, code) => user.call(membersApi.acceptInvite, { body: { code } });
const removeMember = (user, { id }) =>
  user.call(membersApi.removeMember, { params: { storyId, userId: id } });
const setRole = (user, { id }, role) =>
  user.call(membersApi.setMemberRole, { params: { storyId, userId: id }, body: { role } });
const transferOwnership = (user, { id }) =>
  user.call(membersApi.transferOwnership, { params: { storyId }, body: { userId: id } });
const findMembership = async ({ id }) =>
  (await owner.pull(storyId)).changes.find(({ row }) => row.userId === id).row;

test('an invite is accepted as a link or as a code typed in any case with a dash', async () => {
  const { code, url } = await createInvite();
  expect(url).toBe(`${server.url}/join/${code}`);
  for (const text of [` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase(), `Join us: ${url}`]) {
    expect(await acceptInvite(relative, text)).toEqual({ storyId, role: 'contributor' });
  }
});

test('only one of several concurrent users can use an invite', async () => {
  const { code } = await createInvite();
  const users = await Promise.all([1, 2, 3, 4].map(() => server.createUser()));
  const outcomes = await Promise.allSettled(users.map((user) => acceptInvite(user, code)));
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('unknown, revoked and expired codes get the same answer', async () => {
  const [revoked, expired] = [await createInvite(), await createInvite()];
  await owner.call(membersApi.revokeInvite, { params: { storyId, inviteId: revoked.id } });
  expect(await owner.call(membersApi.listInvites, { params: { storyId } })).toEqual({
    invites: [expired],
  });
  for (const code of ['AAAAAAAA', '?', revoked.code])
    await expect(acceptInvite(relative, code)).rejects.toMatchObject(INVALID_INVITE);
  server.clock.offsetMs = 14 * DAY_MS;
  await expect(acceptInvite(relative, expired.code)).rejects.toMatchObject(INVALID_INVITE);
});

test('an existing member keeps their role and leaves the code unused', async () => {
  const { code } = await createInvite('viewer');
  expect(await acceptInvite(owner, code)).toEqual({ storyId, role: 'owner' });
  expect(await acceptInvite(relative, code)).toEqual({ storyId, role: 'viewer' });
});

test('a removed member loses access, keeps their name in the story and needs a new invite', async () => {
  const { code } = await createInvite();
  await acceptInvite(relative, code);
  await removeMember(owner, relative);
  await expect(relative.pull(storyId)).rejects.toMatchObject({ status: 404 });
  expect((await relative.request('GET', '/account')).body.removedStoryIds).toContain(storyId);
  expect(await findMembership(relative)).toMatchObject({
    displayName: 'Marco',
    removedAt: expect.any(String),
  });
  await expect(acceptInvite(relative, code)).rejects.toMatchObject(INVALID_INVITE);
  await owner.addMember(storyId, relative, 'viewer');
  expect((await relative.request('GET', '/account')).body.removedStoryIds).not.toContain(storyId);
});

test('an editor can leave but cannot manage members, and the owner cannot leave', async () => {
  await owner.addMember(storyId, relative, 'editor');
  for (const request of [
    () => createInvite('viewer', relative),
    () => relative.call(membersApi.listInvites, { params: { storyId } }),
    () => removeMember(relative, owner),
    () => setRole(relative, owner, 'viewer'),
    () => transferOwnership(relative, relative),
    () => removeMember(owner, owner),
    () => setRole(owner, owner, 'editor'),
  ]) {
    await expect(request()).rejects.toMatchObject({ status: 403 });
  }
  await removeMember(relative, relative);
  await expect(relative.pull(storyId)).rejects.toMatchObject({ status: 404 });
});

test('ownership passes to an editor only, and the former owner becomes an editor', async () => {
  await owner.addMember(storyId, relative, 'contributor');
  await expect(transferOwnership(owner, relative)).rejects.toMatchObject({ status: 422 });
  await setRole(owner, relative, 'editor');
  await transferOwnership(owner, relative);
  expect([(await findMembership(owner)).role, (await findMembership(relative)).role]).toEqual([
    'editor',
    'owner',
  ]);
  expect(await owner.pullRow(storyId, storyId)).toMatchObject({ ownerId: relative.id });
});

test('a new display name reaches the other members', async () => {
  const member = await server.createMember(owner, storyId, 'viewer');
  await member.request('PATCH', '/account', { displayName: 'Lucía' });
  expect(await findMembership(member)).toMatchObject({ displayName: 'Lucía' });
});

test('the operator passes a story on to a member of any role', async () => {
  await expect(
    server.runAdminCommand('transfer-ownership', storyId, relative.email),
  ).rejects.toThrow('not a member');
  await owner.addMember(storyId, relative, 'viewer');
  await server.runAdminCommand('transfer-ownership', storyId, relative.email);
  expect([(await findMembership(owner)).role, (await findMembership(relative)).role]).toEqual([
    'editor',
    'owner',
  ]);
});
