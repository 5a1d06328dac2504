import type {
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import {
  API_PREFIX,
  BASEMAP_GLYPH_PATH,
  BASEMAP_TILE_SETS,
  type Language,
} from '@storytelling/domain';

interface BasemapOptions {
  serverUrl: string;
  language: Language;
  textScale: number;
  colors: Record<'land' | 'water' | 'border' | 'townName' | 'areaName', string>;
}

const ATTRIBUTIONS = {
  shapes: '<a href="https://www.naturalearthdata.com" target="_blank">Natural Earth</a>',
  labels: '<a href="https://www.geonames.org" target="_blank">© GeoNames</a>',
};

/** Builds the style of the basemap that the app's own server provides. It needs no request. */
export function createBasemapStyle({ serverUrl, language, textScale, colors }: BasemapOptions) {
  const apiUrl = serverUrl + API_PREFIX;

  const createSource = (name: keyof typeof BASEMAP_TILE_SETS) => ({
    type: 'vector' as const,
    tiles: [`${apiUrl}${BASEMAP_TILE_SETS[name].path}/{z}/{x}/{y}`],
    maxzoom: BASEMAP_TILE_SETS[name].maxZoom,
    attribution: ATTRIBUTIONS[name],
  });

  const createFillLayer = (id: string, color: string) => ({
    id,
    type: 'fill' as const,
    source: 'shapes',
    'source-layer': id,
    paint: { 'fill-color': color },
  });

  const createLineLayer = (id: string, color: string, width: number, opacity: number) =>
    ({
      id,
      type: 'line',
      source: 'shapes',
      'source-layer': id,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': color,
        'line-opacity': opacity,
        'line-width': ['interpolate', ['linear'], ['zoom'], 1, width / 2, 8, width * 1.5],
      },
    }) satisfies LineLayerSpecification;

  const createLabelLayer = (kind: 'town' | 'region' | 'country', size: number, maxzoom: number) =>
    ({
      id: kind,
      type: 'symbol',
      source: 'labels',
      'source-layer': 'labels',
      maxzoom,
      filter: ['==', ['get', 'kind'], kind],
      layout: {
        'symbol-z-order': 'source',
        // A town has a dot at its position, above its name.
        'text-field': ['concat', kind === 'town' ? '•\n' : '', ['get', language]],
        'text-anchor': 'top',
        'text-offset': [0, -0.5],
        'text-line-height': kind === 'town' ? 0.95 : 1.2,
        'text-font': ['Noto Sans Regular'],
        'text-size': size * textScale,
        'text-max-width': 7,
        'text-padding': 6,
        'text-transform': kind === 'town' ? 'none' : 'uppercase',
        'text-letter-spacing': kind === 'town' ? 0 : 0.08,
      },
      paint: {
        'text-color': kind === 'town' ? colors.townName : colors.areaName,
        'text-halo-color': colors.land,
        'text-halo-width': 1.5,
      },
    }) satisfies SymbolLayerSpecification;

  return {
    version: 8,
    glyphs: `${apiUrl}${BASEMAP_GLYPH_PATH}/{fontstack}/{range}`,
    sources: { shapes: createSource('shapes'), labels: createSource('labels') },
    layers: [
      { id: 'water', type: 'background', paint: { 'background-color': colors.water } },
      createFillLayer('land', colors.land),
      createLineLayer('rivers', colors.water, 1.6, 1),
      createLineLayer('regionBorders', colors.border, 0.8, 0.4),
      createFillLayer('lakes', colors.water),
      createLineLayer('countryBorders', colors.border, 1.1, 0.75),
      createLabelLayer('region', 11, 6.5),
      createLabelLayer('town', 13, 24),
      createLabelLayer('country', 12, 6),
    ],
  } satisfies StyleSpecification;
}
