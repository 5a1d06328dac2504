import {
  applyMutation,
  canMutateRow,
  getDescriptor,
  listReferences,
  MAX_STORY_TEXT_BYTES,
  requiresWriteAccess,
  type Actor,
  type AnyRow,
  type MediaFile,
  type Mutation,
  type MutationContext,
  type MutationResult,
  type ProblemCode,
} from '@storytelling/domain';
import type { Connection } from '../../database';
import { findMediaFileViolation, findPageCountViolation } from './media-file-rules';
import { findStoryCountViolation } from './story-limit';
import type { StoryRows } from './story-rows';
import type { TextQuota } from './text-quota';

export interface BatchState extends MutationContext, Actor {
  transaction: Connection;
  rows: StoryRows;
  textQuota: TextQuota;
  hasWriteAccess: boolean;
  storedBytes: number;
}

export interface Rejection {
  status: Exclude<MutationResult['status'], 200>;
  code: ProblemCode;
  detail: string;
}

export const FORBIDDEN: Rejection = {
  status: 403,
  code: 'forbidden',
  detail: 'The role of the caller does not allow this mutation',
};
const ENTITLEMENT_REQUIRED: Rejection = {
  status: 402,
  code: 'entitlement_required',
  detail: 'The trial has ended and no entitlement is active',
};
const ITEM_REMOVED: Rejection = {
  status: 410,
  code: 'item_removed',
  detail: 'The row or its parent was deleted',
};
const TEXT_LIMIT_EXCEEDED: Rejection = {
  status: 422,
  code: 'storage_limit_exceeded',
  detail: `The story's rows and revisions would exceed MAX_STORY_TEXT_BYTES (${MAX_STORY_TEXT_BYTES})`,
};

export function rejectAsInvalid(detail: string): Rejection {
  return { status: 422, code: 'invalid', detail };
}

export function listRequiredRows({ entity, entityId, fields }: Mutation) {
  return [{ entity, id: entityId }, ...listReferences(entity, fields)];
}

async function writeFields(
  batch: BatchState,
  current: AnyRow | null,
  mutation: Mutation,
): Promise<Rejection | null> {
  const { rows, storyId, timestamp } = batch;
  const { entity, entityId } = mutation;
  // A memory is kept even if its album or place was purged while the device was offline.
  const fields = { ...mutation.fields };
  for (const reference of listReferences(entity, fields)) {
    if (rows.getRow(reference).state === 'purged') fields[reference.field] = null;
  }
  const updatedAt = mutation.updatedAt < timestamp ? mutation.updatedAt : timestamp;
  const { row, supersededTexts } = applyMutation(
    current,
    { ...mutation, fields, updatedAt },
    batch,
  );
  if (!row) return ITEM_REMOVED;
  const violation = getDescriptor(entity).findViolation?.(row);
  if (violation) return rejectAsInvalid(violation);
  if (!(await batch.textQuota.reserveBytes(mutation))) return TEXT_LIMIT_EXCEEDED;

  if (current) {
    await rows.writeRow('update', entity, row);
    const revisions = supersededTexts.map((superseded) => ({
      ...superseded,
      storyId,
      entity,
      entityId,
      createdAt: timestamp,
    }));
    if (revisions.length > 0)
      await batch.transaction.db.insertInto('revision').values(revisions).execute();
    return null;
  }
  if (entity === 'story') {
    const countViolation = await findStoryCountViolation(batch.transaction, batch.userId);
    if (countViolation) return { status: 422, ...countViolation };
  }
  if (entity === 'mediaFile') {
    const file = row as MediaFile;
    const fileViolation = await findMediaFileViolation(rows, file, batch.storedBytes);
    if (fileViolation) return { status: 422, ...fileViolation };
    batch.storedBytes += file.bytes;
  }
  await rows.writeRow('insert', entity, row);
  return null;
}

async function restoreRow(
  rows: StoryRows,
  entity: Mutation['entity'],
  row: AnyRow,
): Promise<Rejection | null> {
  if (entity === 'mediaFile' && typeof row.memoryId === 'string') {
    const violation = await findPageCountViolation(rows, row.memoryId);
    if (violation) return { status: 422, ...violation };
  }
  await rows.setDeletedAt(entity, row, null);
  return null;
}

/** Authorizes, validates and writes one mutation. A rejected mutation writes nothing. */
export async function executeMutation(
  batch: BatchState,
  mutation: Mutation,
): Promise<Rejection | null> {
  const { rows } = batch;
  const { entity, entityId, operation } = mutation;
  const key = { entity, id: entityId };
  if (requiresWriteAccess(operation) && !batch.hasWriteAccess) return ENTITLEMENT_REQUIRED;
  if (entity === 'story' && entityId !== batch.storyId)
    return rejectAsInvalid('entityId of a story must equal storyId');

  // A trigger deletes and restores a place as other rows stop and start referring to it.
  if (entity === 'place' && operation !== 'create') await rows.evictRow(key);
  await rows.loadRows(listRequiredRows(mutation));
  const target = rows.getRow(key);
  if (target.state === 'purged')
    return operation === 'delete' || operation === 'purge' ? null : ITEM_REMOVED;
  if (target.state === 'absent' && operation !== 'create')
    return rejectAsInvalid(`${entity} ${entityId} does not exist in this story`);

  const row = target.row ?? { ...mutation.fields, authorId: batch.userId };
  const parents = listReferences(entity, row).filter(({ isParent }) => isParent);
  await rows.loadRows(parents);
  const unknownReference = listReferences(entity, mutation.fields).find(
    (reference) => rows.getRow(reference).state === 'absent',
  );
  if (unknownReference)
    return rejectAsInvalid(
      `${unknownReference.field} ${unknownReference.id} does not exist in this story`,
    );
  const parentStates = parents.map((parent) => rows.getRow(parent).state);
  if (parentStates.includes('purged')) return ITEM_REMOVED;
  if (
    !canMutateRow(
      batch,
      mutation,
      row,
      (parentEntity, id) => rows.getRow({ entity: parentEntity, id }).row ?? undefined,
    )
  )
    return FORBIDDEN;

  const isDeleted = target.state === 'deleted';
  const hasDeletedParent = parentStates.includes('deleted');
  switch (operation) {
    case 'create':
    case 'update':
      if (isDeleted || hasDeletedParent) return ITEM_REMOVED;
      if (operation === 'create' && target.row)
        return rejectAsInvalid(`${entity} ${entityId} already exists`);
      return writeFields(batch, target.row, mutation);
    case 'delete':
      if (target.state === 'live') await rows.setDeletedAt(entity, target.row, batch.timestamp);
      return null;
    case 'restore':
      if (hasDeletedParent) return ITEM_REMOVED;
      return isDeleted ? restoreRow(rows, entity, target.row) : null;
    case 'purge':
      // A relative may have restored the row since the caller chose to purge it.
      if (!isDeleted)
        return rejectAsInvalid(`${entity} ${entityId} must be deleted before it is purged`);
      await rows.purgeRow(key);
      return null;
  }
}
