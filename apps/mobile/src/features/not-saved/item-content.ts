import type { UnsavedItem } from '@storytelling/client';
import {
  getDescriptor,
  getMimeExtension,
  type EntityName,
  type Fields,
} from '@storytelling/domain';
import type { SharedFile } from '../../platform';

const HEADING_FIELDS = ['title', 'name', 'subjectName', 'label'];
const MAX_HEADING_LENGTH = 60;

function listTexts(entity: EntityName, fields: Fields | null) {
  return (getDescriptor(entity).revisionFields ?? []).flatMap((field) => {
    const text = fields?.[field];
    return typeof text === 'string' ? [{ field, text }] : [];
  });
}

/** Everything that the user wrote in `item`, each text once. A long caption is a paragraph. */
export function getItemTexts({ entity, fields, place }: UnsavedItem) {
  const entries = [...listTexts(entity, fields), ...listTexts('place', place)];
  const heading = entries.find(
    ({ field, text }) => HEADING_FIELDS.includes(field) && text.length <= MAX_HEADING_LENGTH,
  )?.text;
  const paragraphs = [...new Set(entries.map(({ text }) => text))].filter(
    (text) => text !== heading,
  );
  return { heading, paragraphs, fullText: [heading, ...paragraphs].filter(Boolean).join('\n\n') };
}

export function listItemFiles({ files }: UnsavedItem, baseName: string): SharedFile[] {
  return files.map(({ path, mime }, index) => {
    const suffix = files.length > 1 ? ` ${index + 1}` : '';
    return { path, mime, fileName: `${baseName}${suffix}.${getMimeExtension(mime)}` };
  });
}
