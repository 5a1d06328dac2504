import { ENTITY_NAMES, type AnyRow, type Change, type EntityName } from '@storytelling/domain';
import type { StoryTables } from '../types';

/** `StoryTables` with the field types erased, for entity-agnostic code. */
export type RowMaps = Readonly<Record<EntityName, ReadonlyMap<string, AnyRow>>>;

export function createRowMaps(listRows: (entity: EntityName) => readonly AnyRow[]): RowMaps {
  const rowMaps: Partial<Record<EntityName, Map<string, AnyRow>>> = {};
  for (const entity of ENTITY_NAMES) {
    const rows = new Map<string, AnyRow>();
    for (const row of listRows(entity)) rows.set(row.id, row);
    rowMaps[entity] = rows;
  }
  return rowMaps as RowMaps;
}

export function toStoryTables(rowMaps: RowMaps): StoryTables {
  return rowMaps as StoryTables;
}

/** Returns `rowMaps` with `changes` applied. Maps and rows that do not change keep their identity. */
export function applyRowChanges(rowMaps: RowMaps, changes: Iterable<Change>): RowMaps {
  const copies: Partial<Record<EntityName, Map<string, AnyRow>>> = {};
  for (const { entity, id, row } of changes) {
    if (((copies[entity] ?? rowMaps[entity]).get(id) ?? null) === row) continue;
    const rows = (copies[entity] ??= new Map(rowMaps[entity]));
    if (row) rows.set(id, row);
    else rows.delete(id);
  }
  return Object.keys(copies).length === 0 ? rowMaps : { ...rowMaps, ...copies };
}
