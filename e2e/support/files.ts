import type { Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';

/** Drags the files or directories at the absolute `paths` onto the window, as a file manager does. */
export async function dropFiles(page: Page, paths: string[]) {
  const session = await page.context().newCDPSession(page);
  const data = { items: [], files: paths, dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop'] as const) {
    await session.send('Input.dispatchDragEvent', { type, x: 300, y: 400, data });
  }
}

export async function createScannedPdf(pages: { buffer: Buffer }[], pageSize?: [number, number]) {
  const pdf = await PDFDocument.create();
  for (const { buffer } of pages) {
    const image = await pdf.embedJpg(new Uint8Array(buffer));
    const [width, height] = pageSize ?? [image.width, image.height];
    pdf.addPage([width, height]).drawImage(image, { width, height });
  }
  return { name: 'letter.pdf', mimeType: 'application/pdf', buffer: Buffer.from(await pdf.save()) };
}
