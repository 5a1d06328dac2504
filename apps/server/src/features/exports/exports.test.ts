import {
  DAY_MS,
  erasureApi,
  exportsApi,
  HOUR_MS,
  MAX_STORED_EXPORTS,
  MINUTE_MS,
} from '@storytelling/domain';
import { afterEach, expect, test, vi } from 'vitest';
import { createPhotoMemory, exportStory, listStoredKeys, waitForExport } from '../../../test';
import { waitUntilQueueIsIdle } from '../../../test/job-queue';
import { startServerForFile } from '../../../test/server-for-file';
import { readZip } from '../../../test/zip-tools';
import { StorageFullError } from '../../adapters/media-storage';
import { toSafeFileName } from './file-name';

const server = await startServerForFile({ settings: { LOG_LEVEL: 'silent' } });
const { mediaStorage } = server.services;

afterEach(() => {
  server.clock.offsetMs = 0;
  vi.restoreAllMocks();
});

async function createFixture() {
  const owner = await server.createUser();
  const storyId = await owner.createStory();
  const memoryId = await owner.createRow(storyId, 'memory', { type: 'written', body: 'A secret' });
  const pushOperation = (operation) =>
    owner.push(storyId, { entity: 'memory', entityId: memoryId, operation });
  const requestExport = () =>
    owner.call(exportsApi.createExport, { params: { storyId }, body: { format: 'zip' } });
  async function listExportKeys() {
    await waitUntilQueueIsIdle(server.database);
    return listStoredKeys(mediaStorage, `stories/${storyId}/exports/`);
  }
  return { owner, storyId, pushOperation, requestExport, listExportKeys };
}

test('a viewer exports after the trial, and downloads any range under a safe name', async () => {
  const owner = await server.createUser();
  const storyId = await owner.createStory({ subjectName: '../José "Pepe"\r\nO\'Neil' });
  const viewer = await server.createMember(owner, storyId, 'viewer');
  server.clock.offsetMs = 31 * DAY_MS;

  const { storyExport, content } = await exportStory(viewer, storyId);
  const response = await fetch(storyExport.url, { headers: { range: 'bytes=10-19' } });

  expect(storyExport).toMatchObject({
    status: 'ready',
    progressPercent: 100,
    bytes: content.length,
  });
  expect(response.status).toBe(206);
  expect(Buffer.from(await response.arrayBuffer())).toEqual(content.subarray(10, 20));
  const date = storyExport.createdAt.slice(0, 10);
  expect(response.headers.get('content-disposition')).toBe(
    `attachment; filename="Jose Pepe O_Neil ${date}.zip"; filename*=UTF-8''Jos%C3%A9%20Pepe%20O%27Neil%20${date}.zip`,
  );
});

test('an export is visible only to its requester, and only while they are a member', async () => {
  const { owner, storyId } = await createFixture();
  const viewer = await server.createMember(owner, storyId, 'viewer');
  const nonMember = await server.createUser();
  const { id, url } = (await exportStory(viewer, storyId)).storyExport;
  const path = `/stories/${storyId}/exports`;

  expect((await owner.request('GET', `${path}/${id}`)).status).toBe(404);
  expect((await owner.request('GET', path)).body).toEqual({ exports: [] });
  expect((await nonMember.request('POST', path, { format: 'zip' })).status).toBe(404);
  expect((await fetch(url.replace(viewer.id, owner.id))).status).toBe(403);

  await owner.request('DELETE', `/stories/${storyId}/members/${viewer.id}`);
  expect((await viewer.request('GET', `${path}/${id}`)).status).toBe(404);
  expect((await fetch(url)).status).toBe(404);
});

test('an export and its file are gone after 24 hours', async () => {
  const { owner, storyId, listExportKeys } = await createFixture();
  const { id, url } = (await exportStory(owner, storyId)).storyExport;

  server.clock.offsetMs = 23 * HOUR_MS;
  await server.runJob('purge_expired_exports');
  expect((await fetch(url)).status).toBe(403);
  expect((await fetch((await waitForExport(owner, storyId, id)).url)).status).toBe(200);

  server.clock.offsetMs = 24 * HOUR_MS;
  await expect(waitForExport(owner, storyId, id)).rejects.toMatchObject({ status: 404 });
  await server.runJob('purge_expired_exports');
  expect(await listExportKeys()).toEqual([]);
});

