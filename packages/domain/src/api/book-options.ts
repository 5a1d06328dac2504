import { z } from 'zod';
import { MEMORY_TYPES } from '../entities';
import { idSchema } from '../scalars';
import { createNullableTextSchema } from '../text';

export const MAX_BOOK_TITLE_LENGTH = 120;
export const MAX_DEDICATION_LENGTH = 1_000;
export const MAX_BOOK_MEMORIES = 3_000;
const MAX_EXCLUDED_IDS = 25_000;

export const BOOK_SIZES = ['letter', 'a4', '8x10'] as const;
export type BookSize = (typeof BOOK_SIZES)[number];

export const BOOK_CONTENT_KINDS = [...MEMORY_TYPES, 'event', 'comment', 'transcript'] as const;
export type BookContentKind = (typeof BOOK_CONTENT_KINDS)[number];

/** Every option has a default, since a request may leave out `book`. */
export const bookOptionsSchema = z.object({
  /** Defaults to the subject's name. */
  title: createNullableTextSchema(MAX_BOOK_TITLE_LENGTH).default(null),
  dedication: createNullableTextSchema(MAX_DEDICATION_LENGTH).default(null),
  size: z.enum(BOOK_SIZES).default('letter'),
  excludedKinds: z.array(z.enum(BOOK_CONTENT_KINDS)).default([]),
  /** Values of `getBookDecade`. */
  excludedDecades: z.array(z.int().multipleOf(10).nullable()).default([]),
  /** Memories and events. The memories of an excluded event stay in the book. */
  excludedIds: z.array(idSchema).max(MAX_EXCLUDED_IDS).default([]),
});
export type BookOptions = z.infer<typeof bookOptionsSchema>;
export type BookExclusions = Pick<BookOptions, 'excludedKinds' | 'excludedDecades' | 'excludedIds'>;

/** Returns the first year of the chapter that holds `date`, or null for the undated chapter. */
export function getBookDecade(date: string | null): number | null {
  return date === null ? null : Number(date.slice(0, 3)) * 10;
}

export interface BookItem {
  id: string;
  kind: BookContentKind;
  /** For a memory with events, the decade of the earliest one. */
  decade: number | null;
}

/** Returns a predicate that is true for the memories and events that the book includes. */
export function createBookFilter(exclusions: BookExclusions): (item: BookItem) => boolean {
  const kinds = new Set(exclusions.excludedKinds);
  const decades = new Set(exclusions.excludedDecades);
  const ids = new Set(exclusions.excludedIds);
  return ({ id, kind, decade }) => !kinds.has(kind) && !decades.has(decade) && !ids.has(id);
}
