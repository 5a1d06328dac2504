import type { RenderPdfPages } from '../import-result';

export const renderPdfPages: RenderPdfPages | null = async (file, maxPageCount) =>
  (await import('./browser-pdf-pages')).renderPages(file, maxPageCount);
