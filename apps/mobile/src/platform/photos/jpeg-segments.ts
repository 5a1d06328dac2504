import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { EXIF_ORIENTATIONS, type RotationDegrees } from '@storytelling/domain';

// Markers of ITU-T T.81, table B.1.
const MARKER_PREFIX = 0xff;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
// APP1 (Exif and XMP), APP13 (IPTC) and COM. The color profile in APP2 stays.
const METADATA_MARKERS = new Set([0xe1, 0xed, 0xfe]);

const START_OF_IMAGE_BYTES = 2;
// SOI, APP1 of 34 bytes, "Exif", a big-endian TIFF header, and one SHORT field: Orientation.
const ORIENTATION_PREFIX_HEX = 'ffd8ffe100224578696600004d4d002a0000000800010112000300000001';

/** False for a stuffed zero, TEM, a restart marker, SOI and a fill byte. */
function hasLengthField(marker: number): boolean {
  return marker > 0x01 && marker !== MARKER_PREFIX && (marker < 0xd0 || marker > 0xd8);
}

/** Lists the first image's segments. It skips thumbnails, and the video of a motion photo. */
function listSegments(bytes: Uint8Array) {
  const segments: { marker: number; start: number; end: number }[] = [];
  let start = bytes.indexOf(MARKER_PREFIX);
  while (start >= 0) {
    const marker = bytes[start + 1] ?? 0;
    if (marker === END_OF_IMAGE) return [...segments, { marker, start, end: start + 2 }];
    let end = start + 1;
    if (hasLengthField(marker)) {
      end = start + 2 + (bytes[start + 2] ?? 0) * 256 + (bytes[start + 3] ?? 0);
      segments.push({ marker, start, end });
    }
    start = bytes.indexOf(MARKER_PREFIX, end);
  }
  return segments;
}

export function isJpegComplete(bytes: Uint8Array): boolean {
  const markers = listSegments(bytes).map((segment) => segment.marker);
  return markers.includes(START_OF_SCAN) && markers.includes(END_OF_IMAGE);
}

export function stripJpegMetadata(bytes: Uint8Array): Uint8Array {
  const parts: Uint8Array[] = [];
  let offset = 0;
  for (const { marker, start, end } of listSegments(bytes)) {
    if (!METADATA_MARKERS.has(marker)) continue;
    parts.push(bytes.subarray(offset, start));
    offset = end;
  }
  return concatBytes(...parts, bytes.subarray(offset));
}

/** Rotates through the Exif orientation, so that the image data is not encoded again. */
export function rotateJpeg(bytes: Uint8Array, rotationDegrees: RotationDegrees) {
  return concatBytes(
    hexToBytes(ORIENTATION_PREFIX_HEX),
    // The value padded to 4 bytes, then a zero offset for the next directory.
    Uint8Array.of(0, EXIF_ORIENTATIONS[rotationDegrees], 0, 0, 0, 0, 0, 0),
    stripJpegMetadata(bytes).subarray(START_OF_IMAGE_BYTES),
  );
}
