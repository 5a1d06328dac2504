import type { DraftStore, LocalFile } from '@storytelling/client';
import { detectMediaType, MEDIA_TYPE_HEAD_BYTES } from '@storytelling/domain';
import type { PickedFile, PlatformServices, PreparedPhoto } from '../../platform';
import {
  createFailureResult,
  type ImportFailure,
  type ImportResult,
  type RenderPdfPages,
} from './import-result';
import { renderPdfPages } from './pdf/pdf-renderer';

/** Bounds the prepared photos that are in memory at once. */
const CONCURRENT_IMPORT_COUNT = 3;

/** A prepared photo or page in app-owned storage. */
export interface ImportedImage extends Omit<PreparedPhoto, 'source'> {
  file: LocalFile;
}

export interface ImageImportOptions extends Pick<PlatformServices, 'photos' | 'reportError'> {
  acceptsPdf?: boolean;
  draftStore: Pick<DraftStore, 'importFile'>;
  /** How many more images the caller accepts. Read again after each import. */
  getRemainingCount: () => number;
  onImport: (image: ImportedImage) => void;
  onFailure: (failure: ImportFailure) => void;
  /** Reports images that were not read because none more was accepted. A PDF's pages have no `files`. */
  onExcess: (count: number, files: readonly PickedFile[]) => void;
  onProgress: (finishedCount: number, totalCount: number) => void;
}

export async function importImage(
  { photos, draftStore }: Pick<ImageImportOptions, 'photos' | 'draftStore'>,
  pickedFile: PickedFile,
): Promise<ImportResult<{ image: ImportedImage }>> {
  const result = await photos.preparePhoto(pickedFile);
  if (!result.ok) return result;
  const { source, ...photo } = result.photo;
  return { ok: true, image: { ...photo, file: await draftStore.importFile(source, photo.mime) } };
}

async function listPages(file: PickedFile, maxPageCount: number): ReturnType<RenderPdfPages> {
  const mime = detectMediaType(await file.readBytes(0, MEDIA_TYPE_HEAD_BYTES));
  return renderPdfPages && mime === 'application/pdf'
    ? renderPdfPages(file, maxPageCount)
    : { ok: true, pages: [file], pageCount: 1 };
}

/** Replaces each PDF in `files` by images of its pages. */
async function expandPdfFiles(options: ImageImportOptions, files: readonly PickedFile[]) {
  const imageFiles: PickedFile[] = [];
  for (const file of files) {
    const maxPageCount = Math.max(0, options.getRemainingCount() - imageFiles.length);
    const result = await listPages(file, maxPageCount).catch((error: unknown) =>
      createFailureResult(error, options.reportError),
    );
    if (result.ok) {
      imageFiles.push(...result.pages);
      const excessCount = result.pageCount - result.pages.length;
      if (excessCount > 0) options.onExcess(excessCount, []);
    } else {
      options.onFailure({ name: file.name, reason: result.reason });
    }
  }
  return imageFiles;
}

/** Prepares and stores `files`, and reports each in order. */
export async function importImages(options: ImageImportOptions, files: readonly PickedFile[]) {
  options.onProgress(0, files.length);
  const pendingFiles = options.acceptsPdf ? await expandPdfFiles(options, files) : [...files];
  const totalCount = pendingFiles.length;
  while (pendingFiles.length > 0) {
    const batchSize = Math.min(CONCURRENT_IMPORT_COUNT, options.getRemainingCount());
    if (batchSize <= 0) return options.onExcess(pendingFiles.length, pendingFiles);
    const results = await Promise.all(
      pendingFiles.splice(0, batchSize).map(async (file) => ({
        name: file.name,
        result: await importImage(options, file).catch((error: unknown) =>
          createFailureResult(error, options.reportError),
        ),
      })),
    );
    for (const { name, result } of results) {
      if (result.ok) options.onImport(result.image);
      else options.onFailure({ name, reason: result.reason });
    }
    options.onProgress(totalCount - pendingFiles.length, totalCount);
  }
}
