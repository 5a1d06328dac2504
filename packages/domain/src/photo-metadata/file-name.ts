const MAX_FILE_NAME_LENGTH = 255;

/** A camera's prefix and counter, which can resemble a year: "IMG_1968". */
const CAMERA_SEQUENCE_PATTERN =
  /(?<![a-z\d])(?:img(?:_e|[ap])?|_mg|_?dsc[fn]?|dcp|pict|cimg|sdc|sany|hpim|gopr|gedc|kimg|imag|dji|mvi|1\d\d(?=_\d{4}$))[ _-]?\d{4,5}(?!\d|[-_.]\d\d[-_.]\d\d)/gi;
/** A generic word and counter, "Scan (1968)", unless a description follows: "Scan 1968 wedding". */
const GENERIC_SEQUENCE_PATTERN =
  /(?<![a-z\d])(?:p|pic|sam|imagen?|photo|foto|picture|scan|escaneo|epson|file|untitled|rec|recording|voice|audio)[ _-]{0,3}\(?\d{4,5}\)?(?!\d|s\b|[-_.]\d\d[-_.]\d\d| (?!cop[yi]|edit)[a-z]{3})/gi;
/** UUIDs, hashes, social network ids and pixel sizes. */
const IDENTIFIER_PATTERN =
  /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}|(?=\d*[a-f])[\da-f]{16,}|\d+_\d{9,}_\d+_[no]\b|\d{3,4} ?[x×] ?\d{3,4}|#\d+/gi;

/** Returns `fileName` without its directory and extension. */
export function getFileStem(fileName: string): string {
  return fileName
    .slice(-MAX_FILE_NAME_LENGTH)
    .replace(/^.*[\\/]/s, '')
    .replace(/\.\d?[a-z][a-z\d]{1,3}$/i, '')
    .normalize('NFKC');
}

function replaceSequences(text: string, replacement: string): string {
  return text
    .replace(CAMERA_SEQUENCE_PATTERN, replacement)
    .replace(GENERIC_SEQUENCE_PATTERN, replacement);
}

export function isSequenceName(text: string): boolean {
  return replaceSequences(text, '') === '';
}

/** Removes the generated numbers of `stem` that are not dates. */
export function removeIdentifiers(stem: string): string {
  return replaceSequences(stem.replace(IDENTIFIER_PATTERN, '|'), '|');
}

const SCAN_FILE_NAME_PATTERNS = [
  /(?<![a-z])(?:cam|photo|vue|my|hp|genius|swift|turbo|tiny|tap)?scan(?:s|ned|ner|snap|bot)?(?:image|photo|doc(?:ument)?)?(?![a-z])/i,
  /esc[aá]ne[aor]|digitaliza|num[eé]ris|gescannt|scansione|photomyne|fastfoto|(?:office|microsoft)[ _]?lens/i,
  // Default names of Epson, Brother and Konica Minolta scanners.
  /^(?:epson|cc[ief]|skm(?:bt)?_c?)[ _]?\d|^br[nw][\da-f]{12}/i,
  // Epson Scan 2, and Canon's utility, which has a counter where a phone has the time of day.
  /^img\d{8}_\d{8}|^IMG_\d{8}_0\d{3}(?!\d)/,
];

export function isScanFileName(fileName: string): boolean {
  const stem = getFileStem(fileName);
  return SCAN_FILE_NAME_PATTERNS.some((pattern) => pattern.test(stem));
}
