import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import ExifReader, { type ExpandedTags } from 'exifreader';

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

/** Returns the trimmed text of a tag, or '' when it is absent. */
export function getTagText(tags: EmbeddedTags, path: TagPath): string {
  const [group = '', name = ''] = path.split('.');
  let tag = (tags as Record<string, Record<string, Tag> | undefined>)[group]?.[name];
  if (group === 'xmp' && Array.isArray(tag?.value)) {
    const translations = tag.value as Tag[];
    tag =
      translations.find(({ attributes }) => attributes?.lang === 'x-default') ?? translations[0];
  }
  return typeof tag?.description === 'string' ? tag.description.replace(/\0.*/s, '').trim() : '';
}
