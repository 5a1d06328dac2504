/** Signed decimal degrees. */
export interface Position {
  latitude: number;
  longitude: number;
}

/** False for NaN, for degrees out of range, and for 0,0, which programs write for "unknown". */
export function isKnownPosition({ latitude, longitude }: Position): boolean {
  return (
    Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180 && (latitude !== 0 || longitude !== 0)
  );
}

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_MERCATOR_LATITUDE = 85.05;

/** The great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Position, to: Position): number {
  const getHaversine = (degrees: number) => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const haversine =
    getHaversine(to.latitude - from.latitude) +
    Math.cos(from.latitude * RADIANS_PER_DEGREE) *
      Math.cos(to.latitude * RADIANS_PER_DEGREE) *
      getHaversine(to.longitude - from.longitude);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Web Mercator coordinates, from 0,0 in the north-west to 1,1 in the south-east. */
export function projectPosition({ latitude, longitude }: Position): { x: number; y: number } {
  const degrees = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, latitude));
  return {
    x: longitude / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(degrees * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function unprojectPosition({ x, y }: { x: number; y: number }): Position {
  return {
    latitude: Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE,
    longitude: (x - 0.5) * 360,
  };
}
