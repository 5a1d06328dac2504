import { readFileNameDate, type PhotoMetadata } from '@storytelling/domain';
import { Semaphore } from 'async-mutex';
import { wrap, type Remote } from 'comlink';
import { filePicker } from '../files/file-picker';
import { reportError } from '../report-error';
import type { PhotoService, PickedFile, PreparePhotoResult } from '../types';
import { convertToJpeg } from './convert-to-jpeg';
import type { ProcessBlob } from './photo-worker';
import { processPhoto } from './process-photo';
import { importTagReader } from './tag-reader.web';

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

function readFileNameMetadata(_bytes: Uint8Array, fileName: string): PhotoMetadata {
  const { date = null, datePrecision = null } = readFileNameDate(fileName) ?? {};
  return { date, datePrecision, caption: null, latitude: null, longitude: null };
}

/** Offline, the worker's script loads only once a cache has it. */
async function processInPage(file: PickedFile): Promise<PreparePhotoResult> {
  // The answer page uses no tags, and does not preload their reader.
  const readMetadata = await importTagReader().catch(() => readFileNameMetadata);
  return processPhoto(file, convertToJpeg, readMetadata);
}

export const photos: PhotoService = {
  pickPhotos: (selectionLimit) =>
    filePicker.pickFiles(['image'], { multiple: selectionLimit !== 1 }),
  preparePhoto: (file) =>
    semaphore.runExclusive(() =>
      processInWorker(file).catch((error: unknown) => {
        reportError(error);
        return processInPage(file);
      }),
    ),
};
