import type { ApiClient } from '@storytelling/client';
import {
  placesApi,
  type EndpointInput,
  type EndpointResponse,
  type Language,
  type PlaceResult,
  type Position,
} from '@storytelling/domain';

type SearchEndpoint = typeof placesApi.searchPlaces;

export interface PlaceSearch {
  searchPlaces: (
    request: EndpointInput<SearchEndpoint>['query'],
    signal: AbortSignal,
  ) => Promise<EndpointResponse<SearchEndpoint>>;
  /** Resolves to null far from any town. */
  findNearestTown: (position: Position, language: Language) => Promise<PlaceResult | null>;
}

export function createServerPlaceSearch(api: ApiClient): PlaceSearch {
  return {
    searchPlaces: (query, signal) => api.call(placesApi.searchPlaces, { query }, { signal }),
    async findNearestTown({ latitude, longitude }, language) {
      // Three decimals, about 100 m, identify a town and keep the exact position out of the URL.
      const query = { latitude: latitude.toFixed(3), longitude: longitude.toFixed(3), language };
      return (await api.call(placesApi.findNearestTown, { query })).result;
    },
  };
}
