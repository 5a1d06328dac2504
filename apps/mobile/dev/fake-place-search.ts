import { getDistanceKm, type PlaceResult } from '@storytelling/domain';
import type { PlaceSearch } from '../src/platform';

const MAX_TOWN_DISTANCE_KM = 50;

function createRecord(
  kind: PlaceResult['kind'],
  label: string,
  area: string,
  latitude: number,
  longitude: number,
): PlaceResult {
  return {
    formattedAddress: `${label}, ${area}`,
    latitude,
    longitude,
    label,
    kind,
    isApproximate: false,
  };
}

const RECORDS = [
  createRecord('address', '12 Elm St', 'Springfield, IL', 39.8, -89.64),
  createRecord('town', 'Chicago', 'Illinois, United States', 41.85, -87.65),
  createRecord('town', 'Guadalajara', 'Jalisco, Mexico', 20.67, -103.39),
];

/** Searches a few fixed records, without a request. */
export function createFakePlaceSearch(): PlaceSearch {
  return {
    searchPlaces: ({ query }) =>
      Promise.resolve({
        results: RECORDS.filter(({ formattedAddress }) =>
          formattedAddress.toLowerCase().includes(query.toLowerCase()),
        ),
        attribution: 'development records',
      }),
    findNearestTown: (position) =>
      Promise.resolve(
        RECORDS.find((record) => getDistanceKm(record, position) < MAX_TOWN_DISTANCE_KM) ?? null,
      ),
  };
}
