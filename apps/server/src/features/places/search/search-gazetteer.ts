import {
  getDistanceKm,
  type EndpointRequest,
  type Language,
  type PlaceResult,
  type placesApi,
} from '@storytelling/domain';
import type { Connection } from '../../../database';
import { createAddressFormatter, joinAddressParts } from '../format-address';
import { createNameKey } from '../name-keys';
import { findMatches } from './find-matches';
import { getTypedText, parseQuery, type ParsedQuery } from './parse-query';
import { rankMatches, type Candidate } from './rank-matches';

export const MAX_RESULT_COUNT = 6;
const MAX_DUPLICATE_DISTANCE_KM = 60;

export type SearchRequest = EndpointRequest<typeof placesApi.searchPlaces>['query'];

/** True for the same entry, and for a county or a postal code that is named after a chosen town. */
function isDuplicate(candidate: Candidate, chosen: Candidate): boolean {
  if (candidate.entry.id === chosen.entry.id) return true;
  const isNamesake =
    candidate.entry.kind === 'postalCode' ||
    (candidate.entry.kind === 'county' && candidate.span === chosen.span);
  return isNamesake && getDistanceKm(candidate.entry, chosen.entry) < MAX_DUPLICATE_DISTANCE_KM;
}

function selectDistinct(candidates: readonly Candidate[]): Candidate[] {
  const selected: Candidate[] = [];
  for (const candidate of candidates) {
    if (!selected.some((chosen) => isDuplicate(candidate, chosen))) selected.push(candidate);
    if (selected.length === MAX_RESULT_COUNT) break;
  }
  return selected;
}

/** A former or foreign name stays the label, as typed unless that is all in one case. */
function getLabel(
  query: ParsedQuery,
  { detail, type, span, spelling, entry }: Candidate,
  language: Language,
): string {
  if (detail !== null) return detail;
  const name = entry[language];
  if (spelling === null || createNameKey(spelling) === createNameKey(name)) return name;
  const typedText = getTypedText(query, query.words.slice(span.start, span.end));
  if (type === 'exact' && /^\p{Lu}.*\p{Ll}/u.test(typedText)) return typedText;
  return type === 'typo' || /^\p{Ll}/u.test(spelling) ? name : spelling;
}

export async function searchGazetteer(
  connection: Connection,
  { query, language, countryCode }: SearchRequest,
): Promise<PlaceResult[]> {
  const parsedQuery = parseQuery(query);
  const matches = await findMatches(connection, parsedQuery);
  const candidates = selectDistinct(rankMatches(parsedQuery, matches, countryCode));
  const entries = candidates.map(({ entry }) => entry);
  const formatAddress = await createAddressFormatter(connection, entries, language);
  const addresses = entries.map((entry) => `${entry.kind} ${formatAddress(entry)}`);

  const results = candidates.map((candidate, index): PlaceResult => {
    const { entry, detail, span } = candidate;
    const address = formatAddress(entry, {
      postalCode: entry.kind === 'postalCode' ? span.key : undefined,
      hasCounty: addresses.filter((other) => other === addresses[index]).length > 1,
    });
    return {
      formattedAddress: joinAddressParts([detail, address]),
      latitude: entry.latitude,
      longitude: entry.longitude,
      label: getLabel(parsedQuery, candidate, language),
      kind: entry.kind === 'informalArea' ? 'region' : entry.kind,
      isApproximate: detail !== null,
    };
  });
  return removeRepeatedAddresses(results);
}

/** A region stays beside its capital of the same name, such as Oaxaca. */
export function removeRepeatedAddresses(results: readonly PlaceResult[]): PlaceResult[] {
  const getKey = ({ kind, formattedAddress }: PlaceResult) =>
    `${kind === 'region'} ${createNameKey(formattedAddress)}`;
  const keys = results.map(getKey);
  return results.filter((result, index) => keys.indexOf(getKey(result)) === index);
}
