import { gzipSync } from 'node:zlib';
import { fromGeojsonVt } from '@maplibre/vt-pbf';

export const TILE_EXTENT = 8192;

export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

/** Encodes `layers` as a gzipped Mapbox Vector Tile. */
export function encodeTile(layers: Parameters<typeof fromGeojsonVt>[0]): Buffer {
  return gzipSync(fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT }));
}
