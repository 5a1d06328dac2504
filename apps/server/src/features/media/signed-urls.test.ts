import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { DAY_MS, MAX_IMAGE_BYTES, mediaApi, MINUTE_MS } from '@storytelling/domain';
import { afterEach, expect, test } from 'vitest';
import {
  createPhotoMemory,
  createVoiceMemory,
  declareFile,
  downloadFile,
  getDownloadUrl,
  listStoredKeys,
  readFixture,
  waitUntilReady,
} from '../../../test';
import { startServerForFile } from '../../../test/server-for-file';

const server = await startServerForFile();
const owner = await server.createUser();
const storyId = await owner.createStory();
const photo = readFixture('photos/orientation-1.jpg');
afterEach(() => void (server.clock.offsetMs = 0));

async function declarePhoto(content = photo, user = owner) {
  const memoryId = await user.createRow(storyId, 'memory', { type: 'photo' });
  const listKeys = () =>
    listStoredKeys(server.services.mediaStorage, `stories/${storyId}/${memoryId}/`);
  return {
    memoryId,
    listKeys,
    ...(await declareFile(user, storyId, memoryId, content, 'image/jpeg')),
  };
}

/** Resolves to the status, and for a problem also its code. */
async function fetchOutcome(url, options?) {
  const response = await fetch(url, options);
  const body = await response.text();
  return response.ok ? response.status : `${response.status} ${JSON.parse(body).code}`;
}

const putContent = (url, body, headers = {}) =>
  fetchOutcome(url, { method: 'PUT', body, headers, duplex: 'half' });
const changeMemory = (entityId, operation) =>
  owner.push(storyId, { entity: 'memory', entityId, operation });

test('an upload can be repeated, with any Content-Type', async () => {
  const { url, mediaId, memoryId, listKeys } = await declarePhoto();
  const types = ['image/jpeg', 'application/json', 'text/html', ''];
  const outcomes = await Promise.all(
    types.map((type) => putContent(url, photo, { 'content-type': type })),
  );
  expect(outcomes).toEqual([204, 204, 204, 204]);
  const row = await waitUntilReady(owner, storyId, mediaId);
  expect(await putContent(url, photo)).toBe(204);
  expect(await putContent(url, randomBytes(photo.length))).toBe('422 checksum_mismatch');
  expect(await owner.pullRow(storyId, mediaId)).toEqual(row);
  expect(await listKeys()).toContain(`stories/${storyId}/${memoryId}/${mediaId}.jpg`);
});

test('content that differs from the declaration is refused, and the right content still uploads', async () => {
  const { url, listKeys } = await declarePhoto();
  for (const content of [
    randomBytes(photo.length),
    photo.subarray(1),
    randomBytes(3_000_000),
    Buffer.alloc(0),
  ]) {
    expect(await putContent(url, content)).toBe('422 checksum_mismatch');
    expect(await putContent(url, new Blob([content]).stream())).toBe('422 checksum_mismatch');
  }
  expect(await listKeys()).toEqual([]);
  expect(await putContent(url, new Blob([photo]).stream())).toBe(204);
});

test('a Content-Length over the limit is refused before the body is sent', async () => {
  const headers = { 'content-length': MAX_IMAGE_BYTES + 1 };
  const request = http.request((await declarePhoto()).url, { method: 'PUT', headers });
  request.flushHeaders();
  const [response] = await once(request, 'response');
  request.destroy();
  expect(response.statusCode).toBe(413);
});

test.each([
  ['HTML', Buffer.from('<!doctype html><script>alert(1)</script>')],
  ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>')],
  ['PDF', Buffer.from('%PDF-1.7\n')],
  ['audio', readFixture('audio/interview.mp3')],
])('%s declared as a photo is refused and not stored', async (_name, content) => {
  const { url, mediaId, listKeys } = await declarePhoto(content);
  expect(await putContent(url, content)).toBe('415 unsupported_media_type');
  expect(await putContent(url, content)).toBe('415 unsupported_media_type');
  expect(await listKeys()).toEqual([]);
  expect(await owner.pullRow(storyId, mediaId)).toMatchObject({
    status: 'rejected',
    rejectionReason: 'unsupported',
  });
});

test("upload URLs are issued for the caller's own rows, also without write access", async () => {
  const member = await server.createMember(owner, storyId, 'contributor');
  const [ownFile, otherFile] = [await declarePhoto(photo, member), await declarePhoto()];
  server.clock.offsetMs = 31 * DAY_MS;
  const { urls } = await member.call(mediaApi.createUploadUrls, {
    params: { storyId },
    body: { mediaIds: [ownFile.mediaId, otherFile.mediaId, randomUUID()] },
  });
  expect(Object.keys(urls)).toEqual([ownFile.mediaId]);
  expect(await putContent(urls[ownFile.mediaId], photo)).toBe(204);
  expect(await getDownloadUrl(member, storyId, otherFile.mediaId)).toBeUndefined();
});

