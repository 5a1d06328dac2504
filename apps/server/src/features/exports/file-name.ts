/** In UTF-16 code units, as Windows counts. Three nested names stay well under its 260. */
const MAX_LENGTH = 50;
const RESERVED_NAME_PATTERN =
  /^(?:con|prn|aux|nul|conin\$|conout\$|(?:com|lpt)[\d¹²³])(?= *(?:\.|$))/i;
const segmenter = new Intl.Segmenter();

function truncateName(name: string): string {
  const boundaryIndex = segmenter.segment(name).containing(MAX_LENGTH)?.index;
  if (boundaryIndex === undefined) return name;
  const spaceIndex = name.lastIndexOf(' ', boundaryIndex);
  return name.slice(0, spaceIndex > MAX_LENGTH / 2 ? spaceIndex : boundaryIndex);
}

/** Returns a name without an extension that Windows, macOS and Linux all accept. */
export function toSafeFileName(text: string, fallbackName: string): string {
  const name = text
    .normalize('NFC')
    .replace(/["?*¿\p{Bidi_Control}\p{Cn}\p{Cs}\uFEFF]/gu, '')
    .replace(/[<>:/\\|\p{Cc}\s]+/gu, ' ')
    .replace(/^[. ]+/, '');
  return (
    truncateName(name)
      .replace(/[.,; ]+$/, '')
      .replace(RESERVED_NAME_PATTERN, '$&_') || fallbackName
  );
}
