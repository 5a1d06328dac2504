import { isJpegComplete } from './jpeg-segments';

// Four-character codes, read as big-endian integers.
const PNG_END_CHUNK = 0x49454e44; // IEND
const MEDIA_DATA_BOX = 0x6d646174; // mdat

function hasPngEndChunk(view: DataView): boolean {
  // After the 8-byte signature, each chunk is its length, type, data and checksum.
  for (let offset = 8; offset + 12 <= view.byteLength; offset += 12 + view.getUint32(offset)) {
    if (view.getUint32(offset + 4) === PNG_END_CHUNK) return true;
  }
  return false;
}

function hasCompleteMediaDataBox(view: DataView): boolean {
  let offset = 0;
  while (offset + 16 <= view.byteLength) {
    // A size of 1 means that a 64-bit size follows, and 0 that the box ends with the file.
    const shortSize = view.getUint32(offset);
    const size = shortSize === 1 ? Number(view.getBigUint64(offset + 8)) : shortSize;
    if (view.getUint32(offset + 4) === MEDIA_DATA_BOX) return offset + size <= view.byteLength;
    if (size < 8) return false;
    offset += size;
  }
  return false;
}

function hasTiffDirectory(view: DataView): boolean {
  const isLittleEndian = view.getUint8(0) === 0x49;
  return view.byteLength > 8 && view.getUint32(4, isLittleEndian) < view.byteLength;
}

/** Detects a truncated file by its structure, since decoders fill in the missing rows silently. */
export function isImageComplete(bytes: Uint8Array, mime: string): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  switch (mime) {
    case 'image/jpeg':
      return isJpegComplete(bytes);
    case 'image/png':
      return hasPngEndChunk(view);
    case 'image/webp':
      return 8 + view.getUint32(4, true) <= bytes.length;
    case 'image/heic':
    case 'image/heif':
    case 'image/avif':
      return hasCompleteMediaDataBox(view);
    case 'image/tiff':
      return hasTiffDirectory(view);
    default:
      return true;
  }
}
