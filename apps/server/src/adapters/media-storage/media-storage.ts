import type { Readable } from 'node:stream';

/** Both offsets are inclusive, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

interface StoredObject {
  key: string;
  bytes: number;
}

/** A key is a relative path. A prefix is any leading part of a key, as in S3. */
export interface MediaStorage {
  /**
   * Resolves once the object is durable. The write is atomic: if `content` throws, nothing is
   * stored and the call rejects with that error. Rejects with `StorageFullError` when out of space.
   */
  putObject: (key: string, content: Uint8Array | AsyncIterable<Uint8Array>) => Promise<void>;
  /** As `putObject`, with the content of `sourceKey`. */
  copyObject: (sourceKey: string, key: string) => Promise<void>;
  /** Rejects with `ObjectNotFoundError` for an unknown key. The caller consumes or destroys the stream. */
  getObject: (key: string, range?: ByteRange) => Promise<Readable>;
  statObject: (key: string) => Promise<StoredObject | null>;
  /** Runs `body` with the path of a read-only file that holds the object, for decoders that seek. */
  withLocalFile: <T>(key: string, body: (filePath: string) => Promise<T>) => Promise<T>;
  listObjects: (prefix: string) => AsyncIterable<StoredObject>;
  deleteObjects: (prefix: string) => Promise<void>;
  /** Removes the partial data of writes that a crash interrupted before `beforeMs`. */
  purgeIncompleteWrites: (beforeMs: number) => Promise<void>;
}

export class ObjectNotFoundError extends Error {
  override name = 'ObjectNotFoundError';

  constructor(key: string) {
    super(`The media store has no object with key ${key}`);
  }
}

export class StorageFullError extends Error {
  override name = 'StorageFullError';

  constructor(cause: unknown) {
    super('The media store has no free space', { cause });
  }
}

const KEY_PATTERN = /^(?:\w[\w.-]*(?:\/|$))*$/;

/** Returns `keyOrPrefix`, and throws if it could name anything outside the store. */
export function validateKey(keyOrPrefix: string): string {
  if (!KEY_PATTERN.test(keyOrPrefix)) throw new RangeError(`Invalid storage key: ${keyOrPrefix}`);
  return keyOrPrefix;
}
