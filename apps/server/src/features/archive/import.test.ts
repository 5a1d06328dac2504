import { randomBytes, randomUUID } from 'node:crypto';
import { archiveImportsApi, DAY_MS, MAX_ARCHIVE_BYTES } from '@storytelling/domain';
import { afterEach, expect, test, vi } from 'vitest';
import {
  createPhotoMemory,
  downloadFile,
  importArchive,
  listStoredKeys,
  readFixture,
  uploadArchive,
  waitForImport,
} from '../../../test';
import { waitUntilQueueIsIdle } from '../../../test/job-queue';
import { startServerForFile } from '../../../test/server-for-file';
import { createZip, exportArchive, readZip } from '../../../test/zip-tools';

const server = await startServerForFile({ settings: { LOG_LEVEL: 'silent' } });
const { mediaStorage } = server.services;
// Every later release must import this file. Never regenerate it.
const archive = readFixture('archives/version-1.zip');
const entries = await readZip(archive);
const manifestJson = entries.get('story.json').toString();
const PHOTO_PATH = 'Photos/Boda/1968-06-15 Rosa y José.jpg';

afterEach(() => {
  server.clock.offsetMs = 0;
  vi.restoreAllMocks();
});

const ID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Replaces each id with the index of its first use, and removes the time of the export. */
function normalizeManifest(json) {
  const ids = [...new Set(json.match(ID_PATTERN))];
  return { ...JSON.parse(json.replace(ID_PATTERN, (id) => ids.indexOf(id))), exportedAt: null };
}

const replaceEntry = (path, content) => createZip(new Map(entries).set(path, content));

function editManifest(edit) {
  const manifest = JSON.parse(manifestJson);
  edit(manifest);
  return replaceEntry('story.json', JSON.stringify(manifest));
}

const replaceBytes = (content, search, replacement) =>
  Buffer.from(content.toString('latin1').replaceAll(search, replacement), 'latin1');

async function readServerState() {
  await waitUntilQueueIsIdle(server.database);
  const { rows } = await server.database.pool.query(
    'SELECT story_id FROM story_counter ORDER BY 1',
  );
  return { stories: rows, keys: await listStoredKeys(mediaStorage, '') };
}

test('a version 1 archive becomes a new story of the importer, with credits and whole files', async () => {
  const user = await server.createUser('Importer');

  const { status, storyId } = await importArchive(user, archive);

  expect(status).toBe('ready');
  const { changes } = await user.pull(storyId);
  const listRows = (entityName) =>
    changes.filter(({ entity }) => entity === entityName).map(({ row }) => row);
  expect(changes.filter(({ id }) => manifestJson.includes(id))).toEqual([]);
  expect(listRows('membership')).toMatchObject([{ userId: user.id, role: 'owner' }]);
  expect(listRows('comment')).toMatchObject([{ creditName: 'Marco', authorId: null }]);
  expect(listRows('mediaFile').map((file) => file.status)).toEqual(Array(5).fill('ready'));
  const [{ coverMediaId }] = listRows('story');
  expect((await downloadFile(user, storyId, coverMediaId, 'thumbnail')).length).toBeGreaterThan(0);
  const { entries: exportedEntries } = await exportArchive(user, storyId);
  expect(normalizeManifest(exportedEntries.get('story.json').toString())).toMatchObject(
    normalizeManifest(manifestJson),
  );
});

test('export, import and export keeps converted images, and the order of simultaneous memories', async () => {
  const user = await server.createUser();
  const storyId = await user.createStory();
  await createPhotoMemory(user, storyId, {}, readFixture('photos/alpha.png'), 'image/png');
  await createPhotoMemory(user, storyId, {}, readFixture('photos/orientation-6.jpg'));
  const mutations = Array.from({ length: 30 }, (_value, index) => ({
    entity: 'memory',
    entityId: randomUUID(),
    operation: 'create',
    fields: { type: 'written', body: `Memory ${index}` },
    updatedAt: '2027-01-01T00:00:00.000Z',
  }));
  await user.push(storyId, ...mutations);

  const first = await exportArchive(user, storyId);
  const second = await exportArchive(user, (await importArchive(user, first.content)).storyId);

  expect(first.manifest.memories).toHaveLength(32);
  expect(normalizeManifest(JSON.stringify(second.manifest))).toEqual(
    normalizeManifest(JSON.stringify(first.manifest)),
  );
});

