import { getTagText, type EmbeddedTags, type TagPath } from './embedded-tags';

const DEVICE_TAGS: readonly TagPath[] = [
  'exif.Make',
  'exif.Model',
  'exif.Software',
  'xmp.Make',
  'xmp.Model',
  'xmp.Software',
  'xmp.CreatorTool',
  'png.Make',
  'png.Model',
  'png.Software',
  'iptc.Originating Program',
];

const SCANNER_PATTERNS = [
  // Most product names: CanoScan, ScanSnap, Coolscan, VueScan, PhotoScan, CamScanner.
  /scan|esc[aá]ner/i,
  /photomyne|silverfast|(?:office|microsoft) lens|image capture|naps2|\bx?sane\b|\btwain\b|paperport|paperstream|captureontouch|controlcenter|mp navigator|hp smart|filmbox|unfade|negative lab/i,
  /perfection|fastfoto|opticfilm|flextight|officejet|deskjet|laserjet|pixma|maxify|image(?:runner|class|formula)|i-sensys|bizhub|aficio|\blide\b|frontier|picture saver/i,
  // Scanners and printers of companies that also make cameras.
  /canon (?:(?:m[fgpxb]|t[rs]|gx|ir|dr)[ -]?(?:adv|c)?[ -]?c?\d|\w+ series)|nikon ls-|\bsp-?[1-35][05]00?\b|\bfi-\d|\b(?:scx|clx)-\d|ricoh (?:mp|im|sp) /i,
];
/** Companies whose few cameras, unlike their scanners, record an exposure time. */
const SCANNER_MAKE_PATTERN =
  /\b(?:epson|hp|hewlett|brother|xerox|lexmark|kyocera|fujitsu|pfu|plustek|microtek|mustek|umax|visioneer|avision|noritsu|pakon|imacon|reflecta|pacific image|doxie|wolverine|czur)\b/i;
/** IPTC digital source types of digitized originals. */
const SCANNED_SOURCE_PATTERN = /(?:negativeFilm|positiveFilm|print)$/i;
/** The EXIF FileSource values of film and print scanners. */
const SCANNER_FILE_SOURCES = [1, 2];

/** Decides whether a scanner or a scanning app wrote `tags`. */
export function hasScannerTags(tags: EmbeddedTags): boolean {
  const deviceText = DEVICE_TAGS.map((path) => getTagText(tags, path)).join(' ');
  return (
    SCANNER_PATTERNS.some((pattern) => pattern.test(deviceText)) ||
    (SCANNER_MAKE_PATTERN.test(deviceText) && !tags.exif?.ExposureTime) ||
    SCANNED_SOURCE_PATTERN.test(getTagText(tags, 'xmp.DigitalSourceType')) ||
    SCANNER_FILE_SOURCES.includes(Number(tags.exif?.FileSource?.value))
  );
}
