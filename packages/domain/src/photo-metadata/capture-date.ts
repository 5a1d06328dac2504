import { createPartialDate, getYear, type PartialDate } from '../dates';
import { DAY_MS, toTimestamp } from '../time';
import { EPOCH_YEAR_PATTERN, MIN_SCAN_YEAR } from './device-dates';
import { getTagText, type EmbeddedTags, type TagPath } from './embedded-tags';
import { isScanFileName } from './file-name';
import { readFileNameDate } from './file-name-date';
import { hasScannerTags } from './scanner';

const MIN_CAPTURE_DATE = '1826-01-01';

const ORIGINAL_DATE_TAGS: readonly TagPath[] = [
  'exif.DateTimeOriginal',
  'xmp.DateTimeOriginal',
  'xmp.DateCreated',
  'iptc.Date Created',
];
const DIGITIZED_DATE_TAG: TagPath = 'exif.DateTimeDigitized';
const TAG_DATE_PATTERN = /^(\d{4})(?:[:./-]?(\d\d)(?:[:./-]?(\d\d))?)?(?!\d|[:./-]\d)/;
/** The values at which an unset clock starts, and the Unix epoch in any time zone. */
const UNSET_CLOCK_PATTERN =
  /^(?:(?:1904|1970|1980|2000).01.01.00:|(?:1970.01.01.0\d|1969.12.31.\d\d):[03]0:00)/;

/** The earliest epoch from which an unset clock plausibly ran for years. */
const UNIX_EPOCH_YEAR = 1970;
/** A time of day other than the midnight or noon with which a typed date is padded. */
const CLOCK_TIME_PATTERN = /^.{10}[ T](?!(?:00|12):00(?::00|(?!:)))\d\d:/;

function readTagDate(tags: EmbeddedTags, path: TagPath): PartialDate | null {
  const text = getTagText(tags, path);
  const [, year, month, day] = TAG_DATE_PATTERN.exec(text)?.map(Number) ?? [];
  if (!year || UNSET_CLOCK_PATTERN.test(text)) return null;
  // IPTC writes an unknown month or day as 00.
  return createPartialDate(year, month || undefined, day || undefined);
}

/** Returns the date that a device wrote while its clock was counting from an epoch. */
function findUnsetClockDate(tags: EmbeddedTags, isScan: boolean): string | undefined {
  // A person's correction leaves the time of digitizing alone, or at least that of the last change.
  const path = [DIGITIZED_DATE_TAG, ...ORIGINAL_DATE_TAGS].find((tag) => readTagDate(tags, tag));
  const deviceDate = path && readTagDate(tags, path);
  if (!deviceDate || !CLOCK_TIME_PATTERN.test(getTagText(tags, path))) return undefined;
  const year = getYear(deviceDate);
  const modifiedDate = readTagDate(tags, 'exif.DateTime');
  const isUncorrected = modifiedDate ? modifiedDate.date === deviceDate.date : isScan;
  const isUnset =
    EPOCH_YEAR_PATTERN.test(deviceDate.date) ||
    (isUncorrected && year >= UNIX_EPOCH_YEAR && year < MIN_SCAN_YEAR);
  return isUnset ? deviceDate.date : undefined;
}

/** A device with a set clock writes whole dates, and none before MIN_SCAN_YEAR. */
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
  const isScan = isScanFileName(fileName) || hasScannerTags(tags);
  const unsetClockDate = findUnsetClockDate(tags, isScan);
  const isPlausible = (candidate: PartialDate | null): candidate is PartialDate =>
    candidate !== null &&
    candidate.date >= MIN_CAPTURE_DATE &&
    candidate.date <= maxDate &&
    (candidate.datePrecision !== 'day' || candidate.date !== unsetClockDate);
  const tagDates = ORIGINAL_DATE_TAGS.map((path) => readTagDate(tags, path)).filter(isPlausible);
  const digitizedDates = [readTagDate(tags, DIGITIZED_DATE_TAG)].filter(isPlausible);
  const nameDates = [readFileNameDate(fileName)].filter(isPlausible);

  // EXIF cannot hold "June 1968", so programs pad it there and keep the precision in XMP.
  const correctedDate =
    tagDates.find(({ datePrecision }) => datePrecision !== 'day') ??
    tagDates.find(isWrittenByPerson);
  if (correctedDate) return correctedDate;

  if (!isScan) {
    // Only for a camera is the time of digitizing the time of capture.
    const cameraDates = tags.exif?.ExposureTime ? digitizedDates : [];
    return tagDates[0] ?? cameraDates[0] ?? nameDates[0] ?? null;
  }

  const scanDate = digitizedDates[0] ?? tagDates[0];
  const precedesScan = (candidate: PartialDate) =>
    scanDate !== undefined && getYear(candidate) < getYear(scanDate) - 1;
  const isOriginalNameDate = (candidate: PartialDate) =>
    getYear(candidate) < MIN_SCAN_YEAR ||
    (scanDate ? precedesScan(candidate) : isWrittenByPerson(candidate));
  return tagDates.find(precedesScan) ?? nameDates.find(isOriginalNameDate) ?? null;
}
