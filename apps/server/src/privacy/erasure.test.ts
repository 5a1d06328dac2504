import { answerLinksApi, authApi, erasureApi, exportsApi, membersApi } from '@storytelling/domain';
import { expect, test } from 'vitest';
import { waitUntilQueueIsIdle } from '../../test/job-queue';
import {
  addAccountData,
  addContent,
  createMarkedUser,
  listCredentialUrls,
  populateStory,
} from '../../test/privacy/populate-story';
import { startServerWithRoutes } from '../../test/privacy/routes';
import { dumpObjects, dumpRows, filterLines } from '../../test/privacy/stored-data';

const { server } = await startServerWithRoutes();
const { pool, db } = server.database;

/** Resolves, once the due jobs have run, to the tables and object keys that hold any of `searchTexts`. */
async function findTraces(...searchTexts) {
  await waitUntilQueueIsIdle(server.database);
  const tables = filterLines(await dumpRows(server), searchTexts).map((line) => line.split(' ')[0]);
  const keys = [...(await dumpObjects(server))]
    .filter(([key, content]) =>
      searchTexts.some((text) => key.includes(text) || content.includes(text)),
    )
    .map(([key]) => key);
  return [...new Set(tables), ...keys];
}

const deleteAccount = (user, keepContributions, ownedStories = []) =>
  user.call(erasureApi.deleteAccount, { body: { keepContributions, ownedStories } });

const addAnswer = ({ linkToken: token }, body) =>
  server.call(answerLinksApi.addAnswer, { params: { token }, body: { type: 'written', body } });

/** Adds the rows that `populateStory` leaves out because they are slow to make or short-lived. */
async function populateEveryTable() {
  const story = await populateStory(server);
  const { owner, storyId, ids, recipientEmail } = story;
  for (const { method, url } of await listCredentialUrls(server, story)) {
    if (url.includes('/unsubscribe/')) await fetch(url, { method });
  }
  const entityId = await owner.createRow(storyId, 'promptAnswer', { promptId: owner.marker });
  await owner.push(
    storyId,
    ...['delete', 'purge'].map((operation) => ({ entity: 'promptAnswer', entityId, operation })),
  );
  await owner.push(storyId, { entity: 'event', entityId: ids.eventId, operation: 'delete' });
  await addAnswer(story, owner.marker);
  await owner.push(storyId, {
    entity: 'story',
    entityId: storyId,
    operation: 'update',
    fields: { coverMediaId: ids.mediaId },
  });
  await db
    .updateTable('memory')
    .set({ transcript: owner.marker, transcriptSource: 'automatic' })
    .where('id', '=', ids.memoryId)
    .execute();
  const viewer = await server.createMember(owner, storyId, 'viewer');
  await owner.call(membersApi.removeMember, { params: { storyId, userId: viewer.id } });
  await server.runAdminCommand('grant-access', owner.email, '1');
  await db
    .insertInto('mediaText')
    .values({ storyId, mediaId: ids.mediaId, rotationDegrees: 0, text: owner.marker })
    .execute();
  await db
    .insertInto('pendingMail')
    .values({ userId: owner.id, linkId: ids.linkId, recipientEmail })
    .execute();
  return story;
}

test('the fixture reaches every table that refers to a story or a user, and the media store', async () => {
  const { storyId, owner } = await populateEveryTable();
  const { rows } = await pool.query(`
    SELECT DISTINCT table_name FROM information_schema.columns
    WHERE table_schema = 'public' AND data_type = 'uuid' AND column_name ~ '_id$' AND table_name <> 'synced_row'
  `);
  expect(await findTraces(storyId, owner.id, owner.marker)).toEqual(
    expect.arrayContaining([
      ...rows.map((row) => row.table_name),
      ...[/thumbnail/, /exports/, /imports/].map((pattern) => expect.stringMatching(pattern)),
    ]),
  );
});

