const CLASSIC_TIFF_VERSION = 42;
const NEW_SUBFILE_TYPE_TAG = 254;
/** The NewSubfileType bits of a thumbnail and of a mask, such as a film scanner's infrared pass. */
const AUXILIARY_IMAGE_BITS = 0b101;
const ENTRY_BYTES = 12;
const MAX_DIRECTORY_COUNT = 16;

/** Walks the image file directories of a TIFF. A BigTIFF counts as one page. */
export function hasMultipleTiffPages(bytes: Uint8Array): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const isLittleEndian = bytes[0] === 0x49;
  const readUint16 = (offset: number) => view.getUint16(offset, isLittleEndian);
  const readUint32 = (offset: number) =>
    offset + 4 <= bytes.length ? view.getUint32(offset, isLittleEndian) : 0;
  if (readUint16(2) !== CLASSIC_TIFF_VERSION) return false;

  const pageOffsets = new Set<number>();
  let offset = readUint32(4);
  for (let index = 0; index < MAX_DIRECTORY_COUNT; index++) {
    if (offset === 0 || offset + 2 + ENTRY_BYTES > bytes.length) break;
    // Entries are sorted by tag, and no tag is lower than this one.
    const subfileType =
      readUint16(offset + 2) === NEW_SUBFILE_TYPE_TAG ? readUint32(offset + 10) : 0;
    if ((subfileType & AUXILIARY_IMAGE_BITS) === 0) pageOffsets.add(offset);
    offset = readUint32(offset + 2 + readUint16(offset) * ENTRY_BYTES);
  }
  return pageOffsets.size > 1;
}