test('a signature covers the story, file, variant, content, user, method and expiry', async () => {
  const { url: uploadUrl, mediaId } = await declarePhoto();
  await putContent(uploadUrl, photo);
  await waitUntilReady(owner, storyId, mediaId);
  const downloadUrl = await getDownloadUrl(owner, storyId, mediaId, 'thumbnail');
  const listAlteredUrls = (url) => [
    ...[storyId, mediaId, owner.id].map((id) => url.replace(id, randomUUID())),
    url.replace('thumbnail', 'full').replace(`/${photo.length}-`, '/1-'),
    url.replace('expires=', 'expires=9'),
    url.slice(0, -1),
    url.split('?')[0],
  ];
  const outcomes = await Promise.all([
    ...[...listAlteredUrls(downloadUrl), uploadUrl].map((url) => fetchOutcome(url)),
    ...[...listAlteredUrls(uploadUrl), downloadUrl].map((url) => putContent(url, photo)),
  ]);
  expect(new Set(outcomes)).toEqual(new Set(['403 invalid_signature']));
  server.clock.offsetMs = 14 * MINUTE_MS;
  expect(await fetchOutcome(downloadUrl)).toBe(200);
  server.clock.offsetMs = 15 * MINUTE_MS;
  expect(await fetchOutcome(downloadUrl)).toBe('403 url_expired');
  expect(await putContent(uploadUrl, photo)).toBe('403 url_expired');
});

test("a member's URLs stop working on removal", async () => {
  const member = await server.createMember(owner, storyId, 'contributor');
  const { mediaId } = await createPhotoMemory(member, storyId);
  const downloadUrl = await getDownloadUrl(member, storyId, mediaId);
  const { url: uploadUrl } = await declarePhoto(photo, member);
  await owner.request('DELETE', `/stories/${storyId}/members/${member.id}`);
  expect(await fetchOutcome(downloadUrl)).toBe('404 not_found');
  expect(await putContent(uploadUrl, photo)).toBe('410 item_removed');
  expect(await getDownloadUrl(member, await member.createStory(), mediaId)).toBeUndefined();
});

test('a download URL stops working when its session is signed out', async () => {
  const member = await server.createMember(owner, storyId, 'viewer');
  const { mediaId } = await createPhotoMemory(owner, storyId);
  const url = new URL(await getDownloadUrl(member, storyId, mediaId));
  expect(await fetchOutcome(url)).toBe(200);
  await member.request('DELETE', '/auth/sessions/current');
  expect(await fetchOutcome(url)).toBe('403 url_expired');
  url.searchParams.delete('sessionId');
  expect(await fetchOutcome(url)).toBe('403 invalid_signature');
});

test("a deleted memory's file uploads but is served only after a restore", async () => {
  const { url, memoryId, mediaId } = await declarePhoto();
  await changeMemory(memoryId, 'delete');
  expect(await putContent(url, photo)).toBe(204);
  await changeMemory(memoryId, 'restore');
  await waitUntilReady(owner, storyId, mediaId);
  const downloadUrl = await getDownloadUrl(owner, storyId, mediaId);
  expect(await fetchOutcome(downloadUrl)).toBe(200);
  await changeMemory(memoryId, 'delete');
  expect(await fetchOutcome(downloadUrl)).toBe('404 not_found');
  expect(await getDownloadUrl(owner, storyId, mediaId)).toBeUndefined();
  await changeMemory(memoryId, 'purge');
  expect(await putContent(url, photo)).toBe('410 item_removed');
});

test('a recording is served privately as .m4a, by range', async () => {
  const { mediaId } = await createVoiceMemory(owner, storyId);
  expect(await getDownloadUrl(owner, storyId, mediaId, 'thumbnail')).toBeUndefined();
  const url = await getDownloadUrl(owner, storyId, mediaId);
  expect(new URL(url).pathname).toMatch(/\.m4a$/);
  const content = await downloadFile(owner, storyId, mediaId);
  const { length } = content;
  expect(Object.fromEntries((await fetch(url, { method: 'HEAD' })).headers)).toMatchObject({
    'accept-ranges': 'bytes',
    'cache-control': expect.stringContaining('private'),
    'content-length': String(length),
    'content-security-policy': expect.stringContaining('sandbox'),
    'content-type': 'audio/mp4',
    'x-content-type-options': 'nosniff',
  });
  for (const [range, start, end] of [
    ['0-1', 0, 1],
    ['100-', 100, length - 1],
    ['-10', length - 10, length - 1],
    ['5-99999999', 5, length - 1],
  ]) {
    const response = await fetch(url, { headers: { range: `bytes=${range}` } });
    expect(response.status).toBe(206);
    expect(response.headers.get('content-range')).toBe(`bytes ${start}-${end}/${length}`);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(content.subarray(start, end + 1));
  }
  expect(await fetchOutcome(url, { headers: { range: `bytes=${length}-` } })).toBe(
    '416 range_not_satisfiable',
  );
  expect(await fetchOutcome(url, { headers: { range: 'bytes=9-1' } })).toBe(200);
});

test('OpenAPI describes the signed routes', async () => {
  const { paths } = (await server.request('GET', '/openapi.json')).body;
  const operations = Object.entries(paths).filter(([path]) => path.includes('/media/{storyId}'));
  expect(operations.flatMap(([, methods]) => Object.keys(methods)).sort()).toEqual(['get', 'put']);
});
