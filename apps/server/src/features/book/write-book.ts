import { getMediaKind, MINUTE_MS, toTimestamp, type MediaFile } from '@storytelling/domain';
import { Semaphore } from 'async-mutex';
import type { MediaStorage } from '../../adapters/media-storage';
import { createProcessClient } from '../../child-process';
import type { ExportWriter } from '../exports';
import { getVariantKey } from '../media';
import { enforceContentLimits, enforceImageBytesLimit } from './book-limits';
import { listMemories, type Manuscript } from './content/manuscript';
import { selectChapters } from './content/select-chapters';
import { streamPdf } from './pdf/stream-pdf';
import { readPrintImage } from './read-print-image';
import type { TypesetBook } from './typeset-book';

const STAT_CONCURRENCY = 16;
const FILES_CHECKED_PROGRESS = 0.15;
const TYPESET_PROGRESS = 0.65;

const typesetBook = createProcessClient<Manuscript, TypesetBook>('features/book/typeset', {
  idleTimeoutMs: 0,
  callTimeoutMs: 10 * MINUTE_MS,
  isLowPriority: true,
});

/** Maps the id of each file that is in the store to the file and the size of its `full` variant. */
async function findStoredFiles(mediaStorage: MediaStorage, files: MediaFile[]) {
  const storedFiles = new Map<string, { file: MediaFile; bytes: number }>();
  const semaphore = new Semaphore(STAT_CONCURRENCY);
  const statFile = async (file: MediaFile) => {
    const object = await mediaStorage.statObject(getVariantKey(file, 'full'));
    if (object?.bytes) storedFiles.set(file.id, { file, bytes: object.bytes });
  };
  const readyFiles = files.filter(({ status }) => status === 'ready');
  await Promise.all(readyFiles.map((file) => semaphore.runExclusive(() => statFile(file))));
  return storedFiles;
}

export const writeBook: ExportWriter = async (
  { clock, config, mediaStorage },
  { content, bookOptions, outputKey, signal, reportProgress },
) => {
  const chapters = selectChapters(content, bookOptions);
  enforceContentLimits(chapters);
  const files = listMemories(chapters).flatMap((memory) => memory.files);
  if (content.cover && !files.includes(content.cover)) files.push(content.cover);
  const storedFiles = await findStoredFiles(mediaStorage, files);
  enforceImageBytesLimit(
    [...storedFiles.values()].filter(({ file }) => getMediaKind(file.mime) === 'image'),
  );
  reportProgress(FILES_CHECKED_PROGRESS);

  const manuscript: Manuscript = {
    language: content.language,
    story: content.story,
    cover: content.cover,
    options: bookOptions,
    chapters,
    storedFileIds: new Set(storedFiles.keys()),
    publicUrl: config.PUBLIC_URL,
    createdAt: toTimestamp(clock.now()),
  };
  const { pdf, unprintableWords } = await typesetBook(manuscript, signal);
  reportProgress(TYPESET_PROGRESS);

  let missingFileCount = files.filter(({ id }) => !storedFiles.has(id)).length;
  const chunks = streamPdf(pdf, async ({ mediaId, longEdgePt }, index) => {
    signal.throwIfAborted();
    reportProgress(TYPESET_PROGRESS + ((1 - TYPESET_PROGRESS) * index) / pdf.images.length);
    const file = storedFiles.get(mediaId)?.file;
    const image = file ? await readPrintImage(mediaStorage, file, longEdgePt) : null;
    if (!image) missingFileCount += 1;
    return image;
  });
  await mediaStorage.putObject(outputKey, chunks);
  return { missingFileCount, unprintableWords };
};
