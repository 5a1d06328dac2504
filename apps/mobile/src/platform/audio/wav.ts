import { FileMode, type File } from 'expo-file-system';
import { readFileRange, withFileHandle } from '../storage/phone-file-access';

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const SIZE_FIELD_BYTES = 4;
/** iOS pads its header to 4,096 bytes. */
const MAX_HEADER_BYTES = 65_536;

interface WavHeader {
  /** Of the first sample. */
  dataOffset: number;
  bytesPerSec: number;
  bytesPerFrame: number;
}

/** Returns null unless `file` holds a complete header. */
export function readWavHeader(file: File): WavHeader | null {
  const bytes = readFileRange(file, 0, MAX_HEADER_BYTES);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let formatOffset: number | null = null;
  let offset = RIFF_HEADER_BYTES;
  while (offset + CHUNK_HEADER_BYTES <= bytes.length) {
    const chunkId = String.fromCharCode(...bytes.subarray(offset, offset + 4));
    const chunkBytes = view.getUint32(offset + 4, true);
    offset += CHUNK_HEADER_BYTES;
    if (chunkId === 'fmt ') formatOffset = offset;
    if (chunkId === 'data' && formatOffset !== null) {
      return {
        dataOffset: offset,
        bytesPerSec: view.getUint32(formatOffset + 8, true),
        bytesPerFrame: view.getUint16(formatOffset + 12, true),
      };
    }
    offset += chunkBytes + (chunkBytes % 2);
  }
  return null;
}

/**
 * Sets the sizes of the RIFF and `data` chunks from the length of `file`, since a killed recorder
 * leaves them at those of an empty file. Returns the duration in seconds.
 */
export function finalizeWav(file: File): number {
  const header = readWavHeader(file);
  if (!header) return 0;
  const { dataOffset, bytesPerSec, bytesPerFrame } = header;
  const endOffset = file.size - ((file.size - dataOffset) % bytesPerFrame);
  withFileHandle(file, FileMode.ReadWrite, (handle) => {
    for (const contentOffset of [CHUNK_HEADER_BYTES, dataOffset]) {
      const sizeField = new Uint8Array(SIZE_FIELD_BYTES);
      new DataView(sizeField.buffer).setUint32(0, endOffset - contentOffset, true);
      handle.offset = contentOffset - SIZE_FIELD_BYTES;
      handle.writeBytes(sizeField);
    }
  });
  return (endOffset - dataOffset) / bytesPerSec;
}
