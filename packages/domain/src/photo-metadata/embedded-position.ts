import { isKnownPosition, type Position } from '../position';
import { getTagText, type EmbeddedTags } from './embedded-tags';

const DEGREE_DECIMALS = 7;

type Axis = 'GPSLatitude' | 'GPSLongitude';

function applyHemisphere(degrees: number, hemisphere: string): number {
  const roundedDegrees = Number(degrees.toFixed(DEGREE_DECIMALS));
  return /^[SW]/i.test(hemisphere) ? -Math.abs(roundedDegrees) : roundedDegrees;
}

function readExifDegrees({ exif }: EmbeddedTags, axis: Axis): number {
  const rationals: unknown = exif?.[axis]?.value;
  const hemisphere = String(exif?.[`${axis}Ref`]?.value);
  if (!Array.isArray(rationals) || !/^[NSEW]/i.test(hemisphere)) return NaN;
  const [degrees = NaN, minutes, seconds] = rationals.map((rational: unknown) =>
    Array.isArray(rational) ? Number(rational[0]) / Number(rational[1]) : NaN,
  );
  // Some devices write unused minutes or seconds as 0/0.
  return applyHemisphere(degrees + (minutes || 0) / 60 + (seconds || 0) / 3_600, hemisphere);
}

function readXmpDegrees(tags: EmbeddedTags, axis: Axis): number {
  // ExifReader describes the value as decimal degrees and a hemisphere: "34.5S".
  const text = getTagText(tags, `xmp.${axis}`);
  return applyHemisphere(parseFloat(text), text.slice(-1));
}

/** Returns the embedded position, or null. */
export function readPosition(tags: EmbeddedTags): Position | null {
  return (
    [readExifDegrees, readXmpDegrees]
      .map((readDegrees) => ({
        latitude: readDegrees(tags, 'GPSLatitude'),
        longitude: readDegrees(tags, 'GPSLongitude'),
      }))
      .find(isKnownPosition) ?? null
  );
}
