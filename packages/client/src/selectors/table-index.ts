import {
  compareTimelineItems,
  type BaseRow,
  type EntityName,
  type Row,
} from '@storytelling/domain';
import type { StoryView } from '../types';
import { createSelector, EMPTY_LIST } from './memoize';

type Table<T> = ReadonlyMap<string, T>;
type Compare<T> = (left: T, right: T) => number;
export type RowGroups<T> = ReadonlyMap<string, readonly T[]>;

/** An updated row is in both lists: its old version in `removed`, its new one in `added`. */
interface TableDiff<T> {
  added: T[];
  removed: T[];
}

const diffCache = new WeakMap<object, WeakMap<object, TableDiff<unknown>>>();

/** Cached, since every index over a table needs the same diff. */
export function diffTables<T>(previous: Table<T> | undefined, next: Table<T>): TableDiff<T> {
  if (!previous) return { added: [...next.values()], removed: [] };
  if (previous === next) return { added: [], removed: [] };
  const cachedDiff = diffCache.get(next)?.get(previous);
  if (cachedDiff) return cachedDiff as TableDiff<T>;

  const diff: TableDiff<T> = { added: [], removed: [] };
  next.forEach((row, id) => {
    const previousRow = previous.get(id);
    if (previousRow === row) return;
    diff.added.push(row);
    if (previousRow) diff.removed.push(previousRow);
  });
  if (previous.size + diff.added.length - diff.removed.length > next.size) {
    previous.forEach((row, id) => {
      if (!next.has(id)) diff.removed.push(row);
    });
  }
  diffCache.set(next, new WeakMap([[previous, diff]]));
  return diff;
}

function findInsertionIndex<T>(rows: readonly T[], row: T, compare: Compare<T>): number {
  let [low, high] = [0, rows.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compare(rows[middle] as T, row) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

function patchSortedRows<T>(rows: readonly T[], diff: TableDiff<T>, compare: Compare<T>): T[] {
  const addedRows = [...diff.added].sort(compare);
  if (rows.length === 0) return addedRows;
  const removedRows = new Set(diff.removed);
  const keptRows = removedRows.size > 0 ? rows.filter((row) => !removedRows.has(row)) : rows;
  const result: T[] = [];
  let index = 0;
  const copyUntil = (endIndex: number) => {
    while (index < endIndex) result.push(keptRows[index++] as T);
  };
  for (const row of addedRows) {
    copyUntil(findInsertionIndex(keptRows, row, compare));
    result.push(row);
  }
  copyUntil(keptRows.length);
  return result;
}

/** Orders by `createdAt`, then `id`. */
export function compareCreation(left: BaseRow, right: BaseRow): number {
  return compareTimelineItems(
    { id: left.id, createdAt: left.createdAt, date: null },
    { id: right.id, createdAt: right.createdAt, date: null },
  );
}

function getTable<E extends EntityName>(view: StoryView, entity: E): Table<Row<E>> {
  return view.tables[entity];
}

/** Returns a selector of the sorted rows of `entity`. A change sorts only the changed rows. */
export function createSortedIndex<E extends EntityName>(entity: E, compare: Compare<Row<E>>) {
  return createSelector(
    (view) => [getTable(view, entity)],
    ([table], rows: readonly Row<E>[] = EMPTY_LIST, previousInputs): readonly Row<E>[] =>
      patchSortedRows(rows, diffTables(previousInputs?.[0], table), compare),
  );
}

/**
 * Returns a selector of the sorted rows of `entity` by `getKey`, without those whose key is null.
 * A group keeps its identity until one of its rows changes, and no group is empty.
 */
export function createGroupIndex<E extends EntityName>(
  entity: E,
  getKey: (row: Row<E>) => string | null,
  compare: Compare<Row<E>>,
) {
  return createSelector(
    (view) => [getTable(view, entity)],
    ([table], previous: RowGroups<Row<E>> = new Map(), previousInputs): RowGroups<Row<E>> => {
      const diff = diffTables(previousInputs?.[0], table);
      const diffsByKey = new Map<string, TableDiff<Row<E>>>();
      for (const side of ['added', 'removed'] as const) {
        for (const row of diff[side]) {
          const key = getKey(row);
          if (key === null) continue;
          const groupDiff = diffsByKey.get(key) ?? { added: [], removed: [] };
          groupDiff[side].push(row);
          diffsByKey.set(key, groupDiff);
        }
      }
      if (diffsByKey.size === 0) return previous;

      const groups = new Map(previous);
      diffsByKey.forEach((groupDiff, key) => {
        const rows = patchSortedRows(previous.get(key) ?? EMPTY_LIST, groupDiff, compare);
        if (rows.length > 0) groups.set(key, rows);
        else groups.delete(key);
      });
      return groups;
    },
  );
}
