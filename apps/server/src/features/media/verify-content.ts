import { createHash } from 'node:crypto';
import {
  detectMediaType,
  getMediaKind,
  isSupportedMime,
  MEDIA_TYPE_HEAD_BYTES,
  type MediaFile,
} from '@storytelling/domain';
import { ProblemError } from '../../http';

export type DeclaredContent = Pick<MediaFile, 'mime' | 'bytes' | 'sha256'>;

/** Returns the real type of the content if it is supported and of the declared kind, or null. */
export function detectContentMime(headBytes: Uint8Array, declaredMime: string): string | null {
  const mime = detectMediaType(headBytes) ?? '';
  return isSupportedMime(mime) && getMediaKind(mime) === getMediaKind(declaredMime) ? mime : null;
}

export function createLengthMismatchError(expectedBytes: number): ProblemError {
  return new ProblemError(
    'checksum_mismatch',
    `The content's length differs from the declared bytes (${expectedBytes})`,
  );
}

/** Passes `content` through, and throws before its end unless it is what the row declared. */
export async function* verifyContent(
  content: AsyncIterable<Uint8Array>,
  { mime, bytes, sha256 }: DeclaredContent,
): AsyncGenerator<Uint8Array> {
  const hash = createHash('sha256');
  const headChunks: Uint8Array[] = [];
  let receivedBytes = 0;
  for await (const chunk of content) {
    if (receivedBytes < MEDIA_TYPE_HEAD_BYTES) headChunks.push(chunk);
    receivedBytes += chunk.length;
    if (receivedBytes > bytes) break;
    hash.update(chunk);
    yield chunk;
  }
  if (receivedBytes !== bytes) throw createLengthMismatchError(bytes);
  if (hash.digest('hex') !== sha256) {
    throw new ProblemError('checksum_mismatch', 'The content differs from the declared sha256');
  }
  if (!detectContentMime(Buffer.concat(headChunks), mime)) {
    throw new ProblemError(
      'unsupported_media_type',
      `The content is not in a supported ${getMediaKind(mime)} format`,
    );
  }
}
