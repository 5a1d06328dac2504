import { z } from 'zod';
import { languageSchema } from '../scalars';
import { sanitizeText } from '../text';
import { defineEndpoint } from './endpoint';

export const MAX_PLACE_QUERY_LENGTH = 200;

const placeResultSchema = z.object({
  formattedAddress: z.string(),
  latitude: z.number(),
  longitude: z.number(),
  /** A short name: the street, or the name that the query used, such as "Breslau" for Wrocław. */
  label: z.string(),
  /** What the coordinates locate. */
  kind: z.enum(['address', 'postalCode', 'town', 'county', 'region', 'country']),
  /** True when `formattedAddress` starts with query text that the coordinates do not locate. */
  isApproximate: z.boolean(),
});
export type PlaceResult = z.infer<typeof placeResultSchema>;

function createDegreesSchema(maxDegrees: number) {
  return z.string().min(1).pipe(z.coerce.number<string>().min(-maxDegrees).max(maxDegrees));
}

export const placesApi = {
  searchPlaces: defineEndpoint({
    method: 'GET',
    path: '/places/search',
    summary: 'Search towns, regions, countries, US postal codes and addresses',
    access: 'session',
    query: z.object({
      query: z.string().max(MAX_PLACE_QUERY_LENGTH).overwrite(sanitizeText),
      language: languageSchema.default('en'),
      countryCode: z.string().max(3).optional().describe('Ranks places in this country higher'),
    }),
    response: z.object({
      results: z.array(placeResultSchema),
      attribution: z.string().describe('The data credit to show with the results'),
    }),
  }),
  findNearestTown: defineEndpoint({
    method: 'GET',
    path: '/places/nearest',
    summary: 'Find the town at or near a position',
    access: 'session',
    query: z.object({
      latitude: createDegreesSchema(90),
      longitude: createDegreesSchema(180),
      language: languageSchema.default('en'),
    }),
    response: z.object({ result: placeResultSchema.nullable() }),
  }),
};
