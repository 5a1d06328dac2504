import { parseGedcom } from 'read-gedcom';
import { decodeUtf16, joinCodeUnits } from '../decode-utf16';

const HEADER_BYTES = 65_536;
const CHARSET_PATTERN = /^[ \t]*1[ \t]+CHAR(?:ACTER)?[ \t]+([\w -]*\w)/im;
const LEGACY_CHARSET_PATTERN = /^(?:ANSEL|MACINTOSH|IBMPC|MSDOS)$/;
const ANSI_ALIAS_PATTERN = /^(?:ANSI|ASCII|UNIX|(?:IBM )?WINDOWS|.*1252|.*8859-1|LATIN-?1)$/;
/** A non-ASCII byte and the next character, to which an ANSEL accent applies. */
const LEGACY_SEQUENCE_PATTERN = /[\x80-\xFF][ -~]?/g;

/** read-gedcom decodes well-formed files only, so it gets one with a note per byte sequence. */
function decodeLegacyCharset(bytes: Uint8Array, charset: string): string {
  const byteText = joinCodeUnits(bytes);
  const sequences = [...new Set(byteText.match(LEGACY_SEQUENCE_PATTERN))];
  // An ANSEL accent without a letter consumes the CR, and the LF still ends the line.
  const notes = sequences.map((sequence) => `0 NOTE ${sequence}\r\n`).join('');
  const file = Uint8Array.from(`0 HEAD\n1 CHAR ${charset}\n${notes}0 TRLR`, (character) =>
    character.charCodeAt(0),
  );
  const records = parseGedcom(file.buffer, { noIndex: true }).children.slice(1);
  const textBySequence = new Map(
    sequences.map((sequence, index) => [sequence, records[index]?.value]),
  );
  return byteText.replace(
    LEGACY_SEQUENCE_PATTERN,
    (sequence) => textBySequence.get(sequence) ?? sequence,
  );
}

/**
 * Decodes `bytes` in the encoding that their byte order mark or header declares. Unicode bypasses
 * read-gedcom 0.3.2, which corrupts UTF-16 above U+00FF and UTF-8 above U+FFFF.
 */
export function decodeGedcom(bytes: Uint8Array): string {
  const header = joinCodeUnits(bytes.subarray(0, HEADER_BYTES));
  if (/^(?:\xFF\xFE|0\0)/.test(header)) return decodeUtf16(bytes, true);
  if (/^(?:\xFE\xFF|\0[0])/.test(header)) return decodeUtf16(bytes, false);
  const hasUtf8Mark = header.startsWith('\xEF\xBB\xBF');
  const charset = hasUtf8Mark ? '' : (CHARSET_PATTERN.exec(header)?.[1]?.toUpperCase() ?? '');
  if (LEGACY_CHARSET_PATTERN.test(charset)) return decodeLegacyCharset(bytes, charset);
  if (ANSI_ALIAS_PATTERN.test(charset)) return decodeLegacyCharset(bytes, 'ANSI');
  return new TextDecoder().decode(bytes);
}
