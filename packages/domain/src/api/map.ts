import { z } from 'zod';
import { defineEndpoint } from './endpoint';

/** The vector tiles of the bundled basemap, at `<path>/{z}/{x}/{y}` under API_PREFIX. */
export const BASEMAP_TILE_SETS = {
  /** Layers: `land`, `lakes`, `rivers`, `countryBorders` and `regionBorders`. */
  shapes: { path: '/map/shapes', maxZoom: 5 },
  /**
   * One layer, `labels`, with a name under each language code, `kind`, and `importance`, which for
   * a town is the base 10 logarithm of its population.
   */
  labels: { path: '/map/labels', maxZoom: 10 },
} as const;

/** The glyphs of the bundled basemap, at `<path>/{fontstack}/{range}` under API_PREFIX. */
export const BASEMAP_GLYPH_PATH = '/map/glyphs';

export const mapApi = {
  getMapStyles: defineEndpoint({
    method: 'GET',
    path: '/map/styles',
    summary: 'Get the URLs of the street map styles, or null to use only the bundled basemap',
    access: 'public',
    response: z.object({ styleUrls: z.object({ light: z.url(), dark: z.url() }).nullable() }),
  }),
};
