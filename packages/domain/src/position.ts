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
