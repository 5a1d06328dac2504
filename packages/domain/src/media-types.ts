/** The accepted media types, with common aliases, and the file extension of each. */
const EXTENSION_BY_MIME = new Map([
  ['image/jpeg', 'jpg'],
  ['image/png', 'png'],
  ['image/webp', 'webp'],
  ['image/gif', 'gif'],
  ['image/tiff', 'tif'],
  ['image/heic', 'heic'],
  ['image/heif', 'heic'],
  ['image/avif', 'avif'],
  ['audio/aac', 'aac'],
  ['audio/mp4', 'm4a'],
  ['audio/m4a', 'm4a'],
  ['audio/x-m4a', 'm4a'],
  ['audio/mpeg', 'mp3'],
  ['audio/wav', 'wav'],
  ['audio/x-wav', 'wav'],
  ['audio/ogg', 'ogg'],
  ['audio/opus', 'ogg'],
  ['audio/webm', 'webm'],
  ['audio/amr', 'amr'],
  ['audio/3gpp', '3gp'],
  ['audio/flac', 'flac'],
  ['audio/aiff', 'aif'],
  ['audio/x-caf', 'caf'],
  ['audio/x-ms-wma', 'wma'],
]);

export type MediaKind = 'image' | 'audio';

/** Lowercases `mime` and removes its parameters, such as `;codecs=opus`. */
export function normalizeMime(mime: string): string {
  return mime.replace(/;.*/s, '').trim().toLowerCase();
}

export function isSupportedMime(mime: string): boolean {
  return EXTENSION_BY_MIME.has(mime);
}

export function getMimeExtension(mime: string): string {
  const extension = EXTENSION_BY_MIME.get(mime);
  if (extension === undefined) throw new RangeError(`mime ${mime} is not supported`);
  return extension;
}

export function getMediaKind(mime: string): MediaKind {
  return mime.startsWith('image/') ? 'image' : 'audio';
}
