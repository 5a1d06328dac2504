import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { FileDigest } from '@storytelling/client';
import type { PickedFile } from '../types';
import { hashBytes } from './hash-bytes';

// The system's SHA-256 is much faster than JavaScript's, but needs its whole input in memory. The
// limit covers the longest iOS recording.
const MAX_BUFFERED_BYTES = 48 * 1024 * 1024;
const CHUNK_BYTES = 512 * 1024;

export async function digestContent({ size, readBytes }: PickedFile): Promise<FileDigest> {
  if (size <= MAX_BUFFERED_BYTES)
    return { bytes: size, sha256: await hashBytes(await readBytes()) };
  const hash = sha256.create();
  for (let offset = 0; offset < size; offset += CHUNK_BYTES) {
    hash.update(await readBytes(offset, offset + CHUNK_BYTES));
  }
  return { bytes: size, sha256: bytesToHex(hash.digest()) };
}