test('a deleted story leaves only its id, in its removal records and its last deletion job', async () => {
  const { owner, storyId, ids, inviteCode, recipientEmail } = await populateEveryTable();
  await owner.call(erasureApi.deleteStory, {
    params: { storyId },
    body: { subjectName: owner.marker },
  });

  expect(await findTraces(storyId)).toEqual(['_private_jobs', 'story_removal']);
  expect(await findTraces(inviteCode, recipientEmail, ids.memoryId, ids.mediaId)).toEqual([]);
  // These belong to the owner's account.
  expect(await findTraces(owner.marker)).toEqual([
    'app_user',
    'feedback',
    expect.stringContaining(ids.importId),
  ]);
});

test('a deleted account leaves nothing of itself, and only the id of its story', async () => {
  const { owner, storyId } = await populateEveryTable();
  await server.call(authApi.requestCode, { body: { email: owner.email } });
  await deleteAccount(owner, true, [{ storyId, newOwnerId: null }]);

  expect(await findTraces(owner.marker, owner.id, 'code_hash')).toEqual([]);
  expect(await findTraces(storyId)).toEqual(['_private_jobs', 'story_removal']);
});

test.each([true, false])(
  "with keepContributions %s, a member's account leaves what they chose",
  async (keepContributions) => {
    const { owner, editor, storyId } = await populateStory(server);
    const contributedText = `contribution-${keepContributions}`;
    await Promise.all([addContent(editor, storyId, contributedText), addAccountData(editor)]);
    await owner.call(exportsApi.createExport, { params: { storyId }, body: { format: 'zip' } });
    const findTracesOutsideExports = async (text) =>
      (await findTraces(text)).filter((trace) => !trace.includes('/exports/'));
    const contributionTraces = await findTracesOutsideExports(contributedText);
    const ownerTraces = await findTracesOutsideExports(owner.marker);
    await deleteAccount(editor, keepContributions);

    // Every export names the story's members, in compressed entries that a search would miss.
    expect(await findTraces(editor.marker, editor.id, `${storyId}/exports/`)).toEqual([]);
    expect(await findTraces(contributedText)).toEqual(keepContributions ? contributionTraces : []);
    expect(await findTraces(owner.marker)).toEqual(ownerTraces);
  },
);

test("the text of an erased page leaves the transcript of another member's document", async () => {
  const [owner, editor] = await Promise.all([server.createUser(), createMarkedUser(server)]);
  const storyId = await owner.createStory();
  await owner.addMember(storyId, editor, 'editor');
  const memoryId = await owner.createRow(storyId, 'memory', { type: 'document' });
  const mediaId = await editor.createRow(storyId, 'mediaFile', {
    memoryId,
    mime: 'image/png',
    bytes: 1,
    sha256: 'a'.repeat(64),
  });
  await server.database.runAsSystem(async ({ db: transaction }) => {
    await transaction
      .insertInto('mediaText')
      .values({ storyId, mediaId, rotationDegrees: 0, text: editor.marker })
      .execute();
    await transaction
      .updateTable('mediaFile')
      .set({ status: 'ready' })
      .where('id', '=', mediaId)
      .execute();
  });
  expect(await findTraces(editor.marker)).toContain('memory');

  await deleteAccount(editor, false);
  expect(await findTraces(editor.marker)).toEqual([]);
});

test("a deleted owner's invites do not outlive the transfer of their story", async () => {
  const { owner, editor, storyId, inviteCode } = await populateStory(server);
  await deleteAccount(owner, true, [{ storyId, newOwnerId: editor.id }]);
  expect(await findTraces(inviteCode, owner.id, owner.email)).toEqual([]);
});

test("an answer about a deleted account's photo stays with the story", async () => {
  const story = await populateStory(server);
  const { owner, editor, storyId } = story;
  await addAnswer(story, 'The words of the narrator');
  await deleteAccount(owner, false, [{ storyId, newOwnerId: editor.id }]);
  expect(await findTraces('The words of the narrator', owner.id, `${story.ids.mediaId}.`)).toEqual([
    'memory',
  ]);
});
