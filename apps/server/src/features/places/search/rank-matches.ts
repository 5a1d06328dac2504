import type { NameMatch } from './find-matches';
import { hasStartMarker, isPlausibleName } from './name-boundaries';
import { getTypedText, type ParsedQuery } from './parse-query';
import { groupQualifiers, scoreQualifiers, UNMATCHED_WORD_PENALTY } from './qualifiers';

const MATCH_PENALTIES = { exact: 0, prefix: 2, typo: 3.7, phonetic: 4.7 };
const HOME_COUNTRY_BONUS = 0.6;
const DETAIL_PENALTY = 4;
const DETAIL_WORD_PENALTY = 1;
const UNSEPARATED_DETAIL_PENALTY = 1;
/** With a detail, an area ranks below any town that accounts for the same words. */
const AREA_RANK_FACTOR = 0.2;
/** For "México" within "Estado de México". */
const PARTIAL_NAME_PENALTY = 2.5;
const MIN_ENCLOSING_RANK = 3;
const MIN_CITY_RANK = 4.7;
const MAX_SCORE_GAP = 3.5;

/** A reading of the query as: an optional detail, the name of the entry, and its qualifiers. */
export interface Candidate extends NameMatch {
  score: number;
  /** Leading text that the gazetteer cannot locate: a street, a building or a hamlet. */
  detail: string | null;
}

/** Reads the words before the name as the areas that contain it ("Italy Naples") or as a detail. */
function scoreLeadingWords(
  query: ParsedQuery,
  qualifiers: readonly NameMatch[][],
  { span, entry, rank }: NameMatch,
): Pick<Candidate, 'score' | 'detail'> {
  const containingAreas = qualifiers
    .slice(0, span.start)
    .map((group) =>
      group.filter(({ type, entry: area }) => type === 'exact' && entry.areaIds.includes(area.id)),
    );
  const areaPenalty = scoreQualifiers(query.words, containingAreas, entry, 0, span.start);
  if (areaPenalty < UNMATCHED_WORD_PENALTY) return { score: rank - areaPenalty, detail: null };

  const bestExactMatch = qualifiers[span.start]?.find(
    (other) => other.span === span && other.type === 'exact',
  );
  const namesArea = bestExactMatch !== undefined && bestExactMatch.entry.kind !== 'town';
  const detailEnd = query.words
    .slice(0, span.start)
    .findLastIndex((word) => !word.isOptional || word.endsSegment);
  return {
    detail: getTypedText(query, query.words.slice(0, detailEnd + 1)),
    score:
      (entry.kind === 'town' && !namesArea ? rank : rank * AREA_RANK_FACTOR) -
      DETAIL_PENALTY -
      DETAIL_WORD_PENALTY * span.start -
      (span.startsSegment ? 0 : UNSEPARATED_DETAIL_PENALTY),
  };
}

function createCandidate(
  query: ParsedQuery,
  qualifiers: readonly NameMatch[][],
  match: NameMatch,
): Candidate | null {
  const { words } = query;
  const { span, entry, type, rank } = match;
  const leading = scoreLeadingWords(query, qualifiers, match);
  const trailingPenalty = scoreQualifiers(words, qualifiers, entry, span.end, words.length);
  const score = leading.score - MATCH_PENALTIES[type] - trailingPenalty;

  // Nothing marks "Harbor" in "Pearl Harbor" as a name of its own.
  const isUnmarked =
    leading.detail !== null &&
    !hasStartMarker(words, span) &&
    (span.end === words.length || trailingPenalty > 1);
  if (isUnmarked && entry.kind === 'town' && rank < MIN_CITY_RANK) return null;
  if (span.endsSegment || trailingPenalty < UNMATCHED_WORD_PENALTY)
    return { ...match, ...leading, score };

  // Unknown words continue the name. They are a landmark if it is a city: "Chicago Union Station".
  if (type !== 'exact' || rank < MIN_CITY_RANK) return null;
  const segmentEnd = words.findIndex((word, index) => index >= span.end && word.endsSegment);
  return { ...match, score, detail: getTypedText(query, words.slice(0, segmentEnd + 1)) };
}

/** Returns the candidates that score close to the best one, in descending order of score. */
export function rankMatches(
  query: ParsedQuery,
  matches: readonly NameMatch[],
  homeCountryCode: string | undefined,
): Candidate[] {
  const { words } = query;
  const qualifiers = groupQualifiers(words, matches);

  const exactSpans = [
    ...new Set(
      matches
        .filter(({ type, rank }) => type === 'exact' && rank >= MIN_ENCLOSING_RANK)
        .map(({ span }) => span),
    ),
  ];

  function getScoreAdjustment({ span, entry }: NameMatch): number {
    const isPartialName = exactSpans.some(
      (other) => other !== span && other.start <= span.start && other.end >= span.end,
    );
    const isInHomeCountry = homeCountryCode && entry.countryCode === homeCountryCode;
    return (isInHomeCountry ? HOME_COUNTRY_BONUS : 0) - (isPartialName ? PARTIAL_NAME_PENALTY : 0);
  }

  const candidates = matches
    .filter((match) => isPlausibleName(words, match))
    .flatMap((match) => createCandidate(query, qualifiers, match) ?? [])
    .map((candidate) => ({ ...candidate, score: candidate.score + getScoreAdjustment(candidate) }))
    .sort((left, right) => right.score - left.score);
  const [best] = candidates;
  if (!best) return [];
  // Of the best candidate's qualifiers, only an area that does not contain it is an alternative.
  return candidates.filter(
    ({ score, span, entry }) =>
      score >= best.score - MAX_SCORE_GAP &&
      (span.start < best.span.end ||
        (entry.kind !== 'town' && !best.entry.areaIds.includes(entry.id))),
  );
}