test('an answer keeps the photo that it is about, until that photo is deleted', async () => {
  const user = await server.createUser();
  const content = await editManifest(
    ({ memories }) => (memories.at(-1).photoMemoryId = memories[0].id),
  );
  const { storyId } = await importArchive(user, content);

  const { manifest, html } = await exportArchive(user, storyId);
  const photoId = manifest.memories[0].id;
  expect(manifest.memories.at(-1).photoMemoryId).toBe(photoId);
  expect(html).toContain(`href="#${photoId}">See the photo`);

  await user.push(storyId, { entity: 'memory', entityId: photoId, operation: 'delete' });
  expect((await exportArchive(user, storyId)).manifest.memories.at(-1).photoMemoryId).toBeNull();
});

test('an archive that was extracted and zipped again imports, from several parts', async () => {
  const rezippedEntries = [...entries].flatMap(([path, content]) => [
    [
      `José 2027/${path.replace('Cover', 'Renamed')}`.normalize('NFD'),
      path === 'story.json' ? `\uFEFF${content}` : content,
    ],
    [`__MACOSX/José 2027/${path.replace(/[^/]+$/, '._$&')}`, 'resource fork'],
  ]);
  // The first part ends inside the archive's files.
  const padding = ['José 2027/.DS_Store', randomBytes(4 * 1024 * 1024 - 20_000)];

  const result = await importArchive(
    await server.createUser(),
    await createZip([padding, ...rezippedEntries]),
  );

  expect(result).toMatchObject({ status: 'ready', missingFileCount: 0 });
});

test('an archive with reported gaps imports, and converts a recording from its original', async () => {
  const user = await server.createUser();
  const content = await editManifest(({ story, memories }) => {
    const [recording] = memories.find(({ type }) => type === 'voice').files;
    for (const file of [story.cover, recording])
      Object.assign(file, { content: null, missingReason: 'not_found' });
  });

  const { storyId, missingFileCount } = await importArchive(user, content);

  expect(missingFileCount).toBe(1);
  expect((await exportArchive(user, storyId)).html).toContain('<audio');
});

test.each([
  ['a file that is no ZIP', 'not_an_archive', () => entries.get(PHOTO_PATH)],
  ['a ZIP of other files', 'not_an_archive', () => createZip([['notes.txt', 'text']])],
  [
    "another program's story.json",
    'not_an_archive',
    () => createZip([['story.json', '{"version":1}']]),
  ],
  [
    'a newer version',
    'newer_version',
    () => editManifest((manifest) => Object.assign(manifest, { version: 2, story: 7 })),
  ],
  ['a truncated download', 'damaged', () => archive.subarray(0, -100)],
  [
    'an altered photo',
    'damaged',
    () => replaceEntry(PHOTO_PATH, Buffer.from(entries.get(PHOTO_PATH)).fill(7, 1500, 1501)),
  ],
  [
    'a removed photo',
    'damaged',
    () => createZip([...entries].filter(([path]) => path !== PHOTO_PATH)),
  ],
  [
    'a corrupted letter in story.json',
    'damaged',
    async () => replaceBytes(await createZip(entries, { compress: false }), 'Marco', 'Marcp'),
  ],
  ['invalid JSON', 'damaged', () => replaceEntry('story.json', manifestJson.slice(0, 500))],
  [
    'an entry path with ..',
    'damaged',
    async () => replaceBytes(await replaceEntry('zz/outside', ''), 'zz/outside', '../outside'),
  ],
  ['a duplicate entry', 'damaged', () => createZip([...entries, [PHOTO_PATH, 'second']])],
  [
    'an absolute path in story.json',
    'damaged',
    () => editManifest(({ story }) => (story.cover.content.path = '/Cover.jpg')),
  ],
  [
    'a link to an unknown memory',
    'damaged',
    () => editManifest(({ events }) => events[0].memoryIds.push(randomUUID())),
  ],
  ['a duplicate id', 'damaged', () => editManifest(({ events }) => events.push(events[0]))],
  [
    'text over its limit',
    'damaged',
    () => editManifest(({ story }) => (story.subjectName = 'x'.repeat(81))),
  ],
  [
    'a decompression bomb',
    'too_large',
    () => replaceEntry('zeros', Buffer.alloc(150 * 1024 * 1024)),
  ],
  ['millions of JSON values', 'too_large', () => replaceEntry('story.json', '['.repeat(6_000_000))],
  [
    'a declared size beyond the archive',
    'too_large',
    () => editManifest(({ story }) => (story.cover.content.bytes = 2e9)),
  ],
])(
  '%s is refused as %s and leaves nothing behind',
  async (_description, failureReason, createContent) => {
    const stateBefore = await readServerState();

    const result = await importArchive(await server.createUser(), await createContent());

    expect(result).toMatchObject({ status: 'failed', failureReason, storyId: null });
    expect(await readServerState()).toEqual(stateBefore);
  },
);

