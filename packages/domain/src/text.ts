import { z } from 'zod';

const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
// With the `u` flag a surrogate range matches unpaired surrogates only.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);
}

/** Removes NUL and replaces lone surrogates with U+FFFD: PostgreSQL stores neither. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').replace(LONE_SURROGATE_PATTERN, '\uFFFD');
}

/** Removes accents and case, for matching what a user typed. */
export function foldText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

function createTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(sanitizeText)
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength, `Text exceeds ${maxLength} code points`)
    .meta({ maxLength });
}

/** Trimmed text of 1 to `maxLength` code points. */
export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).min(1);
}

/** Trimmed text of at most `maxLength` code points. Blank text becomes null. */
export function createNullableTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .nullable()
    .overwrite((text) => (text === '' ? null : text));
}

/** Joins the parts of a caption line, and omits the empty ones. */
export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
