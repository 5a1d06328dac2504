import { SECOND_MS } from '@storytelling/domain';
import type { Database } from '../../database';
import {
  formatCursor,
  readPage,
  readPosition,
  type Page,
  type PageRequest,
  type Position,
} from './read-page';

const MAX_PREFETCHED_PAGES = 8;
const PREFETCH_TTL_MS = 5 * SECOND_MS;

interface Prefetch {
  /** Null when the read failed. */
  page: Promise<Page | null>;
  expiryTimer: NodeJS.Timeout;
}

const getPrefetchKey = ({ userId, storyId, cursor }: PageRequest) =>
  [userId, storyId, cursor].join();

function serializePage(page: Page): Buffer {
  const { changes, epoch, sequence, headSequence } = page;
  const metadata = JSON.stringify({
    cursor: formatCursor(page),
    hasMore: sequence < headSequence,
    sequence,
    epoch,
  });
  const [prefix, suffix] = ['{"changes":[', `],${metadata.slice(1)}`];
  // Rows are encoded one by one, between the commas that fill the buffer. Joining them as a string
  // takes four times as long.
  const buffer = Buffer.alloc(
    changes.reduce((sum, { bytes }) => sum + bytes + 1, prefix.length + suffix.length),
    ',',
  );
  let offset = buffer.write(prefix);
  for (const { json } of changes) offset += buffer.write(json, offset) + 1;
  if (changes.length > 0) offset -= 1;
  return buffer.subarray(0, offset + buffer.write(suffix, offset));
}

/**
 * Returns a function that resolves to the serialized page after a cursor. While one page of a long
 * pull is compressed and sent, the next is read. It is used once, and only if the story is unchanged.
 */
export function createChangeReader(database: Database) {
  const prefetches = new Map<string, Prefetch>();

  function prefetchPage(request: PageRequest, position: Position): void {
    const key = getPrefetchKey(request);
    if (prefetches.size >= MAX_PREFETCHED_PAGES || prefetches.has(key)) return;
    prefetches.set(key, {
      page: readPage(database, request, position).catch(() => null),
      expiryTimer: setTimeout(() => prefetches.delete(key), PREFETCH_TTL_MS).unref(),
    });
  }

  async function takePrefetchedPage(request: PageRequest, { epoch, headSequence }: Position) {
    const key = getPrefetchKey(request);
    const prefetch = prefetches.get(key);
    prefetches.delete(key);
    clearTimeout(prefetch?.expiryTimer);
    const page = await prefetch?.page;
    return page?.epoch === epoch && page.headSequence === headSequence ? page : null;
  }

  return async (request: PageRequest): Promise<Buffer> => {
    const position = await readPosition(database, request);
    const page =
      (await takePrefetchedPage(request, position)) ??
      (await readPage(database, request, position));
    if (page.sequence < page.headSequence)
      prefetchPage({ ...request, cursor: formatCursor(page) }, page);
    return serializePage(page);
  };
}
