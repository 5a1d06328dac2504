import { mapApi } from '@storytelling/domain';
import type { Feature } from '../../feature';
import { registerEndpoint } from '../../http';
import { registerBasemapRoutes } from './basemap-routes';
import { basemapDataset } from './dataset';
import { getStyleUrls } from './style-urls';

export { listMapOrigins } from './style-urls';

export const mapFeature: Feature = {
  datasets: [basemapDataset],
  registerRoutes(api, services) {
    registerEndpoint(api, mapApi.getMapStyles, () =>
      Promise.resolve({ styleUrls: getStyleUrls(services.config) }),
    );
    registerBasemapRoutes(api, services);
  },
};
