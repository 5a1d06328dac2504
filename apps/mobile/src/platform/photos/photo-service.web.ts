import { readFileNameDate } from '@storytelling/domain';
import { Semaphore } from 'async-mutex';
import { wrap, type Remote } from 'comlink';
import { createBlobFile } from '../files/blob-file';
import { filePicker } from '../files/file-picker';
import { reportError } from '../report-error';
import type { PhotoService, PickedFile, PreparePhotoResult } from '../types';
import { convertToJpeg } from './convert-to-jpeg';
import type { ProcessBlob } from './photo-worker';
import { processPhoto } from './process-photo';

// Each worker holds one decoded photo, which can take hundreds of megabytes.
const MAX_WORKER_COUNT = 3;
const WORKER_IDLE_TIMEOUT_MS = 30_000;

interface PhotoWorker {
  worker: Worker;
  processBlob: Remote<ProcessBlob>;
}

const semaphore = new Semaphore(
  Math.max(1, Math.min(MAX_WORKER_COUNT, navigator.hardwareConcurrency - 1)),
);
const idleWorkers: PhotoWorker[] = [];
let idleTimer: ReturnType<typeof setTimeout> | undefined;
let hasPreloaded = false;

function startWorker(): PhotoWorker {
  const worker = new Worker(new URL('./photo-worker', window.location.href));
  return { worker, processBlob: wrap<ProcessBlob>(worker) };
}

function releaseWorker(photoWorker: PhotoWorker): void {
  idleWorkers.push(photoWorker);
  clearTimeout(idleTimer);
  idleTimer = setTimeout(() => {
    for (const { worker } of idleWorkers.splice(0)) worker.terminate();
  }, WORKER_IDLE_TIMEOUT_MS);
}

async function processInWorker(file: PickedFile): Promise<PreparePhotoResult> {
  const blob = 'blob' in file.source ? file.source.blob : new Blob([await file.readBytes()]);
  const photoWorker = idleWorkers.pop() ?? startWorker();
  try {
    const result = await new Promise<PreparePhotoResult>((resolve, reject) => {
      photoWorker.worker.onerror = () => reject(new Error('The photo worker failed to start'));
      photoWorker.processBlob(blob, file.name, file.isCameraCapture).then(resolve, reject);
    });
    releaseWorker(photoWorker);
    return result;
  } catch (error) {
    photoWorker.worker.terminate();
    throw error;
  }
}

/** Offline, the worker's script with its tag parsers loads only once a cache has it. */
function processWithoutTags(file: PickedFile): Promise<PreparePhotoResult> {
  const metadata = {
    date: null,
    datePrecision: null,
    caption: null,
    latitude: null,
    longitude: null,
  };
  return processPhoto(file, convertToJpeg, () => ({ ...metadata, ...readFileNameDate(file.name) }));
}

/** Until a service worker has the whole app, one run puts the worker's script in the HTTP cache. */
function preloadCode(): void {
  if (hasPreloaded || ('serviceWorker' in navigator && navigator.serviceWorker.controller)) return;
  hasPreloaded = true;
  processInWorker(createBlobFile(new Blob(), '')).catch(() => (hasPreloaded = false));
}

export const photos: PhotoService = {
  preloadCode,
  pickPhotos: (selectionLimit) =>
    filePicker.pickFiles(['image'], { multiple: selectionLimit !== 1 }),
  preparePhoto: (file) =>
    semaphore.runExclusive(() =>
      processInWorker(file).catch((error: unknown) => {
        reportError(error);
        return processWithoutTags(file);
      }),
    ),
};
