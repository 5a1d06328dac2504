import { getDescriptor, type AnyRow, type Fields } from '../entities';
import type { Mutation } from './mutation';
import { getInitialValues } from './parse-mutation';

export interface MutationContext {
  storyId: string;
  userId: string;
  /** Becomes `createdAt` of a created row. */
  timestamp: string;
}

/** Text that an update overwrote, or that lost against a later edit. */
export interface SupersededText {
  field: string;
  text: string;
}

export interface MutationOutcome {
  /** Null when no live row remains. */
  row: AnyRow | null;
  supersededTexts: SupersededText[];
}

function createRow({ entity, entityId, fields }: Mutation, context: MutationContext): AnyRow {
  const descriptor = getDescriptor(entity);
  const row = {
    id: entityId,
    storyId: context.storyId,
    authorId: context.userId,
    createdAt: context.timestamp,
    updatedAt: context.timestamp,
    fieldVersions: {},
    ...fields,
    ...getInitialValues(descriptor, descriptor.serverFields),
  };
  return { ...row, ...descriptor.deriveFields?.(fields, row, true) };
}

// The fields of a group always arrive together, so they share a version and win or lose as one.
function mergeFields(current: AnyRow, { entity, fields, updatedAt }: Mutation): MutationOutcome {
  const descriptor = getDescriptor(entity);
  const fieldVersions = { ...current.fieldVersions };
  const changedFields: Fields = {};
  const supersededTexts: SupersededText[] = [];
  for (const [field, value] of Object.entries(fields)) {
    const isLatest = updatedAt >= (fieldVersions[field] ?? '');
    if (isLatest) fieldVersions[field] = updatedAt;
    if (value === current[field]) continue;
    if (isLatest) changedFields[field] = value;
    const text = isLatest ? current[field] : value;
    if (typeof text === 'string' && descriptor.revisionFields?.includes(field)) {
      supersededTexts.push({ field, text });
    }
  }
  const row = {
    ...current,
    ...changedFields,
    ...descriptor.deriveFields?.(changedFields, current, false),
    fieldVersions,
    updatedAt: updatedAt > current.updatedAt ? updatedAt : current.updatedAt,
  };
  return { row, supersededTexts };
}

/**
 * Applies a mutation from `parseMutation` to its target row. The device uses it to replay the
 * outbox and the server to write. For `restore`, `current` is the deleted row.
 */
export function applyMutation(
  current: AnyRow | null,
  mutation: Mutation,
  context: MutationContext,
): MutationOutcome {
  switch (mutation.operation) {
    case 'create':
      return { row: current ?? createRow(mutation, context), supersededTexts: [] };
    case 'update':
      return current ? mergeFields(current, mutation) : { row: null, supersededTexts: [] };
    case 'restore':
      return { row: current, supersededTexts: [] };
    case 'delete':
    case 'purge':
      return { row: null, supersededTexts: [] };
  }
}
