import {
  getDescriptor,
  parseMutation,
  toTimestamp,
  type MediaFile,
  type Mutation,
  type MutationInput,
} from '@storytelling/domain';
import { createId } from '../create-id';
import {
  OUTBOX_FORMAT_VERSION,
  type EntityRow,
  type RowKey,
  type StoryTransaction,
} from '../replica';
import type { CommitInput } from '../types';
import { createItemResolver } from './item-resolver';

export function isStoryCreate({
  entity,
  operation,
}: Pick<Mutation, 'entity' | 'operation'>): boolean {
  return entity === 'story' && operation === 'create';
}

export function isFileCreate({ entity, operation }: Mutation): boolean {
  return entity === 'mediaFile' && operation === 'create';
}

/** True when `mutation` carries something that the user wrote, recorded or photographed. */
export function hasUserContent({ entity, operation, fields }: Mutation): boolean {
  if (operation === 'create' && (entity === 'memory' || entity === 'mediaFile')) return true;
  return (getDescriptor(entity).revisionFields ?? []).some((field) => fields[field]);
}

function createInvalidMutationError(
  { entity, entityId, operation }: Mutation | MutationInput,
  detail: string,
): RangeError {
  return new RangeError(`${operation} of ${entity} ${entityId} is invalid: ${detail}`);
}

function createMutation(story: StoryTransaction, input: MutationInput): Mutation {
  const baseRow = story.getRows().view[input.entity].get(input.entityId);
  // An edit must win against the version that the user saw, whatever the device's clock says.
  const minTimeMs = baseRow ? Date.parse(baseRow.updatedAt) + 1 : 0;
  const updatedAt = toTimestamp(Math.max(story.serverTimeMs, minTimeMs));
  const result = parseMutation({ ...input, id: createId(), updatedAt });
  if (!result.ok) throw createInvalidMutationError(input, result.detail);
  return result.mutation;
}

function enqueueUpload(story: StoryTransaction, mutation: Mutation, item: RowKey, path?: string) {
  if (path === undefined) throw createInvalidMutationError(mutation, 'filePaths lacks its id');
  const { mime, bytes, sha256, pageIndex } = mutation.fields as MediaFile;
  story.tables.uploads.put(story.transaction, mutation.entityId, {
    mediaId: mutation.entityId,
    storyId: story.storyId,
    item,
    pageIndex,
    file: { path, mime, bytes, sha256 },
    retainedSinceMs: null,
  });
}

/** Appends the mutations and their uploads. Throws `RangeError` for an invalid mutation. */
export function enqueueMutations(
  story: StoryTransaction,
  input: CommitInput,
  getImpliedRows?: (mutation: Mutation) => EntityRow[] | undefined,
): void {
  const { storyId, tables } = story;
  const { view } = story.getRows();
  const mutations = input.mutations.map((mutation) => createMutation(story, mutation));
  const resolveItem = createItemResolver(storyId, view, mutations);

  for (const mutation of mutations) {
    const item = resolveItem(mutation);
    story.putEntry({
      formatVersion: OUTBOX_FORMAT_VERSION,
      position: tables.takeOutboxPosition(),
      storyId,
      mutation,
      item,
      itemRow: hasUserContent(mutation) ? view[item.entity].get(item.id) : undefined,
      impliedRows: getImpliedRows?.(mutation),
    });
    if (isFileCreate(mutation)) {
      enqueueUpload(story, mutation, item, input.filePaths?.[mutation.entityId]);
    }
  }

  for (const mutation of mutations) {
    const row = story.getRows().view[mutation.entity].get(mutation.entityId);
    const violation = row && getDescriptor(mutation.entity).findViolation?.(row);
    if (violation) throw createInvalidMutationError(mutation, violation);
  }
}
