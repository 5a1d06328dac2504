import { clipboard } from '../device/clipboard';
import { rotateJpeg } from '../photos/jpeg-segments';
import { readBlob } from '../storage/browser-blobs';
import type { SharedFile, SharingService } from '../types';
import { sanitizeFileName } from './file-names';

// No event tells when the browser has finished reading a download's URL.
const DOWNLOAD_URL_TTL_MS = 60_000;

async function openShareSheet(data: ShareData): Promise<'shared' | 'cancelled' | 'unavailable'> {
  if (!('canShare' in navigator) || !navigator.canShare(data)) return 'unavailable';
  try {
    await navigator.share(data);
    return 'shared';
  } catch (error) {
    return error instanceof Error && error.name === 'AbortError' ? 'cancelled' : 'unavailable';
  }
}

function startDownload(href: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

function downloadFile(file: File): void {
  const url = URL.createObjectURL(file);
  startDownload(url, file.name);
  setTimeout(() => URL.revokeObjectURL(url), DOWNLOAD_URL_TTL_MS);
}

async function readSharedFile({
  path,
  mime,
  fileName,
  rotationDegrees,
}: SharedFile): Promise<File> {
  const blob = await readBlob(path);
  if (!blob) throw new Error(`No file at path ${path}`);
  const content = rotationDegrees
    ? rotateJpeg(new Uint8Array(await blob.arrayBuffer()), rotationDegrees)
    : blob;
  return new File([content], sanitizeFileName(fileName), { type: mime });
}

export const sharing: SharingService = {
  async shareText(text) {
    const outcome = await openShareSheet({ text });
    if (outcome !== 'unavailable') return outcome;
    await clipboard.copyText(text);
    return 'copied';
  },
  async shareFile(sharedFile) {
    const file = await readSharedFile(sharedFile);
    if ((await openShareSheet({ files: [file] })) === 'unavailable') downloadFile(file);
  },
  saveFile: async (sharedFile) => downloadFile(await readSharedFile(sharedFile)),
  downloadUrl(url, { fileName }) {
    startDownload(url, sanitizeFileName(fileName));
    return Promise.resolve();
  },
};
