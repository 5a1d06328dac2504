const MAX_FILE_NAME_LENGTH = 255;

/** A device's prefix and counter, which can resemble a year: "IMG_1968", "Scan (1968)". */
const SEQUENCE_PATTERN =
  /(?<![a-z\d])(?:img(?:_e|[ap])?|_mg|dsc[fn]?|dcp|pict?|cimg|sam|sdc|sany|hpim|gopr|gedc|kimg|imag|dji|mvi|pxl|p|image|imagen|photo|foto|picture|scan|escaneo|epson|file|untitled|rec|recording|voice|audio|1\d\d(?=_\d{4}$))[ _-]{0,3}\(?\d{4,5}\)?(?!\d|s\b|[-_.]\d\d[-_.]\d\d| [a-z]{3,}(?<!copy|copia|edited))/gi;
/** The same for a camera's own names, which remain counters whatever follows them. */
const CAMERA_SEQUENCE_PATTERN =
  /(?<![a-z\d])(?:img|dsc[fn]?)[_-]?e?\d{4,5}(?!\d|[-_.]\d\d[-_.]\d\d)/gi;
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

export function isSequenceName(text: string): boolean {
  return text.replace(SEQUENCE_PATTERN, '').replace(/^_/, '') === '';
}

/** Removes the generated numbers of `stem` that are not dates. */
export function removeIdentifiers(stem: string): string {
  return [IDENTIFIER_PATTERN, CAMERA_SEQUENCE_PATTERN, SEQUENCE_PATTERN].reduce(
    (text, pattern) => text.replace(pattern, '|'),
    stem,
  );
}
