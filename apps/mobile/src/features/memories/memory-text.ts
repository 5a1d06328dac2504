import type { Language } from '@storytelling/domain';

const QUOTATION_MARKS: Record<Language, [string, string]> = { en: ['“', '”'], es: ['«', '»'] };
const CARD_EXCERPT_LENGTH = 400;
const ENCLOSING_QUOTES_PATTERN = /^["“„«]([^"“”„«»]*)["“”»]$/;

/** The start of `text` on one line, so that no list lays out 20,000 characters to show 100. */
export function getExcerpt(text: string, maxLength = CARD_EXCERPT_LENGTH): string {
  // A code point takes at most two UTF-16 units.
  const excerpt = [...text.slice(0, maxLength * 2)].slice(0, maxLength).join('');
  return excerpt.replace(/\s+/g, ' ').trimEnd() + (excerpt.length < text.length ? '…' : '');
}

/** Encloses `text` in one pair of quotation marks, whether or not the user typed a pair. */
export function quoteText(text: string, language: Language): string {
  return QUOTATION_MARKS[language].join(text.replace(ENCLOSING_QUOTES_PATTERN, '$1'));
}

/** For a date that starts a line: Spanish writes months and "década" in lower case. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
