import {
  countCodePoints,
  getDescriptor,
  getMediaKind,
  MAX_BODY_LENGTH,
  MAX_MEMORY_TITLE_LENGTH,
  type EntityName,
  type Fields,
  type MemoryType,
  type MutationInput,
} from '@storytelling/domain';
import { createId } from '../create-id';
import { buildMediaFileCommit, mergeCommits } from '../mutation-builders';
import type { CommitInput, LocalFile, UnsavedItem } from '../types';

const FILE_MEMORY_TYPES: unknown[] = ['photo', 'voice', 'document'];

function buildCreate(entity: EntityName, values: Fields): MutationInput {
  const fieldNames = Object.keys(getDescriptor(entity).createSchema.shape);
  const fields = Object.fromEntries(fieldNames.map((field) => [field, values[field]]));
  return { entity, entityId: createId(), operation: 'create', fields } as MutationInput;
}

function findText(values: unknown[], maxLength: number): unknown {
  return values.find((value) => typeof value === 'string' && countCodePoints(value) <= maxLength);
}

export function inferMemoryType(file: LocalFile | undefined): MemoryType {
  if (!file) return 'written';
  return getMediaKind(file.mime) === 'image' ? 'photo' : 'voice';
}

/** Text without the files or the parent that it belonged to becomes a written memory. */
function toMemoryFields({ entity, fields, files: [file] }: UnsavedItem): Fields {
  const needsFiles = FILE_MEMORY_TYPES.includes(fields.type);
  if (entity === 'memory' && needsFiles === (file !== undefined)) return fields;
  if (file) return { ...fields, type: inferMemoryType(file) };
  const title = findText([fields.title, fields.subjectName], MAX_MEMORY_TITLE_LENGTH);
  const longCaption = title === undefined ? fields.title : null;
  const bodies = [
    fields.body,
    longCaption,
    fields.description,
    fields.transcript,
    fields.relationLabel,
  ];
  return { ...fields, type: 'written', title, body: findText(bodies, MAX_BODY_LENGTH) };
}

/** Builds the mutations that create `item` again under new ids, in the album `albumId`. */
export function buildUnsavedCommit(item: UnsavedItem, albumId: string | null): CommitInput {
  const { entity, fields } = item;
  const place = item.place && buildCreate('place', item.place);
  const references = { placeId: place?.entityId ?? null, albumId };
  const isWholeEvent = entity === 'event' && fields.title && fields.date && fields.category;
  const row =
    isWholeEvent || entity === 'album'
      ? buildCreate(entity, { ...fields, ...references })
      : buildCreate('memory', { ...toMemoryFields(item), ...references });
  const files = item.files.map((file, pageIndex) =>
    buildMediaFileCommit(file, { memoryId: row.entityId, pageIndex }),
  );
  return mergeCommits([...(place ? [place] : []), row, ...files]);
}
