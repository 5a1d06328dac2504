/** Bounds the argument count of `String.fromCharCode`. */
const CHUNK_LENGTH = 8_192;

export function joinCodeUnits(codeUnits: Uint8Array | Uint16Array): string {
  let text = '';
  for (let offset = 0; offset < codeUnits.length; offset += CHUNK_LENGTH) {
    text += String.fromCharCode(...codeUnits.subarray(offset, offset + CHUNK_LENGTH));
  }
  return text;
}

// Expo's TextDecoder supports UTF-8 only.
export function decodeUtf16(bytes: Uint8Array, isLittleEndian: boolean): string {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const codeUnits = new Uint16Array(Math.floor(bytes.length / 2));
  return joinCodeUnits(codeUnits.map((_, index) => view.getUint16(index * 2, isLittleEndian)));
}
