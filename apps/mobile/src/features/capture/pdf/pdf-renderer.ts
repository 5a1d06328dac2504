import type { RenderPdfPages } from '../import-result';

/** Phones have no PDF renderer, so the Document editor points to the web app. */
export const renderPdfPages: RenderPdfPages | null = null;
