import { erasureApi } from '@storytelling/domain';
import { beforeEach, expect, test } from 'vitest';
import { startServerForFile } from '../../../test/server-for-file';

const server = await startServerForFile({ settings: { PROCESS_ROLE: 'api' } });
let owner, editor, storyId, memoryId;
beforeEach(async () => {
  owner = await server.createUser();
  storyId = await owner.createStory({ subjectName: 'Rosa Álvarez' });
  editor = await server.createMember(owner, storyId, 'editor');
  memoryId = await owner.createRow(storyId, 'memory', { type: 'quote', body: 'One suitcase' });
});

const deleteStory = (user, subjectName) =>
  user.call(erasureApi.deleteStory, { params: { storyId }, body: { subjectName } });
const deleteOwnerAccount = (ownedStories, keepContributions = true) =>
  owner.call(erasureApi.deleteAccount, { body: { ownedStories, keepContributions } });

test("only the owner deletes a story, and only with the subject's name", async () => {
  await expect(deleteStory(editor, 'Rosa Álvarez')).rejects.toMatchObject({ status: 403 });
  await expect(deleteStory(owner, 'Rosa')).rejects.toMatchObject({ status: 422 });
  await deleteStory(owner, ' rosa  alvarez ');
  expect((await editor.request('GET', '/account')).body).toMatchObject({
    memberships: [],
    removedStoryIds: [storyId],
  });
});

test('account deletion changes nothing unless each owned story has a valid choice', async () => {
  const nonMember = await server.createUser();
  const otherStory = { storyId: await nonMember.createStory(), newOwnerId: null };
  for (const ownedStories of [
    [],
    [{ storyId, newOwnerId: nonMember.id }],
    [{ storyId, newOwnerId: owner.id }],
    [{ storyId, newOwnerId: null }, otherStory],
  ]) {
    await expect(deleteOwnerAccount(ownedStories)).rejects.toMatchObject({ status: 409 });
  }
  expect(await owner.pullRow(storyId, memoryId)).toMatchObject({ authorId: owner.id });
});

test('kept contributions lose their author, and devices hear of it', async () => {
  const { cursor } = await editor.pull(storyId);
  await deleteOwnerAccount([{ storyId, newOwnerId: editor.id }]);
  const { changes } = await editor.pull(storyId, cursor);
  expect(changes.find(({ id }) => id === memoryId).row).toMatchObject({
    body: 'One suitcase',
    authorId: null,
  });
  expect(changes.find(({ id }) => id === storyId).row).toMatchObject({ ownerId: editor.id });
  expect(changes).toContainEqual({
    entity: 'membership',
    id: expect.any(String),
    row: null,
    isPurged: true,
  });
  expect((await owner.request('GET', '/account')).status).toBe(401);
});

test("removing contributions spares other members' memories and answers sent through a link", async () => {
  const otherMemoryId = await editor.createRow(storyId, 'memory', {
    type: 'photo',
    albumId: await owner.createRow(storyId, 'album', { name: 'Summers' }),
  });
  const answerId = await owner.createRow(storyId, 'memory', { type: 'voice' });
  const fileId = await owner.createRow(storyId, 'mediaFile', {
    memoryId: answerId,
    mime: 'audio/aac',
    bytes: 1,
    sha256: 'a'.repeat(64),
  });
  await server.database.db
    .updateTable('memory')
    .set({ isLinkAnswer: true })
    .where('id', '=', answerId)
    .execute();
  await deleteOwnerAccount([{ storyId, newOwnerId: editor.id }], false);
  const { changes } = await editor.pull(storyId);
  const liveIds = changes
    .filter(({ entity, row }) => row && entity !== 'membership')
    .map(({ id }) => id);
  expect(new Set(liveIds)).toEqual(new Set([storyId, otherMemoryId, answerId, fileId]));
});
