import type { FileStore } from '@storytelling/client';
import { MEDIA_TYPE_HEAD_BYTES } from '@storytelling/domain';
import { Directory, File } from 'expo-file-system';
import { createUriFile } from '../files/uri-file';
import { reportError } from '../report-error';
import {
  deleteIfExists,
  deleteTemporaryFiles,
  getStoredFile,
  listStoredDirectories,
  migrateDownloads,
  moveIntoStore,
  withTemporaryFile,
} from './phone-files';
import { digestContent } from './digest-content';
import { detectStorageFull } from './storage-full';

// `downloadFileAsync` gives an error status only in the text of its rejection.
const ERROR_STATUS_PATTERN = /response has status:? (\d{3})/;

/** Turns an exception of a synchronous file system call into a rejection. */
function runAsPromise<T>(operation: () => T): Promise<T> {
  return new Promise((resolve) => resolve(operation()));
}

function writeAtomically(path: string, byteCount: number, write: (file: File) => unknown) {
  const writeAndMove = async (file: File) => {
    await write(file);
    moveIntoStore(file, path);
  };
  return detectStorageFull(() => withTemporaryFile('partial', writeAndMove), byteCount);
}

function listPaths(directory: Directory, directoryPath: string): string[] {
  return directory.list().flatMap((entry) => {
    const path = `${directoryPath}/${entry.name}`;
    return entry instanceof Directory ? listPaths(entry, path) : [path];
  });
}

export function createFileStore(): FileStore {
  runAsPromise(deleteTemporaryFiles).catch(reportError);
  runAsPromise(migrateDownloads).catch(reportError);

  return {
    async importFile(source, path) {
      if ('uri' in source) {
        const sourceFile = new File(source.uri);
        return writeAtomically(path, sourceFile.size, (file) => sourceFile.copy(file));
      }
      const content =
        'content' in source ? source.content : new Uint8Array(await source.blob.arrayBuffer());
      return writeAtomically(path, content.length, (file) => file.write(content));
    },
    async digestFile(path) {
      const file = getStoredFile(path);
      return file.exists ? digestContent(createUriFile(file.uri)) : null;
    },
    getUri: (path) =>
      runAsPromise(() => {
        const file = getStoredFile(path);
        return file.exists ? file.uri : null;
      }),
    listFiles: (path) =>
      runAsPromise(() =>
        listStoredDirectories(path).flatMap((directory) => listPaths(directory, path)),
      ),
    deleteFile: (path) => runAsPromise(() => deleteIfExists(getStoredFile(path))),
    deleteDirectory: (path) =>
      runAsPromise(() => listStoredDirectories(path).forEach(deleteIfExists)),
    async uploadFile(path, url, { mime, signal, onProgress }) {
      const { status, body } = await getStoredFile(path).upload(url, {
        httpMethod: 'PUT',
        headers: { 'Content-Type': mime },
        signal,
        onProgress: ({ bytesSent }) => onProgress(bytesSent),
      });
      return { status, body };
    },
    async downloadFile(url, path, signal) {
      try {
        await writeAtomically(path, 0, (file) => File.downloadFileAsync(url, file, { signal }));
        const { size, readBytes } = createUriFile(getStoredFile(path).uri);
        return { status: 200, bytes: size, headBytes: await readBytes(0, MEDIA_TYPE_HEAD_BYTES) };
      } catch (error) {
        const status = ERROR_STATUS_PATTERN.exec(String(error))?.[1];
        if (status === undefined) throw error;
        return { status: Number(status), bytes: 0 };
      }
    },
  };
}
