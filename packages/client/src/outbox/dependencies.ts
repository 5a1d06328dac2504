import { listReferences, requiresWriteAccess } from '@storytelling/domain';
import type { OutboxEntry } from '../replica';

/** Returns the entries that match `isBlocked` and the later ones that must not overtake them. */
export function findBlockedEntries(
  entries: readonly OutboxEntry[],
  isBlocked: (entry: OutboxEntry) => boolean | undefined,
): Set<OutboxEntry> {
  const blockedEntries = new Set<OutboxEntry>();
  /** Rows with a blocked create, delete or restore. */
  const unsettledIds = new Set<string>();
  const updatedIds = new Set<string>();

  function isDependant({ storyId, mutation }: OutboxEntry): boolean {
    const { entity, entityId, operation, fields } = mutation;
    return (
      unsettledIds.has(storyId) ||
      unsettledIds.has(entityId) ||
      (updatedIds.has(entityId) && requiresWriteAccess(operation)) ||
      listReferences(entity, fields).some(({ id }) => unsettledIds.has(id))
    );
  }

  for (const entry of entries) {
    if (!isBlocked(entry) && !(blockedEntries.size > 0 && isDependant(entry))) continue;
    blockedEntries.add(entry);
    const { operation, entityId } = entry.mutation;
    (operation === 'update' ? updatedIds : unsettledIds).add(entityId);
  }
  return blockedEntries;
}

export interface RemovalPlan {
  /** Each removed entry, in order, with the one of `roots` that caused its removal. */
  removed: Map<OutboxEntry, OutboxEntry>;
  /** Entries that stay, without their reference to a row that will never exist. */
  rewritten: OutboxEntry[];
}

/** Plans the removal of `roots` and of the entries that need a row that `roots` would create. */
export function planRemoval(
  entries: readonly OutboxEntry[],
  roots: ReadonlySet<OutboxEntry>,
): RemovalPlan {
  const plan: RemovalPlan = { removed: new Map(), rewritten: [] };
  if (roots.size === 0) return plan;
  const rootsByRowId = new Map<string, OutboxEntry>();

  for (const entry of entries) {
    const { mutation, storyId } = entry;
    const { entity, entityId, fields } = mutation;
    // A photo outlives its album. Every other reference is a part of the row's content.
    const requiredIds = listReferences(entity, { ...fields, albumId: null }).map(({ id }) => id);
    const cause = [storyId, entityId, ...requiredIds]
      .map((id) => rootsByRowId.get(id))
      .find(Boolean);
    if (!cause && rootsByRowId.has(String(fields.albumId))) {
      const { albumId, ...otherFields } = fields;
      const newFields =
        mutation.operation === 'create' ? { ...fields, albumId: null } : otherFields;
      plan.rewritten.push({ ...entry, mutation: { ...mutation, fields: newFields } });
    } else if (cause || roots.has(entry)) {
      plan.removed.set(entry, cause ?? entry);
      if (mutation.operation === 'create') rootsByRowId.set(entityId, cause ?? entry);
    }
  }
  return plan;
}

/** Plans the removal of the rows that the user deleted while a 402 held their creation. */
export function planCancellation(entries: readonly OutboxEntry[]): RemovalPlan {
  const heldEntries = [...findBlockedEntries(entries, (entry) => entry.isHeld)];
  const heldCreates = heldEntries.filter(({ mutation }) => mutation.operation === 'create');
  const heldIds = new Set(heldCreates.map(({ mutation }) => mutation.entityId));
  const deletedIds = new Set<string>();
  for (const { mutation } of heldEntries) {
    const { operation, entityId } = mutation;
    if (operation === 'delete' && heldIds.has(entityId)) deletedIds.add(entityId);
    if (operation === 'restore') deletedIds.delete(entityId);
  }
  const usedPlaceIds = new Set(
    heldEntries
      .filter(({ item }) => !deletedIds.has(item.id))
      .map(({ mutation }) => mutation.fields.placeId),
  );
  const roots = heldCreates.filter(
    ({ mutation: { entityId }, item }) =>
      (deletedIds.has(entityId) || deletedIds.has(item.id)) && !usedPlaceIds.has(entityId),
  );
  return planRemoval(entries, new Set(roots));
}
