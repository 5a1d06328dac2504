import { getDistanceKm } from '@storytelling/domain';
import type { GazetteerEntry } from '../gazetteer/dataset';
import type { NameMatch } from './find-matches';
import type { Word } from './parse-query';

// Penalties are on the scale of importance: 1 is a factor of ten in population.
const MATCH_PENALTIES = { exact: 0, prefix: 0.5, typo: 1, phonetic: 1.5 };
const OPTIONAL_WORD_PENALTY = 0.3;
const UNMATCHED_NUMBER_PENALTY = 2.5;
export const UNMATCHED_WORD_PENALTY = 8;
/** A qualifier that only lies nearby is weaker than an area that contains the entry. */
const PROXIMITY_PENALTY = 0.7;
/** Borders have moved, so an area that does not contain the entry costs more with its distance. */
const STALE_QUALIFIER = { minPenalty: 3.3, maxPenalty: 7.5, kmPerPoint: 600 };
const MAX_TOWN_QUALIFIERS_PER_SPAN = 4;

/** Returns the matches that can qualify another, by the index of their first word. */
export function groupQualifiers(
  words: readonly Word[],
  matches: readonly NameMatch[],
): NameMatch[][] {
  const regions = matches.filter(({ type, entry }) => type === 'exact' && entry.kind === 'region');
  const townCounts = new Map<NameMatch['span'], number>();
  const qualifiers = matches.filter(({ span, type, rank, entry }) => {
    if (entry.kind !== 'town') return true;
    // In "Newark, New York" the qualifier is the state, although the city is close to Newark, NJ.
    const namesRegion = regions.some((region) => region.span === span && region.rank > rank - 2);
    if (type !== 'exact' || namesRegion) return false;
    const townCount = (townCounts.get(span) ?? 0) + 1;
    townCounts.set(span, townCount);
    return townCount <= MAX_TOWN_QUALIFIERS_PER_SPAN;
  });
  return words.map((_word, index) => qualifiers.filter(({ span }) => span.start === index));
}

function getQualifierPenalty({ entry: qualifier, type }: NameMatch, entry: GazetteerEntry): number {
  if (entry.areaIds.includes(qualifier.id)) return MATCH_PENALTIES[type];
  const isArea = entry.kind !== 'town' && entry.kind !== 'postalCode';
  const isLocalQualifier = ['town', 'postalCode', 'county'].includes(qualifier.kind);
  if (entry.kind === 'country' || (isArea && isLocalQualifier)) return Infinity;
  const distanceKm = getDistanceKm(qualifier, entry) - qualifier.radiusKm;
  if (distanceKm < 0) return MATCH_PENALTIES[type] + PROXIMITY_PENALTY;
  if (qualifier.kind === 'town' || qualifier.kind === 'postalCode') return Infinity;
  const { minPenalty, maxPenalty, kmPerPoint } = STALE_QUALIFIER;
  return MATCH_PENALTIES[type] + Math.min(maxPenalty, minPenalty + distanceKm / kmPerPoint);
}

/** Returns the lowest penalty of reading the words from `start` to `end` as qualifiers of `entry`. */
export function scoreQualifiers(
  words: readonly Word[],
  qualifiers: readonly NameMatch[][],
  entry: GazetteerEntry,
  start: number,
  end: number,
): number {
  const penaltiesFrom: number[] = [];
  penaltiesFrom[end] = 0;
  for (let index = end - 1; index >= start; index--) {
    const word = words[index];
    // The halves of "SW1A 2AA" and "62704-1234" count as one number.
    const isOptional = word?.isOptional || (word?.hasDigit && words[index - 1]?.hasDigit);
    const unmatchedPenalty = word?.hasDigit ? UNMATCHED_NUMBER_PENALTY : UNMATCHED_WORD_PENALTY;
    let penalty =
      (isOptional ? OPTIONAL_WORD_PENALTY : unmatchedPenalty) + (penaltiesFrom[index + 1] ?? 0);
    for (const qualifier of qualifiers[index] ?? []) {
      const remainder = penaltiesFrom[qualifier.span.end] ?? Infinity;
      if (remainder < penalty)
        penalty = Math.min(penalty, remainder + getQualifierPenalty(qualifier, entry));
    }
    penaltiesFrom[index] = penalty;
  }
  return penaltiesFrom[start] ?? 0;
}
