import { MINUTE_MS, placesApi } from '@storytelling/domain';
import type { Feature } from '../../feature';
import { enforceRateLimit, registerEndpoint, type RateLimit } from '../../http';
import { gazetteerDataset } from './gazetteer/dataset';
import { findNearestTown } from './nearest-town';
import { searchPlaces } from './search-places';

export { listMapLabels } from './map-labels';

/** Per user. It leaves room for an import that looks up a place for each of its items. */
const LOOKUP_LIMIT: RateLimit = { name: 'place lookups', maxCount: 3000, windowMs: 5 * MINUTE_MS };

export const placesFeature: Feature = {
  datasets: [gazetteerDataset],
  registerRoutes(api, services) {
    registerEndpoint(api, placesApi.searchPlaces, async ({ query, session }) => {
      await enforceRateLimit(services, LOOKUP_LIMIT, session.user.id);
      return searchPlaces(services, query);
    });
    registerEndpoint(api, placesApi.findNearestTown, async ({ query, session }) => {
      await enforceRateLimit(services, LOOKUP_LIMIT, session.user.id);
      return { result: await findNearestTown(services.database, query, query.language) };
    });
  },
};
