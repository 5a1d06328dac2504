import { MAX_BOOK_MEMORIES } from '@storytelling/domain';
import { ExportTooLargeError } from '../exports';
import { listEvents, listMemories, type Chapter } from './content/manuscript';

const MAX_BOOK_EVENTS = 1_000;
const MAX_BOOK_FILES = 4_000;
const MAX_BOOK_TEXT_BYTES = 2_000_000;
const MAX_BOOK_PARAGRAPHS = 20_000;
/** An offset in a PDF cross-reference table has 10 digits. */
const MAX_BOOK_IMAGE_BYTES = 9_000_000_000;

function enforceLimit(name: string, value: number, limit: number): void {
  if (value > limit) throw new ExportTooLargeError(`${name} ${value} exceeds ${limit}`);
}

/** Bounds the typesetter's memory, which grows with the text and the number of blocks. */
export function enforceContentLimits(chapters: Chapter[]): void {
  const memories = listMemories(chapters);
  const events = listEvents(chapters);
  enforceLimit('eventCount', events.length, MAX_BOOK_EVENTS);
  enforceLimit('memoryCount', memories.length, MAX_BOOK_MEMORIES);
  enforceLimit('fileCount', memories.flatMap(({ files }) => files).length, MAX_BOOK_FILES);
  const texts = [
    ...events.flatMap((event) => [event.title, event.description]),
    ...memories.flatMap((memory) => [
      memory.questionText,
      memory.title,
      memory.body,
      memory.quoteContext,
      memory.transcript,
      ...memory.comments.flatMap(({ authorName, body }) => [authorName, body]),
    ]),
  ].filter((text) => text !== null);
  const textBytes = texts.reduce((sum, text) => sum + Buffer.byteLength(text), 0);
  enforceLimit('textBytes', textBytes, MAX_BOOK_TEXT_BYTES);
  const paragraphCount = texts.flatMap((text) => text.split(/\n+/)).length;
  enforceLimit('paragraphCount', paragraphCount, MAX_BOOK_PARAGRAPHS);
}

export function enforceImageBytesLimit(images: { bytes: number }[]): void {
  const imageBytes = images.reduce((sum, { bytes }) => sum + bytes, 0);
  enforceLimit('imageBytes', imageBytes, MAX_BOOK_IMAGE_BYTES);
}
