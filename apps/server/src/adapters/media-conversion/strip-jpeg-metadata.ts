const MARKER_PREFIX = 0xff;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const COMMENT = 0xfe;
/** The Huffman-coded frame types that every browser decodes, and the tables and scans they use. */
const IMAGE_MARKERS = new Set([0xc0, 0xc1, 0xc2, 0xc4, 0xdb, 0xdd, START_OF_SCAN]);
/** The application segments that affect the colors, by their identifiers. */
const COLOR_SEGMENT_PATTERN = /^(?:\xE0..JFIF\0|\xE2..ICC_PROFILE\0|\xEE..Adobe)/s;

const isMetadataMarker = (marker: number) => marker >> 4 === 0xe || marker === COMMENT;

/** Returns the offset of the marker that ends the entropy-coded data at `offset`. */
function findScanEnd(jpeg: Buffer, offset: number): number {
  for (let index = jpeg.indexOf(MARKER_PREFIX, offset); index !== -1;) {
    const marker = jpeg[index + 1] ?? 0;
    const isStuffingOrRestart = marker === 0 || (marker >= 0xd0 && marker <= 0xd7);
    if (!isStuffingOrRestart) return index;
    index = jpeg.indexOf(MARKER_PREFIX, index + 2);
  }
  return jpeg.length;
}

/** Lists the parts of `jpeg` that `stripJpegMetadata` keeps, without copying them. */
export function listImageSegments(jpeg: Buffer): Buffer[] | null {
  const segments = [jpeg.subarray(0, 2)];
  for (let offset = 2; jpeg[offset] === MARKER_PREFIX;) {
    const marker = jpeg[offset + 1] ?? 0;
    if (marker === END_OF_IMAGE) return [...segments, jpeg.subarray(offset, offset + 2)];
    const isImageData = IMAGE_MARKERS.has(marker);
    if (offset + 4 > jpeg.length || !(isImageData || isMetadataMarker(marker))) return null;
    const headerEnd = offset + 2 + jpeg.readUInt16BE(offset + 2);
    const end = marker === START_OF_SCAN ? findScanEnd(jpeg, headerEnd) : headerEnd;
    if (
      isImageData ||
      COLOR_SEGMENT_PATTERN.test(jpeg.toString('latin1', offset + 1, offset + 16))
    ) {
      segments.push(jpeg.subarray(offset, end));
    }
    offset = end;
  }
  return null;
}

/**
 * Removes EXIF, XMP, IPTC, comments and whatever follows the image, such as a motion photo's video,
 * without decoding. Returns null for a structure that is irregular or that browsers cannot decode.
 */
export function stripJpegMetadata(jpeg: Buffer): Buffer | null {
  const segments = listImageSegments(jpeg);
  return segments && Buffer.concat(segments);
}
