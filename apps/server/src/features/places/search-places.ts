import type { EndpointResponse, placesApi } from '@storytelling/domain';
import type { ServerServices } from '../../services';
import { searchPhoton } from './photon';
import {
  MAX_RESULT_COUNT,
  removeRepeatedAddresses,
  searchGazetteer,
  type SearchRequest,
} from './search/search-gazetteer';

const GAZETTEER_ATTRIBUTION = 'GeoNames (CC BY 4.0)';
const PHOTON_ATTRIBUTION = '© OpenStreetMap contributors';

/** Searches the gazetteer and, if GEOCODER_URL is set and answers, Photon. */
export async function searchPlaces(
  { config, database, logger }: ServerServices,
  request: SearchRequest,
): Promise<EndpointResponse<typeof placesApi.searchPlaces>> {
  const [gazetteerResults, photonResults] = await Promise.all([
    searchGazetteer(database, request),
    config.GEOCODER_URL && request.query.trim()
      ? searchPhoton(config.GEOCODER_URL, request).catch((error: unknown) => {
          logger.warn({ err: error }, 'Geocoder request failed');
          return [];
        })
      : [],
  ]);
  if (photonResults.length === 0)
    return { results: gazetteerResults, attribution: GAZETTEER_ATTRIBUTION };

  // The gazetteer is better at towns and their former names, and Photon at streets and buildings.
  const [preferred, other] = gazetteerResults[0]?.isApproximate
    ? [photonResults, gazetteerResults]
    : [gazetteerResults, photonResults];
  const results = [...preferred.slice(0, MAX_RESULT_COUNT / 2), ...other, ...preferred];
  return {
    results: removeRepeatedAddresses(results).slice(0, MAX_RESULT_COUNT),
    attribution: `${PHOTON_ATTRIBUTION}, ${GAZETTEER_ATTRIBUTION}`,
  };
}
