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
