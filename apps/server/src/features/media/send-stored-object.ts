import type { FastifyReply } from 'fastify';
import {
  ObjectNotFoundError,
  type ByteRange,
  type MediaStorage,
} from '../../adapters/media-storage';
import { ProblemError } from '../../http';

export const createFileNotFoundError = () => new ProblemError('not_found', 'File not found');

/** Returns undefined for a header that is absent, malformed or multi-range, as RFC 9110 allows. */
function parseRange(header: string | undefined, bytes: number): ByteRange | undefined {
  const [, first = '', last = ''] = /^bytes=(\d*)-(\d*)$/i.exec(header ?? '') ?? [];
  if ((!first && !last) || (first && last && Number(first) > Number(last))) return undefined;
  const start = first ? Number(first) : Math.max(0, bytes - Number(last));
  if (start >= bytes) {
    throw new ProblemError('range_not_satisfiable', `Range is outside the file's ${bytes} bytes`, {
      'content-range': `bytes */${bytes}`,
    });
  }
  return { start, end: first && last ? Math.min(Number(last), bytes - 1) : bytes - 1 };
}

/** Answers a GET or HEAD with the object at `key`, or with the part that Range asks for. */
export async function sendStoredObject(
  mediaStorage: MediaStorage,
  reply: FastifyReply,
  { key, mime, headers }: { key: string; mime: string; headers?: Record<string, string> },
): Promise<void> {
  const object = await mediaStorage.statObject(key);
  if (!object) throw createFileNotFoundError();
  const range = parseRange(reply.request.headers.range, object.bytes);
  const content = await mediaStorage.getObject(key, range).catch((error: unknown) => {
    throw error instanceof ObjectNotFoundError ? createFileNotFoundError() : error;
  });
  await reply
    .code(range ? 206 : 200)
    .headers({
      'accept-ranges': 'bytes',
      'cache-control': 'private, no-store, no-transform',
      'content-length': range ? range.end - range.start + 1 : object.bytes,
      ...(range && { 'content-range': `bytes ${range.start}-${range.end}/${object.bytes}` }),
      'content-security-policy': "default-src 'none'; sandbox allow-downloads",
      'content-type': mime,
      ...headers,
    })
    .send(content);
}
