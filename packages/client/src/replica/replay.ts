import { applyMutation, type AnyRow, type Change } from '@storytelling/domain';
import type { OutboxEntry, RowKey } from './records';
import type { RowMaps } from './row-maps';

interface ReplayedRow extends Change {
  /** What a `restore` brings back. */
  lastLiveRow: AnyRow | null;
}

/** Computes the rows at `keys` by replaying `entries` over `confirmed`. */
export function replayEntries(
  confirmed: RowMaps,
  entries: readonly OutboxEntry[],
  keys: readonly RowKey[],
  userId: string,
): Change[] {
  const targets: Partial<Record<string, Map<string, ReplayedRow>>> = {};
  for (const { entity, id } of keys) {
    const row = confirmed[entity].get(id) ?? null;
    (targets[entity] ??= new Map()).set(id, { entity, id, row, lastLiveRow: row });
  }
  for (const { storyId, mutation, impliedRows } of entries) {
    for (const { entity, id, row } of impliedRows ?? []) {
      const target = targets[entity]?.get(id);
      if (target) target.row = target.lastLiveRow ??= row;
    }
    const target = targets[mutation.entity]?.get(mutation.entityId);
    if (!target) continue;
    const current = mutation.operation === 'restore' ? target.lastLiveRow : target.row;
    const context = { storyId, userId, timestamp: mutation.updatedAt };
    target.row = applyMutation(current, mutation, context).row;
    target.lastLiveRow = target.row ?? target.lastLiveRow;
  }
  return Object.values(targets).flatMap((rows) => [...(rows?.values() ?? [])]);
}