test('an attempt that stops midway leaves no story or file beside those of the next attempt', async () => {
  const user = await server.createUser();
  const stateBefore = await readServerState();
  const { withLocalFile } = mediaStorage;
  let resumeAttempt;
  vi.spyOn(mediaStorage, 'withLocalFile').mockImplementationOnce(async (key, body) => {
    await new Promise((resolve) => (resumeAttempt = resolve));
    return withLocalFile(key, body);
  });
  const importId = await uploadArchive(user, archive);
  await vi.waitUntil(() => resumeAttempt, 30_000);
  expect((await user.request('GET', '/account')).body.memberships).toEqual([]);

  await server.runJob('import_archive', { importId });
  const { storyId } = await waitForImport(user, importId);
  resumeAttempt();
  await waitUntilQueueIsIdle(server.database);
  await server.database.pool.query(
    'SELECT graphile_worker.reschedule_jobs(array_agg(id), now()) FROM graphile_worker.jobs',
  );

  const { stories, keys } = await readServerState();
  expect(stories).toHaveLength(stateBefore.stories.length + 1);
  expect(keys.filter((key) => !key.includes(storyId))).toEqual(stateBefore.keys);
  expect((await exportArchive(user, storyId)).storyExport.missingFileCount).toBe(0);
});

test('an upload is private, needs every part at its length, and is deleted when abandoned', async () => {
  const [user, otherUser] = [await server.createUser(), await server.createUser()];
  const { id, uploadUrl } = await user.call(archiveImportsApi.createImport, { body: { bytes: 4 } });
  const putPart = async (partIndex, body) =>
    (await fetch(`${uploadUrl}&partIndex=${partIndex}`, { method: 'PUT', body })).status;

  expect([await putPart(0, 'abc'), await putPart(0, 'abcde'), await putPart(1, 'abcd')]).toEqual([
    422, 422, 422,
  ]);
  expect((await user.request('POST', `/imports/${id}/completion`)).status).toBe(409);
  expect(await putPart(0, 'abcd')).toBe(204);
  expect((await otherUser.request('POST', `/imports/${id}/completion`)).status).toBe(404);
  expect(await otherUser.call(archiveImportsApi.listImports, {})).toEqual({ imports: [] });
  await otherUser.request('DELETE', `/imports/${id}`);
  await otherUser.request('POST', '/imports', { bytes: 1 });
  expect(await putPart(0, 'abcd')).toBe(204);

  server.clock.offsetMs = 2 * DAY_MS;
  await server.runJob('purge_expired_imports');
  expect((await readServerState()).keys.filter((key) => key.startsWith('imports/'))).toEqual([]);
});

test('an oversized archive, or any archive after the trial, is refused before the upload', async () => {
  const user = await server.createUser();
  expect((await user.request('POST', '/imports', { bytes: MAX_ARCHIVE_BYTES + 1 })).status).toBe(
    413,
  );
  server.clock.offsetMs = 31 * DAY_MS;
  expect((await user.request('POST', '/imports', { bytes: 1 })).status).toBe(402);
});
