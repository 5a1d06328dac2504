import type { FileSource, FileStore, UploadOptions } from '@storytelling/client';
import { createBlobFile } from '../files/blob-file';
import { readBlob } from './browser-blobs';
import {
  deleteDirectory,
  deleteFile,
  downloadFile,
  getObjectUrl,
  listFiles,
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
    importFile: async (source, path) => writeBlob(path, await readSource(source)),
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
    downloadFile,
  };
}
