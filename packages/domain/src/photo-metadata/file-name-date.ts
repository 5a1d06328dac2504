import { createPartialDate, getYear, parseUnambiguousDate, type PartialDate } from '../dates';
import { EPOCH_YEAR_PATTERN, MIN_SCAN_YEAR } from './device-dates';
import { getFileStem, isScanFileName, removeIdentifiers } from './file-name';

const YEAR_PATTERN = /(?<!\d)(?:1[89]|20)\d\d(?:['’]?s)?(?![\da-z])/gi;
const YEAR_FIRST_PATTERNS = [
  /(?<!\d)((?:1[89]|20)\d\d)([-_. ])(\d\d?)\2(\d\d?)(?!\d)/,
  // Without separators, optionally followed by the time of day.
  /(?<!\d)((?:1[89]|20)\d\d)()(\d\d)(\d\d)(?:[0-2]\d[0-5]\d(?:[0-5]\d(?:\d{3})?)?)?(?!\d)/,
];
/** A month after the year. A number after "_" that ends the name is a counter. */
const TRAILING_MONTH_PATTERN = /^(?:-(\d\d)(?!\d|[-_.]\d)|[_.](\d\d)[ _-]+\p{L})/u;
/** After these words "May", "June", "Julio" and "Mar" name a person or a place. */
const NAME_CONTEXT_PATTERN =
  /^(?:aunt|auntie|uncle|cousin|grandma|and|with|cape|t[ií][ao]|abuel[ao]|prim[ao]|y|con|[ae]l|del|&)$/i;
const MAX_WORDS_BEFORE_YEAR = 4;
/** Digits after a device's prefix, if any: "IMG_19800102_101500", "doc20210314". */
const GENERATED_STEM_PATTERN = /^(?:[A-Z]{1,4}|[Dd]oc(?:umento?)?|[Ii]m(?:g|agen?))?\P{L}*$/u;

/** Reads the day and month that end `prefix`, as in "Baptism 3 March". */
function readLeadingParts(prefix: string, yearText: string): PartialDate | null {
  const words = prefix.split(/[\s_,.()-]+/).filter(Boolean);
  for (let count = Math.min(words.length, MAX_WORDS_BEFORE_YEAR); count > 0; count--) {
    const text = words.slice(-count).join(' ');
    const partialDate = parseUnambiguousDate(`${text} ${yearText}`);
    if (partialDate?.datePrecision === 'day') return partialDate;
    if (partialDate?.datePrecision !== 'month') continue;
    // A lone number before the year is more often a counter than a month.
    const isName = words.slice(-count - 1, -1).some((word) => NAME_CONTEXT_PATTERN.test(word));
    return isName || /\d/.test(text) ? null : partialDate;
  }
  return null;
}

function parseFileNameDate(fileName: string): PartialDate | null {
  const text = removeIdentifiers(getFileStem(fileName));
  for (const pattern of YEAR_FIRST_PATTERNS) {
    const [, year, , month, day] = pattern.exec(text)?.map(Number) ?? [];
    // Archivists write an unknown month or day as 00.
    if (year) return createPartialDate(year, month || undefined, day || undefined);
  }

  const [match, ...otherMatches] = text.matchAll(YEAR_PATTERN);
  if (!match || otherMatches.some(([yearText]) => yearText !== match[0])) return null;
  const [yearText] = match;
  const prefix = text.slice(0, match.index);
  // Up to three adjacent letters are a code, as in "A1968", unless they name a month.
  const isCode = /(?<!\p{L})\p{L}{1,3}$/u.test(prefix) && !/\bca?$/i.test(prefix);
  const monthMatch = TRAILING_MONTH_PATTERN.exec(text.slice(match.index + yearText.length));
  return (
    readLeadingParts(prefix, yearText) ??
    (monthMatch && parseUnambiguousDate(`${yearText}-${monthMatch[1] ?? monthMatch[2]}`)) ??
    (isCode ? null : parseUnambiguousDate(yearText))
  );
}

/**
 * Returns the date that an app or a person put in `fileName`, never that of a scanner or an unset
 * clock. `isScan` is for a file that is a scan whatever its name, such as a PDF.
 */
export function readFileNameDate(fileName: string, { isScan = false } = {}): PartialDate | null {
  const partialDate = parseFileNameDate(fileName);
  if (!partialDate) return null;
  const hasScanName = isScanFileName(fileName);
  const isGenerated =
    partialDate.datePrecision === 'day' &&
    (hasScanName || GENERATED_STEM_PATTERN.test(getFileStem(fileName)));
  if (isGenerated && EPOCH_YEAR_PATTERN.test(partialDate.date)) return null;
  const isScanDate =
    (hasScanName || (isScan && isGenerated)) && getYear(partialDate) >= MIN_SCAN_YEAR;
  return isScanDate ? null : partialDate;
}
