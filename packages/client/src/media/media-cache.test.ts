import { existsSync, readFileSync } from 'node:fs';
import { detectMediaType, HOUR_MS, SECOND_MS } from '@storytelling/domain';
import { readFixture } from '@storytelling/server/test';
import { expect, test, vi } from 'vitest';
import { observeStatements } from '../../test/observed-driver';
import { startFixtureServer } from '../../test/story-fixture';
import { createJpeg } from '../../test/test-content';
import { NetworkError, StorageFullError } from '../errors';

const { server, createDevice, createStoryFixture } = await startFixtureServer();
const DOWNLOAD_ROUTE = /^GET .*\/media\//;
const createDocument = (pageCount) => ({
  type: 'document',
  contents: Array.from({ length: pageCount }, createJpeg),
});

/** `device` uploads the files, and `reader` is a second device of the same user. */
async function createReadyFixture(memoryOptions) {
  const fixture = await createStoryFixture();
  const { mediaIds } = await fixture.saveFiles(memoryOptions);
  for (const mediaId of mediaIds) await fixture.waitForMediaStatus(mediaId, 'ready');
  const reader = await createDevice({ user: fixture.user });
  return {
    ...fixture,
    reader,
    rows: mediaIds.map((id) => fixture.getView().tables.mediaFile.get(id)),
  };
}

test("the user's own file opens at once, and a relative gets null until it has arrived", async () => {
  const { device, network, owner, saveFiles, getView } = await createStoryFixture();
  network.disconnect();
  const content = createJpeg();
  await saveFiles({ contents: [content] });
  const [row] = getView().tables.mediaFile.values();
  expect(readFileSync(new URL(await device.account.media.getUri(row, 'thumbnail')))).toEqual(
    content,
  );
  expect(
    await (await createDevice({ user: owner })).account.media.getUri(row, 'thumbnail'),
  ).toBeNull();
});

test('a screen of thumbnails takes one URL request and one download each, four at a time', async () => {
  const { reader, rows } = await createReadyFixture(createDocument(8));
  let activeCount = 0;
  let maxActiveCount = 0;
  reader.network.intercept(DOWNLOAD_ROUTE, ({ forward }) => {
    maxActiveCount = Math.max(maxActiveCount, ++activeCount);
    return forward().finally(() => (activeCount -= 1));
  });
  const [abortedRow, ...visibleRows] = rows;
  const { media } = reader.account;
  const [abortedUri, ...uris] = await Promise.all([
    media.getUri(abortedRow, 'thumbnail', AbortSignal.abort()),
    ...[...visibleRows, ...visibleRows].map((row) => media.getUri(row, 'thumbnail')),
  ]);

  expect(abortedUri).toBeNull();
  expect([...new Set(uris)]).toEqual(visibleRows.map((row) => media.peekUri(row, 'thumbnail')));
  expect(reader.network.listRequests(/download-urls$/)).toHaveLength(1);
  expect(reader.network.listRequests(DOWNLOAD_ROUTE)).toHaveLength(7);
  expect(maxActiveCount).toBe(4);
});

test('what was seen once opens offline after a restart, in place of larger variants too', async () => {
  const { reader, rows } = await createReadyFixture(createDocument(2));
  const uri = await reader.account.media.getUri(rows[0], 'thumbnail');
  reader.network.disconnect();
  await reader.restart();
  const { media } = reader.account;
  expect(await media.getUri(rows[0], 'thumbnail')).toBe(uri);
  expect(await media.getUri(rows[0], 'full')).toBe(uri);
  expect(media.peekUri(rows[0], 'full')).toBeUndefined();
  await expect(media.getFullFile(rows[0])).rejects.toThrow(NetworkError);
  await expect(media.getUri(rows[1], 'thumbnail')).rejects.toThrow(NetworkError);
});

test('consecutive downloads share one write of the index, and all open offline after it', async () => {
  const { user, rows } = await createReadyFixture(createDocument(4));
  const beforeStatement = vi.fn();
  const reader = await createDevice({
    user,
    overrideServices: ({ databaseDriver }) => ({
      databaseDriver: observeStatements(databaseDriver, beforeStatement),
    }),
  });
  const uris = [];
  for (const row of rows) uris.push(await reader.account.media.getUri(row, 'thumbnail'));
  await reader.advanceTime(SECOND_MS);
  const indexWrites = beforeStatement.mock.calls.filter(([sql]) => /INTO cached_media/.test(sql));
  expect(indexWrites).toHaveLength(2);

  reader.network.disconnect();
  await reader.restart();
  const { media } = reader.account;
  expect(await Promise.all(rows.map((row) => media.getUri(row, 'thumbnail')))).toEqual(uris);
});

