import type { FileSource, FileStore, UploadOptions } from '@storytelling/client';
import { MEDIA_TYPE_HEAD_BYTES } from '@storytelling/domain';
import { createBlobFile } from '../files/blob-file';
import {
  deleteDirectory,
  deleteFile,
  getObjectUrl,
  listFiles,
  readBlob,
  writeBlob,
} from './browser-files';
import { digestContent } from './digest-content';

async function readSource(source: FileSource): Promise<Blob> {
  if ('blob' in source) return source.blob;
  if ('content' in source) return new Blob([source.content as Uint8Array<ArrayBuffer>]);
  return (await fetch(source.uri)).blob();
}

// `fetch` reports no upload progress.
function uploadBlob(blob: Blob, url: string, { mime, signal, onProgress }: UploadOptions) {
  return new Promise<{ status: number; body: string }>((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    const abortRequest = () => request.abort();
    signal.addEventListener('abort', abortRequest);
    request.upload.onprogress = (event) => onProgress(event.loaded);
    request.onloadend = () => {
      signal.removeEventListener('abort', abortRequest);
      if (request.status === 0) reject(new Error('The upload ended without a response'));
      else resolve({ status: request.status, body: request.responseText });
    };
    request.open('PUT', url);
    request.setRequestHeader('Content-Type', mime);
    request.send(blob);
  });
}

export function createFileStore(): FileStore {
  return {
    importFile: async (source, path) => writeBlob(path, await readSource(source), 'strict'),
    async digestFile(path) {
      const blob = await readBlob(path);
      return blob && digestContent(createBlobFile(blob, path));
    },
    getUri: getObjectUrl,
    listFiles,
    deleteFile,
    deleteDirectory,
    async uploadFile(path, url, options) {
      const blob = await readBlob(path);
      if (!blob) throw new Error(`No file at path ${path}`);
      return uploadBlob(blob, url, options);
    },
    async downloadFile(url, path, signal) {
      // A copy in the HTTP cache would outlive sign-out.
      const response = await fetch(url, { signal, cache: 'no-store' });
      if (response.status !== 200) return { status: response.status, bytes: 0 };
      const blob = await response.blob();
      // A download can be repeated, so it does not wait for a flush.
      await writeBlob(path, blob, 'relaxed');
      const headBytes = await createBlobFile(blob, path).readBytes(0, MEDIA_TYPE_HEAD_BYTES);
      return { status: 200, bytes: blob.size, headBytes };
    },
  };
}
