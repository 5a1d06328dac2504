import { projectPosition, unprojectPosition, type Position } from '@storytelling/domain';
import type { MapCamera } from './types';

export const MAX_MAP_ZOOM = 18;
/** The width of the world at zoom 0, in pixels. */
const WORLD_SIZE = 512;

export function toLngLat({ latitude, longitude }: Position): [number, number] {
  return [longitude, latitude];
}

/** Wraps the longitude, which exceeds ±180 on a repeated copy of the world. */
export function toPosition([longitude = 0, latitude = 0]: readonly number[]): Position {
  return { latitude, longitude: longitude - 360 * Math.round(longitude / 360) };
}

/** Returns the shortest range that holds all `longitudes`. It may cross the antimeridian. */
function findLongitudeRange(longitudes: readonly number[]) {
  const sorted = [...longitudes].sort((left, right) => left - right);
  return sorted
    .map((west, index) => ({
      west,
      span: (sorted.at(index - 1) ?? west) - west + (index === 0 ? 0 : 360),
    }))
    .reduce((shortest, range) => (range.span < shortest.span ? range : shortest));
}

/** Returns the camera that fits `positions`, which must not be empty, into `size` pixels. */
export function fitCamera(
  positions: readonly Position[],
  size: { width: number; height: number },
  maxZoom: number,
): MapCamera {
  const { west, span } = findLongitudeRange(positions.map(({ longitude }) => longitude));
  const yValues = positions.map((position) => projectPosition(position).y);
  const minY = yValues.reduce((left, right) => Math.min(left, right));
  const maxY = yValues.reduce((left, right) => Math.max(left, right));
  const worldSize = Math.min(size.width / (span / 360), size.height / (maxY - minY));
  const { latitude } = unprojectPosition({ x: 0, y: (minY + maxY) / 2 });
  return {
    center: toPosition([west + span / 2, latitude]),
    zoom: Math.min(maxZoom, Math.log2(Math.max(1, worldSize / WORLD_SIZE))),
  };
}