test('the cache evicts the least recently used file', async () => {
  const { reader, rows } = await createReadyFixture(createDocument(3));
  const loadThumbnail = (index) => reader.account.media.getUri(rows[index], 'thumbnail');
  reader.services.maxMediaCacheBytes = readFileSync(new URL(await loadThumbnail(0))).length * 2.5;
  await reader.restart();
  for (const index of [1, 0, 2]) await loadThumbnail(index);
  const paths = (await reader.services.fileStore.listFiles('accounts')).join();
  expect(rows.map(({ id }) => paths.includes(id))).toEqual([true, false, true]);
  expect(reader.account.media.peekUri(rows[1], 'thumbnail')).toBeUndefined();
});

test('an expired download URL is refreshed, and removal from the story empties the cache', async () => {
  const { reader, rows, removeMember } = await createReadyFixture();
  reader.network.intercept(DOWNLOAD_ROUTE, ({ forward }) => {
    server.clock.offsetMs = HOUR_MS;
    return forward();
  });
  expect(await reader.account.media.getFullFile(rows[0])).toMatchObject({ mime: 'image/jpeg' });
  expect(reader.network.listRequests(DOWNLOAD_ROUTE)).toHaveLength(2);
  await removeMember();
  await reader.synchronize();
  expect(await reader.services.fileStore.listFiles('accounts')).toEqual([]);
});

test.each([
  ['removal from the story', ({ removeMember }) => removeMember()],
  [
    'purge of its memory',
    ({ owner, storyId, rows: [{ memoryId: entityId }] }) =>
      owner.push(
        storyId,
        ...['delete', 'purge'].map((operation) => ({ entity: 'memory', entityId, operation })),
      ),
  ],
])('a download that ends after a %s leaves no file', async (_name, removeAccess) => {
  const fixture = await createReadyFixture();
  const { reader, rows } = fixture;
  reader.network.intercept(DOWNLOAD_ROUTE, async ({ forward }) => {
    const response = await forward();
    await removeAccess(fixture);
    await reader.account.synchronize();
    return response;
  });

  expect(await reader.account.media.getUri(rows[0], 'full')).toBeNull();
  expect(await reader.services.fileStore.listFiles('accounts')).toEqual([]);
});

test('a full device shows a photo from its signed URL', async () => {
  const { reader, rows } = await createReadyFixture();
  vi.spyOn(reader.services.fileStore, 'downloadFile').mockRejectedValue(new StorageFullError());
  expect((await fetch(await reader.account.media.getUri(rows[0], 'preview'))).status).toBe(200);
});

test("the user's own TIFF is replaced by the server's JPEG once that is ready", async () => {
  const { device, rows } = await createReadyFixture({
    mime: 'image/tiff',
    contents: [readFixture('photos/rgb-16-bit.tif')],
  });
  expect(await device.account.media.getUri(rows[0], 'full')).toMatch(/\.jpg$/);
});

test('a long recording streams while it is cached for the next playback', async () => {
  const { reader, rows } = await createReadyFixture({
    type: 'voice',
    mime: 'audio/mp4',
    contents: [readFixture('audio/voice-memo.m4a')],
  });
  const longRecording = { ...rows[0], bytes: 5_000_000 };
  expect(await reader.account.media.getPlaybackUri(longRecording)).toContain('signature=');
  await reader.network.waitUntilIdle();
  reader.network.disconnect();
  expect(await reader.account.media.getPlaybackUri(longRecording)).toMatch(/^file:.*\.m4a$/);
});

test("a captive portal's page is not cached in place of a file", async () => {
  const { reader, rows } = await createReadyFixture();
  const { media } = reader.account;
  reader.network.intercept(DOWNLOAD_ROUTE, () => new Response('<html>Hotel Wi-Fi</html>'), 1);
  await expect(media.getUri(rows[0], 'full')).rejects.toThrow(NetworkError);
  const content = readFileSync(new URL(await media.getUri(rows[0], 'full')));
  expect(detectMediaType(content)).toBe('image/jpeg');
});

test("downloads give up their space to the user's own file", async () => {
  const { reader, rows } = await createReadyFixture();
  const cachedFile = new URL(await reader.account.media.getUri(rows[0], 'full'));
  vi.spyOn(reader.services.fileStore, 'importFile').mockRejectedValueOnce(new StorageFullError());
  const content = createJpeg();
  expect(await reader.account.importFile({ content }, 'image/jpeg')).toMatchObject({
    bytes: content.length,
  });
  expect(existsSync(cachedFile)).toBe(false);
});

test('downloads give up their space when a draft does not fit', async () => {
  const { user, rows } = await createReadyFixture();
  const beforeStatement = vi.fn();
  const reader = await createDevice({
    user,
    overrideServices: ({ databaseDriver }) => ({
      databaseDriver: observeStatements(databaseDriver, beforeStatement),
    }),
  });
  const cachedFile = new URL(await reader.account.media.getUri(rows[0], 'full'));
  await reader.network.waitUntilIdle();
  beforeStatement.mockRejectedValueOnce(new StorageFullError());
  const draft = { key: 'editor', storyId: null, value: 'Text', filePaths: [] };
  await expect(reader.account.saveDraft(draft)).rejects.toThrow(StorageFullError);
  await reader.network.waitUntilIdle();
  expect(existsSync(cachedFile)).toBe(false);
});
