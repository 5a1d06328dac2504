import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import ExifReader, { type ExpandedTags } from 'exifreader';
import { decodeUtf16 } from '../decode-utf16';

export type EmbeddedTags = ExpandedTags;
export type TagPath = `${'exif' | 'iptc' | 'xmp' | 'png'}.${string}`;

interface Tag {
  value?: unknown;
  description?: unknown;
  attributes?: { lang?: string };
}

/** Returns no tags for `bytes` that are damaged or not an image. */
export function readEmbeddedTags(bytes: Uint8Array | ArrayBuffer): EmbeddedTags {
  try {
    return ExifReader.load(bytes, {
      expanded: true,
      includeTags: { exif: true, iptc: true, xmp: true, png: true },
      // Node, Hermes and web workers have no DOMParser of their own.
      domParser: new DOMParser({ onError: onErrorStopParsing }),
    });
  } catch {
    return {};
  }
}

function isByteArray(value: unknown): value is number[] {
  return Array.isArray(value) && typeof value[0] === 'number';
}

/** Returns the trimmed text of a tag, or '' when it is absent. */
export function getTagText(tags: EmbeddedTags, path: TagPath): string {
  const [group = '', name = ''] = path.split('.');
  let tag = (tags as Record<string, Record<string, Tag> | undefined>)[group]?.[name];
  if (group === 'xmp' && Array.isArray(tag?.value)) {
    const translations = tag.value as Tag[];
    tag =
      translations.find(({ attributes }) => attributes?.lang === 'x-default') ?? translations[0];
  }
  // Without a UTF-16 TextDecoder, exifreader describes a Windows tag as a list of its byte values.
  const text =
    name.startsWith('XP') && isByteArray(tag?.value)
      ? decodeUtf16(Uint8Array.from(tag.value), true)
      : tag?.description;
  return typeof text === 'string' ? text.replace(/\0.*/s, '').trim() : '';
}
