import type {
  CircleLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import {
  API_PREFIX,
  BASEMAP_GLYPH_PATH,
  BASEMAP_TILE_SETS,
  type Language,
  type Place,
} from '@storytelling/domain';

interface BasemapOptions {
  serverUrl: string;
  language: Language;
  labeledPlace: Place | undefined;
  textScale: number;
  colors: Record<'land' | 'water' | 'settlement' | 'border' | 'townName' | 'areaName', string>;
}

/** A million inhabitants. */
const MIN_CITY_IMPORTANCE = 6;

const ATTRIBUTIONS = {
  shapes: '<a href="https://www.naturalearthdata.com" target="_blank">Natural Earth</a>',
  labels: '<a href="https://www.geonames.org" target="_blank">© GeoNames</a>',
};

/** Builds the style of the basemap that the app's own server provides. It needs no request. */
export function createBasemapStyle(options: BasemapOptions) {
  const { serverUrl, language, labeledPlace, textScale, colors } = options;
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

  // The basemap has no outlines of towns, so each is a blurred disc with an area in proportion to
  // its population: the radius is about 12 km for a million inhabitants.
  const settlementLayer = {
    id: 'settlements',
    type: 'circle',
    source: 'labels',
    'source-layer': 'labels',
    minzoom: 5,
    filter: ['==', ['get', 'kind'], 'town'],
    paint: {
      'circle-color': colors.settlement,
      'circle-blur': 0.7,
      'circle-opacity': ['interpolate', ['linear'], ['zoom'], 9, 0.8, 12, 0],
      'circle-radius': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        5,
        ['*', 0.006, ['sqrt', ['^', 10, ['get', 'importance']]]],
        12,
        ['*', 0.768, ['sqrt', ['^', 10, ['get', 'importance']]]],
      ],
    },
  } satisfies CircleLayerSpecification;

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
        'text-size':
          kind === 'town'
            ? [
                'step',
                ['get', 'importance'],
                size * textScale,
                MIN_CITY_IMPORTANCE,
                (size + 2) * textScale,
              ]
            : size * textScale,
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

  const townLayer = createLabelLayer('town', 13, 24);
  const placeFeatures = (labeledPlace ? [labeledPlace] : []).map(({ label, lng, lat }) => ({
    type: 'Feature' as const,
    geometry: { type: 'Point' as const, coordinates: [lng, lat] },
    properties: { [language]: label, importance: MIN_CITY_IMPORTANCE },
  }));

  return {
    version: 8,
    glyphs: `${apiUrl}${BASEMAP_GLYPH_PATH}/{fontstack}/{range}`,
    sources: {
      shapes: createSource('shapes'),
      labels: createSource('labels'),
      place: { type: 'geojson', data: { type: 'FeatureCollection', features: placeFeatures } },
    },
    layers: [
      { id: 'water', type: 'background', paint: { 'background-color': colors.water } },
      createFillLayer('land', colors.land),
      settlementLayer,
      createLineLayer('rivers', colors.water, 1.6, 1),
      createLineLayer('regionBorders', colors.border, 0.8, 0.4),
      createFillLayer('lakes', colors.water),
      createLineLayer('countryBorders', colors.border, 1.1, 0.75),
      createLabelLayer('region', 11, 6.5),
      townLayer,
      createLabelLayer('country', 12, 6),
      // The last layer wins a collision of labels.
      {
        id: 'place',
        type: 'symbol',
        source: 'place',
        layout: { ...townLayer.layout, 'text-max-width': 16 },
        paint: townLayer.paint,
      },
    ],
  } satisfies StyleSpecification;
}
