import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import { Readable } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import {
  mediaApi,
  type CreateFields,
  type MediaFile,
  type MediaVariant,
} from '@storytelling/domain';
import type { MediaStorage } from '../src/adapters/media-storage';
import { resolvePackagePath } from '../src/package-paths';
import type { TestUser } from './test-user';

const CONVERSION_TIMEOUT_MS = 50_000;
const POLL_INTERVAL_MS = 25;

type FileFields = Partial<CreateFields<'mediaFile'>>;
type MemoryFields = Partial<CreateFields<'memory'>>;

/** Reads a file under test-fixtures/, such as `photos/phone.heic`. */
export function readFixture(relativePath: string): Buffer {
  return readFileSync(resolvePackagePath(`../../test-fixtures/${relativePath}`));
}

/** Creates the `mediaFile` row for `content`, and resolves to its id and its upload URL. */
export async function declareFile(
  user: TestUser,
  storyId: string,
  memoryId: string | null,
  content: Uint8Array,
  mime: string,
  fields: FileFields = {},
) {
  const sha256 = createHash('sha256').update(content).digest('hex');
  const mediaId = await user.createRow(storyId, 'mediaFile', {
    memoryId,
    mime,
    bytes: content.length,
    sha256,
    ...fields,
  });
  const { urls } = await user.call(mediaApi.createUploadUrls, {
    params: { storyId },
    body: { mediaIds: [mediaId] },
  });
  return { mediaId, url: urls[mediaId] ?? '' };
}

/** Declares and uploads `content`, and resolves to the media id without waiting for its conversion. */
export async function uploadFile(
  user: TestUser,
  storyId: string,
  memoryId: string | null,
  content: Uint8Array,
  mime: string,
  fields?: FileFields,
) {
  const { mediaId, url } = await declareFile(user, storyId, memoryId, content, mime, fields);
  const response = await fetch(url, { method: 'PUT', body: content as Uint8Array<ArrayBuffer> });
  if (!response.ok) throw new Error(`Upload answered ${response.status}: ${await response.text()}`);
  return mediaId;
}

/** Resolves to the row once its status is `ready` or `rejected`. */
export async function waitUntilConverted(
  user: TestUser,
  storyId: string,
  mediaId: string,
  timeoutMs = CONVERSION_TIMEOUT_MS,
): Promise<MediaFile> {
  const deadlineMs = Date.now() + timeoutMs;
  for (let cursor = ''; Date.now() < deadlineMs; await setTimeout(POLL_INTERVAL_MS)) {
    const page = await user.pull(storyId, cursor);
    const row = page.changes.findLast(({ id }) => id === mediaId)?.row as MediaFile | undefined;
    if (row?.status === 'ready' || row?.status === 'rejected') return row;
    cursor = page.cursor;
  }
  throw new Error(`Media file ${mediaId} was not converted within ${timeoutMs} ms`);
}

/** Resolves to the row once its status is `ready`, and rejects if the file is rejected. */
export async function waitUntilReady(
  user: TestUser,
  storyId: string,
  mediaId: string,
  timeoutMs?: number,
) {
  const file = await waitUntilConverted(user, storyId, mediaId, timeoutMs);
  if (file.status !== 'ready') throw new Error(`Media file was rejected: ${file.rejectionReason}`);
  return file;
}

/** Resolves to undefined when the server issues no URL. */
export async function getDownloadUrl(
  user: TestUser,
  storyId: string,
  mediaId: string,
  variant: MediaVariant = 'full',
) {
  const { urls } = await user.call(mediaApi.createDownloadUrls, {
    params: { storyId },
    body: { mediaIds: [mediaId], variant },
  });
  return urls[mediaId];
}

export async function downloadFile(...request: Parameters<typeof getDownloadUrl>) {
  const response = await fetch((await getDownloadUrl(...request)) ?? '');
  if (!response.ok) throw new Error(`Download answered ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

/** Sends all of `content` but its last byte. `finish` sends that and resolves to the status. */
export function startPartialUpload(url: string, content: Uint8Array) {
  const request = http.request(url, {
    method: 'PUT',
    headers: { 'content-length': content.length },
  });
  const status = once(request, 'response').then(
    ([response]) => response.resume().statusCode,
    () => 'disconnected',
  );
  request.on('error', () => undefined).write(content.subarray(0, -1));
  return {
    abort: () => request.destroy(),
    finish() {
      request.end(content.subarray(-1));
      return status;
    },
  };
}

export async function listStoredKeys(storage: MediaStorage, prefix: string): Promise<string[]> {
  return (await Readable.from(storage.listObjects(prefix)).toArray()).map(({ key }) => key).sort();
}

function defineMemoryFactory(type: 'photo' | 'voice', fixturePath: string, mime: string) {
  return async (
    user: TestUser,
    storyId: string,
    fields: MemoryFields = {},
    content: Uint8Array = readFixture(fixturePath),
    declaredMime = mime,
  ) => {
    const memoryId = await user.createRow(storyId, 'memory', { type, ...fields });
    const mediaId = await uploadFile(user, storyId, memoryId, content, declaredMime);
    return { memoryId, mediaId, file: await waitUntilReady(user, storyId, mediaId) };
  };
}

/** Creates a photo memory whose file is ready. */
export const createPhotoMemory = defineMemoryFactory(
  'photo',
  'photos/orientation-1.jpg',
  'image/jpeg',
);
/** Creates a voice memory whose file is ready. */
export const createVoiceMemory = defineMemoryFactory('voice', 'audio/voice-memo.m4a', 'audio/mp4');
