import { createPartialDate, getYear, type PartialDate } from '../dates';
import { DAY_MS, toTimestamp } from '../time';
import { getTagText, type EmbeddedTags, type TagPath } from './embedded-tags';
import { readFileNameDate } from './file-name-date';
import { hasScannerTags, isScanFileName } from './scanner';

const MIN_CAPTURE_DATE = '1826-01-01';
/** No household scanner wrote an earlier date, so a person did. */
const MIN_SCAN_YEAR = 1990;

const ORIGINAL_DATE_TAGS: readonly TagPath[] = [
  'exif.DateTimeOriginal',
  'xmp.DateTimeOriginal',
  'xmp.DateCreated',
  'iptc.Date Created',
];
const TAG_DATE_PATTERN = /^(\d{4})(?:[:./-]?(\d\d)(?:[:./-]?(\d\d))?)?(?!\d|[:./-]\d)/;
/** The values at which an unset clock starts, and the Unix epoch in any time zone. */
const UNSET_CLOCK_PATTERN =
  /^(?:(?:1904|1970|1980|2000).01.01.00:|(?:1970.01.01.0\d|1969.12.31.\d\d):[03]0:00)/;

function readTagDate(tags: EmbeddedTags, path: TagPath): PartialDate | null {
  const text = getTagText(tags, path);
  const [, year, month, day] = TAG_DATE_PATTERN.exec(text)?.map(Number) ?? [];
  if (!year || UNSET_CLOCK_PATTERN.test(text)) return null;
  // IPTC writes an unknown month or day as 00.
  return createPartialDate(year, month || undefined, day || undefined);
}

/** Devices write whole dates, and none before MIN_SCAN_YEAR. */
function isWrittenByPerson(partialDate: PartialDate): boolean {
  return partialDate.datePrecision !== 'day' || getYear(partialDate) < MIN_SCAN_YEAR;
}

/** Returns the date on which the photo was taken, never the date of its scan or last edit. */
export function readCaptureDate(
  tags: EmbeddedTags,
  fileName: string,
  nowMs: number,
): PartialDate | null {
  const maxDate = toTimestamp(nowMs + DAY_MS);
  const isPlausible = (candidate: PartialDate | null): candidate is PartialDate =>
    candidate !== null && candidate.date >= MIN_CAPTURE_DATE && candidate.date <= maxDate;
  const tagDates = ORIGINAL_DATE_TAGS.map((path) => readTagDate(tags, path)).filter(isPlausible);
  const digitizedDates = [readTagDate(tags, 'exif.DateTimeDigitized')].filter(isPlausible);
  const nameDates = [readFileNameDate(fileName)].filter(isPlausible);

  // EXIF cannot hold "June 1968", so programs pad it there and keep the precision in XMP.
  const correctedDate =
    tagDates.find(({ datePrecision }) => datePrecision !== 'day') ??
    tagDates.find(isWrittenByPerson);
  if (correctedDate) return correctedDate;

  const hasScanName = isScanFileName(fileName);
  if (!hasScanName && !hasScannerTags(tags)) {
    // Only for a camera is the time of digitizing the time of capture.
    const cameraDates = tags.exif?.ExposureTime ? digitizedDates : [];
    return tagDates[0] ?? cameraDates[0] ?? nameDates[0] ?? null;
  }

  const scanDate = digitizedDates[0] ?? tagDates[0];
  const precedesScan = (candidate: PartialDate) =>
    scanDate !== undefined && getYear(candidate) < getYear(scanDate) - 1;
  const isOriginalNameDate = (candidate: PartialDate) =>
    getYear(candidate) < MIN_SCAN_YEAR ||
    (!hasScanName && (scanDate ? precedesScan(candidate) : isWrittenByPerson(candidate)));
  return tagDates.find(precedesScan) ?? nameDates.find(isOriginalNameDate) ?? null;
}
