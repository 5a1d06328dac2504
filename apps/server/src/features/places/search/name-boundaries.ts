import type { NameMatch } from './find-matches';
import type { Span, Word } from './parse-query';
import { LANDMARK_WORDS, STREET_PREFIXES, STREET_SUFFIXES } from './vocabulary';

/** True if `span` follows a comma, a connector, a postal code or the end of a street or landmark. */
export function hasStartMarker(words: readonly Word[], span: Span): boolean {
  const previousWord = words[span.start - 1];
  if (span.startsSegment || !previousWord) return true;
  const { text, isOptional, hasDigit } = previousWord;
  return (
    isOptional ||
    STREET_SUFFIXES.has(text) ||
    LANDMARK_WORDS.has(text) ||
    (hasDigit && span.start > 1)
  );
}

/** False for "Washington" in "Washington Street", and for "Island" in "Coney Island". */
export function isPlausibleName(
  words: readonly Word[],
  { span, type, spelling, entry }: NameMatch,
): boolean {
  if (span.startsSegment && span.endsSegment) return true;
  const previousWord = span.startsSegment ? undefined : words[span.start - 1];
  const nextWord = span.endsSegment ? undefined : words[span.end];
  const isGeneric = words
    .slice(span.start, span.end)
    .every(
      ({ text, isOptional }) =>
        isOptional ||
        [STREET_PREFIXES, STREET_SUFFIXES, LANDMARK_WORDS].some((set) => set.has(text)),
    );
  if (isGeneric && (type !== 'exact' || span.end - span.start === 1)) return false;
  const followsHouseNumber = previousWord?.hasDigit === true && span.start === 1;
  // "CT" and "PL" are also the codes of areas, so they make a street only after a house number.
  const isStreetName =
    STREET_PREFIXES.has(previousWord?.text ?? '') ||
    (nextWord !== undefined &&
      STREET_SUFFIXES.has(nextWord.text) &&
      (followsHouseNumber || !/^(ct|pl)$/.test(nextWord.text)));
  if (isStreetName) return false;
  if (entry.kind === 'postalCode') return span.start > 0 || nextWord?.hasDigit === true;
  return (type === 'exact' && spelling !== null) || hasStartMarker(words, span);
}
