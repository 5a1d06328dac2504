import {
  entities,
  MAX_PLACE_QUERY_LENGTH,
  type CreateFields,
  type PlaceResult,
} from '@storytelling/domain';
import { listSearchTerms, type TreeEvent } from '@storytelling/domain/gedcom';
import { getPlaceName } from './event-text';

interface ResolvedPlace {
  fields: CreateFields<'place'>;
  /** True when `fields` hold every word of the tree's text. */
  isExact: boolean;
}

function containsWords({ label, formattedAddress }: PlaceResult, text: string): boolean {
  const resultTerms = listSearchTerms(`${label} ${formattedAddress}`);
  // Most tree programs abbreviate this country, and the place search does not.
  return listSearchTerms(text.replace(/, USA$/, ', United States')).every((term) =>
    resultTerms.includes(term),
  );
}

/**
 * The search suggests similar names, and falls back to the centre of a region. Nobody confirms the
 * result here, so it must name the place and locate it at least to its town.
 */
function isReliableMatch(result: PlaceResult, placeName: string): boolean {
  const isRegionFallback =
    result.isApproximate && ['county', 'region', 'country'].includes(result.kind);
  return !isRegionFallback && containsWords(result, placeName);
}

/** Uses the tree's own coordinates, or else `searchPlaces`. Null when the place is not found. */
export async function resolvePlace(
  { place: text, position }: TreeEvent,
  searchPlaces: (query: string) => Promise<readonly PlaceResult[]>,
): Promise<ResolvedPlace | null> {
  if (text === null) return null;
  const label = getPlaceName(text);
  const results = position || text.length > MAX_PLACE_QUERY_LENGTH ? [] : await searchPlaces(text);
  const match = results.slice(0, 1).find((result) => isReliableMatch(result, label));
  const { latitude: lat, longitude: lng } = position ?? match ?? {};
  const address = match?.formattedAddress ?? text;
  const fields = entities.place.createSchema.safeParse({ label, address, lat, lng }).data;
  return fields ? { fields, isExact: !match || containsWords(match, text) } : null;
}