test("a further export replaces the same member's oldest", async () => {
  const { owner, storyId, listExportKeys } = await createFixture();
  const { url } = (await exportStory(owner, storyId)).storyExport;
  await exportStory(await server.createMember(owner, storyId, 'viewer'), storyId);
  for (let count = 0; count < MAX_STORED_EXPORTS; count += 1) await exportStory(owner, storyId);

  expect((await fetch(url)).status).toBe(404);
  expect(await listExportKeys()).toHaveLength(MAX_STORED_EXPORTS + 1);
});

test('the file is deleted with the account and with the story', async () => {
  const { owner, storyId, listExportKeys } = await createFixture();
  const viewer = await server.createMember(owner, storyId, 'viewer');
  await exportStory(viewer, storyId);
  await viewer.call(erasureApi.deleteAccount, {
    body: { ownedStories: [], keepContributions: true },
  });
  expect(await listExportKeys()).toEqual([]);

  await exportStory(owner, storyId);
  await owner.call(erasureApi.deleteStory, {
    params: { storyId },
    body: { subjectName: 'Rosa Alvarez' },
  });
  expect(await listExportKeys()).toEqual([]);
});

test('a purge withdraws the exports that hold the item, and no later one', async () => {
  const { owner, storyId, pushOperation, listExportKeys } = await createFixture();
  const earlier = (await exportStory(owner, storyId)).storyExport;
  await pushOperation('delete');
  server.clock.offsetMs = 2 * MINUTE_MS;
  const later = (await exportStory(owner, storyId)).storyExport;

  await pushOperation('purge');

  expect(await waitForExport(owner, storyId, earlier.id)).toMatchObject({
    status: 'failed',
    failureReason: 'content_purged',
  });
  expect((await fetch(earlier.url)).status).toBe(404);
  expect((await fetch(later.url)).status).toBe(200);
  expect(await listExportKeys()).toHaveLength(1);
});

test('a running export is not duplicated, and restarts without an item that is purged meanwhile', async () => {
  const { owner, storyId, pushOperation, requestExport, listExportKeys } = await createFixture();
  const { putObject } = mediaStorage;
  let repeatedRequest;
  vi.spyOn(mediaStorage, 'putObject').mockImplementationOnce(async (key, content) => {
    repeatedRequest = await requestExport();
    await pushOperation('delete');
    await pushOperation('purge');
    return putObject(key, content);
  });

  const { storyExport, content } = await exportStory(owner, storyId);

  expect(repeatedRequest).toEqual({ id: storyExport.id });
  expect((await readZip(content)).get('story.json').toString()).not.toContain('A secret');
  expect(await listExportKeys()).toHaveLength(1);
});

test('a full store fails the export at once', async () => {
  const { owner, storyId, requestExport } = await createFixture();
  await createPhotoMemory(owner, storyId);
  vi.spyOn(mediaStorage, 'putObject').mockRejectedValue(new StorageFullError(null));

  const storyExport = await waitForExport(owner, storyId, (await requestExport()).id);

  expect(storyExport).toMatchObject({ status: 'failed', failureReason: 'storage_full' });
});

test.each([
  ['Who? Me: "a/b\\c" <1|2>*', 'Who Me a b c 1 2'],
  ['CON', 'CON_'],
  ['nul.txt', 'nul_.txt'],
  ['Console', 'Console'],
  [' ..hidden. . ', 'hidden'],
  ['???', 'Fallback'],
  ['gpj\u202E.exe', 'gpj.exe'],
  ['Jose\u0301', 'José'],
  ['word '.repeat(40), 'word '.repeat(10).trim()],
  ['👩‍👩‍👧'.repeat(10), '👩‍👩‍👧'.repeat(6)],
])('the file name for %j is %j', (text, expected) => {
  expect(toSafeFileName(text, 'Fallback')).toBe(expected);
});
