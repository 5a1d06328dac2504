import type { DraftStore, LocalFile, MediaFileDetails } from '@storytelling/client';
import {
  countCodePoints,
  detectMediaType,
  getFileStem,
  MAX_BODY_LENGTH,
  MAX_CAPTION_LENGTH,
  MAX_DOCUMENT_PAGES,
  MAX_IMAGE_BYTES,
  MAX_MEMORY_TITLE_LENGTH,
  MEDIA_TYPE_HEAD_BYTES,
  readFileNameDate,
  type CreateFields,
  type Position,
} from '@storytelling/domain';
import type { PickedFile, PlatformServices } from '../../platform';
import { hashBytes } from '../../platform/storage/hash-bytes';
import {
  hasMp4VideoTrack,
  importAudioFile,
  importImage,
  MP4_CONTAINER_MIMES,
  renderPdfPages,
  type ImportedImage,
} from '../capture';
import { getExcerpt } from '../memories';
import type { FailureReason } from './import-store';

/** A longer PDF is refused. One with more than MAX_DOCUMENT_PAGES becomes several documents. */
const MAX_PDF_PAGES = 10 * MAX_DOCUMENT_PAGES;
/** Leaves room for the part number of a split PDF. */
const MAX_STEM_LENGTH = MAX_MEMORY_TITLE_LENGTH - 10;
const VIDEO_NAME_PATTERN = /\.(mp4|m4v|mov|mkv|avi|wmv|mpe?g)$/i;
/** The containers besides MP4 that hold video too. */
const VIDEO_CONTAINER_MIMES = ['audio/webm', 'audio/x-ms-wma'];

interface PrepareOptions extends Pick<PlatformServices, 'photos'> {
  draftStore: Pick<DraftStore, 'importFile'>;
  knownChecksums: ReadonlySet<string>;
}

export interface PreparedMemory {
  fields: CreateFields<'memory'>;
  uploads: (MediaFileDetails & { file: LocalFile })[];
}

type PrepareResult =
  /** `memories` is empty when `checksum` was known before anything had to be stored. */
  | { ok: true; checksum: string; memories: PreparedMemory[]; position?: Position }
  | { ok: false; reason: FailureReason };

function createUpload({ file, width, height, sourceSha256 }: ImportedImage) {
  return { file, width, height, sourceSha256 };
}

function readNameFields({ name }: PickedFile, options?: { isScan: boolean }) {
  return {
    title: getExcerpt(getFileStem(name), MAX_STEM_LENGTH),
    ...readFileNameDate(name, options),
  };
}

async function prepareAudio(options: PrepareOptions, source: PickedFile): Promise<PrepareResult> {
  const result = await importAudioFile(options.draftStore, source);
  if (!result.ok) return result;
  const { file, durationSec } = result;
  const fields = { ...readNameFields(source), type: 'voice' } as const;
  return {
    ok: true,
    checksum: file.sha256,
    memories: [{ fields, uploads: [{ file, durationSec }] }],
  };
}

async function preparePhoto(options: PrepareOptions, source: PickedFile): Promise<PrepareResult> {
  const result = await importImage(options, source);
  if (!result.ok) return result;
  const { caption, date, datePrecision, latitude, longitude } = result.image.metadata;
  const texts =
    caption !== null && countCodePoints(caption) > MAX_CAPTION_LENGTH
      ? {
          title: getExcerpt(caption, MAX_CAPTION_LENGTH - 1),
          body: getExcerpt(caption, MAX_BODY_LENGTH - 1),
        }
      : { title: caption };
  const fields = { ...texts, date, datePrecision, type: 'photo' } as const;
  return {
    ok: true,
    checksum: result.image.sourceSha256,
    memories: [{ fields, uploads: [createUpload(result.image)] }],
    position: latitude === null || longitude === null ? undefined : { latitude, longitude },
  };
}

async function preparePdf(
  options: PrepareOptions,
  source: PickedFile,
  checksum: string,
): Promise<PrepareResult> {
  if (!renderPdfPages) return { ok: false, reason: 'unsupported' };
  let pdf = await renderPdfPages(source, MAX_DOCUMENT_PAGES);
  if (pdf.ok && pdf.pageCount > MAX_PDF_PAGES) return { ok: false, reason: 'tooLarge' };
  if (pdf.ok && pdf.pageCount > pdf.pages.length) pdf = await renderPdfPages(source, pdf.pageCount);
  if (!pdf.ok) return pdf;
  if (pdf.pageCount === 0) return { ok: false, reason: 'empty' };

  const uploads: PreparedMemory['uploads'] = [];
  for (const page of pdf.pages) {
    const result = await importImage(options, page);
    if (!result.ok) return result;
    // Only the last page carries the PDF's checksum, so a partly uploaded PDF is no duplicate.
    const isLastPage = page === pdf.pages.at(-1);
    uploads.push({ ...createUpload(result.image), ...(isLastPage && { sourceSha256: checksum }) });
  }
  const { title, ...dateFields } = readNameFields(source, { isScan: true });
  const partCount = Math.ceil(uploads.length / MAX_DOCUMENT_PAGES);
  const memories = Array.from({ length: partCount }, (_value, index): PreparedMemory => ({
    fields: {
      ...dateFields,
      type: 'document',
      docKind: 'other',
      title: partCount > 1 ? `${title} (${index + 1}/${partCount})` : title,
    },
    uploads: uploads.slice(index * MAX_DOCUMENT_PAGES, (index + 1) * MAX_DOCUMENT_PAGES),
  }));
  return { ok: true, checksum, memories };
}

/** The content decides where it can, since messengers save voice notes as .mp4 and .mpeg. */
async function isVideo(source: PickedFile, mime: string | null): Promise<boolean> {
  if (mime === null || VIDEO_CONTAINER_MIMES.includes(mime))
    return VIDEO_NAME_PATTERN.test(source.name);
  return MP4_CONTAINER_MIMES.includes(mime) && hasMp4VideoTrack(source);
}

/** Stores `source` by its content's type, and returns the memories to create from it. */
export async function prepareFile(
  options: PrepareOptions,
  source: PickedFile,
): Promise<PrepareResult> {
  if (source.size === 0) return { ok: false, reason: 'empty' };
  const mime = detectMediaType(await source.readBytes(0, MEDIA_TYPE_HEAD_BYTES));
  if (await isVideo(source, mime)) return { ok: false, reason: 'video' };
  if (mime === null) return { ok: false, reason: 'unsupported' };
  if (mime.startsWith('audio/')) return prepareAudio(options, source);
  if (source.size > MAX_IMAGE_BYTES) return { ok: false, reason: 'tooLarge' };
  // Hashing first spares a duplicate the decoding.
  const checksum = await hashBytes(await source.readBytes());
  if (options.knownChecksums.has(checksum)) return { ok: true, checksum, memories: [] };
  return mime === 'application/pdf'
    ? preparePdf(options, source, checksum)
    : preparePhoto(options, source);
}
