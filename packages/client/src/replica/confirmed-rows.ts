import type { AnyRow, Change } from '@storytelling/domain';
import type { Transaction } from '../storage';
import type { RowKey } from './records';
import { createRowMaps, type RowMaps } from './row-maps';

/** Reads one string per entity, since the driver's cost per result row exceeds that of parsing. */
export async function readConfirmedRows(
  { selectAll }: Transaction,
  storyId: string,
): Promise<RowMaps> {
  const groups = await selectAll<{ entity: string; json: string }>(
    `SELECT entity, '[' || group_concat(value) || ']' AS json
     FROM confirmed_row WHERE story_id = ? GROUP BY entity`,
    [storyId],
  );
  return createRowMaps(
    (entity) =>
      JSON.parse(groups.find((group) => group.entity === entity)?.json ?? '[]') as AnyRow[],
  );
}

export async function writeConfirmedRows(
  { run }: Transaction,
  storyId: string,
  changes: readonly Change[],
): Promise<void> {
  for (const entity of new Set(changes.map((change) => change.entity))) {
    const entityChanges = changes.filter((change) => change.entity === entity);
    const deletedIds = entityChanges.filter(({ row }) => !row).map(({ id }) => id);
    const pairs = entityChanges.filter(({ row }) => row).map(({ id, row }) => [id, row]);
    if (deletedIds.length > 0) {
      await run(
        `DELETE FROM confirmed_row
         WHERE story_id = ? AND entity = ? AND id IN (SELECT value FROM json_each(?))`,
        [storyId, entity, JSON.stringify(deletedIds)],
      );
    }
    if (pairs.length > 0) {
      await run(
        `INSERT OR REPLACE INTO confirmed_row (story_id, entity, id, value)
         SELECT ?, ?, key, value FROM json_each(?)`,
        [storyId, entity, JSON.stringify(Object.fromEntries(pairs))],
      );
    }
  }
}

export function deleteConfirmedRows({ run }: Transaction, storyId: string): Promise<void> {
  return run('DELETE FROM confirmed_row WHERE story_id = ?', [storyId]);
}

/** A row stays stale until `writeConfirmedRows` replaces it. */
export function markRowsStale({ run }: Transaction, storyId: string): Promise<void> {
  return run('UPDATE confirmed_row SET is_stale = 1 WHERE story_id = ?', [storyId]);
}

export function listStaleRows({ selectAll }: Transaction, storyId: string): Promise<RowKey[]> {
  return selectAll('SELECT entity, id FROM confirmed_row WHERE story_id = ? AND is_stale', [
    storyId,
  ]);
}
