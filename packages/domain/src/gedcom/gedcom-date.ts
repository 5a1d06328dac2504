import { hasDateQualifier, parseUnambiguousDate, truncateDate, type PartialDate } from '../dates';

interface GedcomDate extends PartialDate {
  isApproximate: boolean;
}

const GREGORIAN_ESCAPE_PATTERN = /@#DGREGORIAN@|\bGREGORIAN\b/gi;
const UNSUPPORTED_CALENDAR_PATTERN = /HEBREW|FRENCH[ _]R|\bB\.? ?C\.?E?\b/i;
/** Keywords after which the written date is the nearest known date, and parenthesized phrases. */
const MODIFIER_PATTERN =
  /@#DJULIAN@|\b(?:julian|int|bef(?:ore)?|aft(?:er)?|bet(?:ween)?|from|antes|despu[eé]s|entre|desde)\b|^(?:to|hasta)\b|\([^()]*\)/gi;
const RANGE_START_PATTERN = /^(?:bet|entre)/i;
const BOUND_SEPARATOR_PATTERN = / (?:and|to|y|hasta|[-–]) |(?<=\d{4})[-–](?=.{0,20}\d{4})/i;
/** "11 FEB 1731/32": the year began in March, and the second year is the modern one. */
const DUAL_YEAR_PATTERN = /(?<=[a-z] )(1[5-7]\d\d)\/\d{1,4}\b/gi;
const YEAR_PATTERN = /(?<!\d)(?:1\d|20)\d\d(?!\d)/;

/** Returns the first Gregorian or Julian year in `dateText`, without the cost of parsing it. */
export function findGedcomYear(dateText: string): number | null {
  const match = YEAR_PATTERN.exec(dateText);
  return match && !UNSUPPORTED_CALENDAR_PATTERN.test(dateText) ? Number(match[0]) : null;
}

function estimateDate(text: string): PartialDate | null {
  const [start, end] = text
    .replace(MODIFIER_PATTERN, '')
    .replace(DUAL_YEAR_PATTERN, (_, year) => String(Number(year) + 1))
    .split(BOUND_SEPARATOR_PATTERN, 2)
    .map(parseUnambiguousDate);
  if (start && !RANGE_START_PATTERN.test(text)) return start;
  if (start?.datePrecision === 'day' && end) {
    const date = truncateDate(start.date, 'month');
    if (date === truncateDate(end.date, 'month')) return { date, datePrecision: 'month' };
  }
  return parseUnambiguousDate(String(findGedcomYear(text) ?? ''));
}

/**
 * Reads a DATE value in GEDCOM's grammar or as people type it. A period gives its start. A range,
 * or text whose day and month are unclear, gives its first year. All of these are approximate.
 */
export function parseGedcomDate(dateText: string): GedcomDate | null {
  const text = dateText.replace(GREGORIAN_ESCAPE_PATTERN, '').trim();
  if (text === '') return null;
  const partialDate = parseUnambiguousDate(text);
  if (partialDate) return { ...partialDate, isApproximate: hasDateQualifier(text) };
  const estimate = estimateDate(text);
  return estimate && { ...estimate, isApproximate: true };
}
