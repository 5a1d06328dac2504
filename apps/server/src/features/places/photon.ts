import {
  MAX_ADDRESS_LENGTH,
  MAX_PLACE_LABEL_LENGTH,
  SECOND_MS,
  type PlaceResult,
} from '@storytelling/domain';
import { z } from 'zod';
import { joinAddressParts } from './format-address';
import { MAX_RESULT_COUNT, type SearchRequest } from './search/search-gazetteer';

const TIMEOUT_MS = 2 * SECOND_MS;
const NUMBER_FIRST_COUNTRY_CODES = new Set('US CA GB IE AU NZ ZA IN PH FR LU'.split(' '));
const KINDS_BY_TYPE = new Map<string | undefined, PlaceResult['kind']>([
  ['city', 'town'],
  ['county', 'county'],
  ['state', 'region'],
  ['country', 'country'],
]);

const textSchema = z.string().optional();
const featureSchema = z.object({
  geometry: z.object({
    coordinates: z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)]),
  }),
  properties: z.object({
    type: textSchema,
    name: textSchema,
    housenumber: textSchema,
    street: textSchema,
    city: textSchema,
    state: textSchema,
    country: textSchema,
    countrycode: textSchema,
  }),
});
const responseSchema = z.object({ features: z.array(featureSchema) });

function toPlaceResult({ geometry, properties }: z.infer<typeof featureSchema>): PlaceResult {
  const { type, name, housenumber, street, city, state, country, countrycode = '' } = properties;
  const streetParts = NUMBER_FIRST_COUNTRY_CODES.has(countrycode)
    ? [housenumber, street]
    : [street, housenumber];
  const streetLine = streetParts.join(' ').trim();
  const [longitude, latitude] = geometry.coordinates;
  return {
    formattedAddress: joinAddressParts([name, streetLine, city, state, country]),
    latitude,
    longitude,
    label: name ?? streetLine,
    kind: KINDS_BY_TYPE.get(type) ?? 'address',
    isApproximate: false,
  };
}

/** Rejects on a timeout, an error status or a malformed response. No error contains the query. */
export async function searchPhoton(
  geocoderUrl: string,
  { query, language }: SearchRequest,
): Promise<PlaceResult[]> {
  const url = new URL(geocoderUrl);
  url.pathname = url.pathname.replace(/(\/api)?\/?$/, '/api');
  url.searchParams.set('q', query);
  url.searchParams.set('limit', String(MAX_RESULT_COUNT));
  const response = await fetch(url, {
    // Unlike the `lang` parameter, the header may name a language that the instance lacks.
    headers: { 'accept-language': language, 'user-agent': 'family-storytelling' },
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch((error: Error) => {
    throw new Error(`Request to GEOCODER_URL failed with ${error.name}`);
  });
  const body = responseSchema.safeParse(await response.json().catch(() => null)).data;
  if (!response.ok || !body)
    throw new Error(`GEOCODER_URL answered status ${response.status} without valid GeoJSON`);
  return body.features
    .map(toPlaceResult)
    .filter(
      ({ label, formattedAddress }) =>
        label !== '' &&
        label.length <= MAX_PLACE_LABEL_LENGTH &&
        formattedAddress.length <= MAX_ADDRESS_LENGTH,
    );
}
