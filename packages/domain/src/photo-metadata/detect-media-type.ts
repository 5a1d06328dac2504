/** The number of leading bytes that callers pass to `detectMediaType`. */
export const MEDIA_TYPE_HEAD_BYTES = 4_096;

const SIGNATURE_BYTES = 64;
const ID3_HEADER_BYTES = 10;

/** Matched in order against the leading bytes, read as one character per byte. */
const SIGNATURES: readonly (readonly [signature: RegExp | string, mime: string | null])[] = [
  ['\xFF\xD8\xFF', 'image/jpeg'],
  ['\x89PNG\r\n\x1A\n', 'image/png'],
  [/^GIF8[79]a/, 'image/gif'],
  [/^RIFF.{4}WEBP/s, 'image/webp'],
  // Canon raw files have a TIFF header.
  [/^II\*\0.{4}CR/s, null],
  [/^(?:II[*+]\0|MM\0[*+])/, 'image/tiff'],
  [/^.{4}ftyp(?:avi[fs]|m[is]f1(?:.{4}){1,6}avi[fs])/s, 'image/avif'],
  [/^.{4}ftyp(?:he[iv][cxms]|m[is]f1)/s, 'image/heic'],
  [/^.{4}ftyp3g/s, 'audio/3gpp'],
  [/^.{4}ftyp(?:M4[AB] |F4A |mp4[12]|iso[m2-9]|dash|MSNV)/s, 'audio/mp4'],
  [/^(?:RIFF|RF64).{4}WAVE/s, 'audio/wav'],
  [/^FORM.{4}AIF[FC]/s, 'audio/aiff'],
  ['OggS\0', 'audio/ogg'],
  ['\x1A\x45\xDF\xA3', 'audio/webm'],
  ['#!AMR', 'audio/amr'],
  ['fLaC', 'audio/flac'],
  ['caff\0', 'audio/x-caf'],
  ['\x30\x26\xB2\x75\x8E\x66\xCF\x11', 'audio/x-ms-wma'],
  [/^\xFF[\xF0\xF1\xF8\xF9]/, 'audio/aac'],
  // Layers II and III only: a layer I frame header can equal the UTF-16 byte order mark.
  [/^\xFF[\xE2-\xE5\xF2-\xF5\xFA-\xFD]/, 'audio/mpeg'],
  [/^(?:\xEF\xBB\xBF)?\s*%PDF-/, 'application/pdf'],
];

function readSignatureText(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + SIGNATURE_BYTES));
}

function matchSignature(text: string): string | null {
  const match = SIGNATURES.find(([signature]) =>
    typeof signature === 'string' ? text.startsWith(signature) : signature.test(text),
  );
  return match?.[1] ?? null;
}

/**
 * Returns the supported mime or `application/pdf` that a file's leading bytes show, or null.
 * An MP4, 3GP or WebM container counts as audio: only decoding tells which tracks it has.
 */
export function detectMediaType(headBytes: Uint8Array): string | null {
  const text = readSignatureText(headBytes, 0);
  if (!/^ID3.\0/s.test(text)) return matchSignature(text);
  // An ID3 tag precedes MP3 or, rarely, AAC or FLAC. Its size has 7 bits per byte.
  const tagBytes = headBytes
    .subarray(6, ID3_HEADER_BYTES)
    .reduce((size, byte) => size * 128 + byte, 0);
  const mime = matchSignature(readSignatureText(headBytes, ID3_HEADER_BYTES + tagBytes));
  return mime === 'audio/aac' || mime === 'audio/flac' ? mime : 'audio/mpeg';
}
