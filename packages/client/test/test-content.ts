import { DAY_MS, toTimestamp, TRIAL_DAYS } from '@storytelling/domain';
import { readFixture, type TestServer } from '@storytelling/server/test';
import { buildMediaFileCommit, createId, mergeCommits, type AccountClient } from '../src';

const JPEG_CONTENT = readFixture('photos/orientation-1.jpg');

export const EVENT_FIELDS = {
  title: 'Wedding',
  category: 'wedding',
  date: '1968-01-01',
  datePrecision: 'year',
};
export const PLACE_FIELDS = { label: 'The bakery', lat: 39.8, lng: -89.64 };

export const buildCreate = (entity, fields, entityId = createId()) => ({
  entity,
  entityId,
  operation: 'create',
  fields,
});
export const buildUpdate = (entity, entityId, fields) => ({
  entity,
  entityId,
  operation: 'update',
  fields,
});
export const buildDelete = (entity, entityId) => ({ entity, entityId, operation: 'delete' });
export const buildRestore = (entity, entityId) => ({ entity, entityId, operation: 'restore' });

/** A valid JPEG with a checksum of its own. */
export const createJpeg = () => Buffer.concat([JPEG_CONTENT, Buffer.from(createId())]);

/** Imports the files, and builds the commit of a memory that holds them. */
export async function buildFileMemory(
  account: AccountClient,
  { contents = [createJpeg()], mime = 'image/jpeg', ...fields } = {},
) {
  const memory = buildCreate('memory', { type: 'photo', ...fields });
  const memoryId = memory.entityId;
  const files = await Promise.all(contents.map((content) => account.importFile({ content }, mime)));
  const commit = mergeCommits([
    memory,
    ...files.map((file, pageIndex) => buildMediaFileCommit(file, { memoryId, pageIndex })),
  ]);
  return { commit, memoryId, mediaIds: Object.keys(commit.filePaths), files };
}

/** Ends the trial of `userId`, and grants or clears their entitlement. */
export async function setWriteAccess(server: TestServer, userId: string, hasAccess: boolean) {
  await server.database.db
    .updateTable('appUser')
    .set({
      trialStartedAt: toTimestamp(server.clock.now() - (TRIAL_DAYS + 1) * DAY_MS),
      entitlementActiveUntil: hasAccess ? toTimestamp(server.clock.now() + DAY_MS) : null,
    })
    .where('id', '=', userId)
    .execute();
}

export async function revokeSessions(server: TestServer, userId: string) {
  await server.database.db.deleteFrom('session').where('userId', '=', userId).execute();
}
