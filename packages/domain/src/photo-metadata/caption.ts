import { sanitizeText } from '../text';
import { getTagText, type EmbeddedTags, type TagPath } from './embedded-tags';
import { isSequenceName } from './file-name';

/** In order of preference: descriptions before titles, and Unicode formats before older ones. */
const CAPTION_TAGS: readonly TagPath[] = [
  'xmp.description',
  'iptc.Caption/Abstract',
  'exif.ImageDescription',
  'png.Description',
  'xmp.title',
  'exif.XPTitle',
  'iptc.Headline',
  'iptc.Object Name',
  'png.Title',
  'exif.XPComment',
];

/** Text that cameras, scanners and programs write without being asked. */
const BOILERPLATE_PATTERNS = [
  /^[\s\p{P}\p{Cc}\uFFFD]*$/u,
  /^(?:[A-Z\d-]+ ){0,3}DIGITAL (?:STILL |VIDEO )?CAM(?:ERA|CORDER)?(?: [A-Z\d-]+)?$/,
  /^(?:digital (?:still ?)?(?:camera|image)|camera|my beautiful picture|screenshot)$/i,
  /^(?:default|untitled|unknown|none|null|sin título|image|picture|photo|description)[ -]?\d{0,3}$/i,
  /^(?:sony dsc|samsung(?: csc)?|olympus|kodak|minolta|casio|dji|gopro|jpe?g|smart ?phone)$/i,
  /^kodak .{0,40}camera$/i,
  /^<[^<>]*>$/,
  /^(?:exif_jpeg|dcim[\\/]|[a-z]:\\|oplus_|lead technologies|intel\(r\) jpeg|creator: gd-jpeg|acd systems)/i,
  /^(?:(?:created|processed|edited|made|scanned|shot) (?:with|by|using)|file written by) (?:the )?(?:gimp|vsco|adobe|picsart|snapseed|moldiv|dxo|polarr|canva|\w*scan)/i,
  /^(?:scanned (?:image|document|photo)|apple ?mark)\s*\d*$/i,
  // The scene codes of Huawei phones.
  /^(?:[cdf]av|[cds]of|[ehs]dr|mde|mon|nor|nfd|ptr|rpt|rbt|rbsh|rhdr|rrem|bdr|bst|bty|btf|dig|fbt|ozedf|oznor\w*|smart\w?|(?:sdr|cof)_\w+)$/,
  // Serialized processing parameters.
  /^\{".*\}$|^(?:filter|[a-z]+[A-Z]\w*) ?[:=][^;]*;/s,
  /^\S+\.(?:jpe?g|png|tiff?|hei[cf]|webp|dng)$/i,
];

/** Returns the embedded caption that a person wrote, or null. */
export function readCaption(tags: EmbeddedTags): string | null {
  const make = getTagText(tags, 'exif.Make');
  const model = getTagText(tags, 'exif.Model');
  const deviceNames = [make, model, `${make} ${model}`, getTagText(tags, 'exif.Software')]
    .concat(`${make.split(' ')[0]} digital camera`)
    .map((name) => name.toLowerCase());
  const isBoilerplate = (text: string) =>
    deviceNames.includes(text.toLowerCase()) ||
    isSequenceName(text) ||
    BOILERPLATE_PATTERNS.some((pattern) => pattern.test(text));
  const caption = CAPTION_TAGS.map((path) => getTagText(tags, path)).find(
    (text) => !isBoilerplate(text),
  );
  return caption === undefined ? null : sanitizeText(caption).replace(/\r\n?/g, '\n').normalize();
}
