import { MAX_IMAGE_BYTES, MAX_IMAGE_EDGE_PX } from '@storytelling/domain';
import {
  getDocument,
  GlobalWorkerOptions,
  InvalidPDFException,
  version,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { createBlobFile } from '../../../platform/files/blob-file';
import type { RenderPdfPages } from '../import-result';

// `preparePhoto` encodes the page again, so this first encoding is nearly lossless.
const PAGE_QUALITY = 0.95;

/** The Metro configuration copies the worker and the JBIG2 and JPEG 2000 decoders here. */
const STATIC_FILES_URL = `/pdfjs/${version}/`;
GlobalWorkerOptions.workerSrc = `${STATIC_FILES_URL}pdf.worker.min.mjs`;

async function renderPage(page: PDFPageProxy): Promise<Blob> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: MAX_IMAGE_EDGE_PX / Math.max(width, height) });
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(viewport.width);
  canvas.height = Math.round(viewport.height);
  // The `display` intent waits for animation frames, which a background tab does not get.
  await page.render({ canvas, viewport, intent: 'print' }).promise;
  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, 'image/jpeg', PAGE_QUALITY),
  );
  // Safari limits the total memory of canvases, and frees it late otherwise.
  canvas.width = 0;
  page.cleanup();
  if (!blob) throw new Error(`pageNumber ${page.pageNumber} could not be encoded`);
  return blob;
}

export const renderPages: RenderPdfPages = async (file, maxPageCount) => {
  if (file.size > MAX_IMAGE_BYTES) return { ok: false, reason: 'tooLarge' };
  const task = getDocument({ data: await file.readBytes(), wasmUrl: STATIC_FILES_URL });
  try {
    const pdf = await task.promise;
    const pages = [];
    for (let pageNumber = 1; pageNumber <= Math.min(pdf.numPages, maxPageCount); pageNumber++) {
      pages.push(createBlobFile(await renderPage(await pdf.getPage(pageNumber)), file.name));
    }
    return { ok: true, pages, pageCount: pdf.numPages };
  } catch (error) {
    if (error instanceof InvalidPDFException) return { ok: false, reason: 'corrupt' };
    if (error instanceof Error && error.name === 'PasswordException') {
      return { ok: false, reason: 'encrypted' };
    }
    throw error;
  } finally {
    await task.destroy();
  }
};
