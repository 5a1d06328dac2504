import type { Clock } from '@storytelling/domain';

export type SqlValue = string | number | null;

/**
 * One SQLite connection. The client serializes all calls and manages transactions itself. A write
 * rejects with `StorageFullError` on a full disk.
 */
export interface SqlConnection {
  execute: (statements: string) => Promise<void>;
  run: (statement: string, parameters: readonly SqlValue[]) => Promise<void>;
  selectAll: <T>(statement: string, parameters: readonly SqlValue[]) => Promise<T[]>;
  close: () => Promise<void>;
}

export interface DatabaseDriver {
  openDatabase: (name: string) => Promise<SqlConnection>;
  deleteDatabase: (name: string) => Promise<void>;
  /**
   * For a driver whose first open is slow. Resolves to true only if no database exists, in which
   * case the client starts without waiting for that open.
   */
  isStorageEmpty?: () => Promise<boolean>;
}

/** A file outside app-owned storage: a `file:` URI on phones and in Node, or its content. */
export type FileSource = { uri: string } | { blob: Blob } | { content: Uint8Array };

export interface FileDigest {
  bytes: number;
  sha256: string;
}

export interface UploadOptions {
  mime: string;
  signal: AbortSignal;
  onProgress: (sentBytes: number) => void;
}

/** A directory of this name holds downloads, which the system may delete between launches. */
export const MEDIA_CACHE_DIRECTORY_NAME = 'cache';

/**
 * Durable app-owned file storage. Every `path` is relative and `/`-separated, since the iOS
 * container moves on update. A write is atomic and rejects with `StorageFullError` on a full disk.
 */
export interface FileStore {
  /** Copies `source` to `path` and leaves `source` in place. */
  importFile: (source: FileSource, path: string) => Promise<void>;
  /** Resolves to null when no file is at `path`. Memory use does not grow with the file. */
  digestFile: (path: string) => Promise<FileDigest | null>;
  /** Returns a URI that an image view or an audio player can open, or null for a missing file. */
  getUri: (path: string) => Promise<string | null>;
  /** Lists the paths of all files under `directory`, recursively. */
  listFiles: (directory: string) => Promise<string[]>;
  /** Ignores a missing file. */
  deleteFile: (path: string) => Promise<void>;
  deleteDirectory: (directory: string) => Promise<void>;
  /** Streams the file in a PUT request. Rejects only when no response arrives. */
  uploadFile: (
    path: string,
    url: string,
    options: UploadOptions,
  ) => Promise<{ status: number; body: string }>;
  /**
   * Stores the body of a 200 response at `path`. `headBytes` holds its first MEDIA_TYPE_HEAD_BYTES.
   * Rejects when no complete response arrives.
   */
  downloadFile: (
    url: string,
    path: string,
    signal: AbortSignal,
  ) => Promise<{ status: number; bytes: number; headBytes?: Uint8Array }>;
}

export interface SecureStorage {
  /** Rejects while the device's keychain is locked. */
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
}

export interface Scheduler {
  /** Calls `callback` after `delayMs`, and returns a function that cancels the call. */
  schedule: (callback: () => void, delayMs: number) => () => void;
}

export const systemScheduler: Scheduler = {
  schedule(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

export interface ClientServices {
  /** The server's origin, without API_PREFIX or a trailing slash. */
  serverUrl: string;
  /** Shown in the list of signed-in devices, such as "iPhone" or "Chrome on Windows". */
  deviceName: string;
  clock: Clock;
  scheduler: Scheduler;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  createWebSocket: (url: string) => WebSocket;
  databaseDriver: DatabaseDriver;
  fileStore: FileStore;
  secureStorage: SecureStorage;
  /** The bound of the media cache. The default is 500 MiB. */
  maxMediaCacheBytes?: number;
  /** The bound of the copies of answers by link. The default is 250 MiB. */
  maxAnswerCopyBytes?: number;
  /** Receives unexpected errors of background work. */
  reportError: (error: unknown) => void;
}
