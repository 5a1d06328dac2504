import type { RecordTable, RecordWrite } from './record-table';

/** Returns a function that finds the records of `table` for which `listTerms` includes `term`. */
export function createRecordIndex<T>(table: RecordTable<T>, listTerms: (record: T) => string[]) {
  const groups = new Map<string, Map<string, T>>();

  function indexWrite({ key, previous, next }: RecordWrite<T>): void {
    for (const term of previous ? listTerms(previous) : []) {
      groups.get(term)?.delete(key);
      if (groups.get(term)?.size === 0) groups.delete(term);
    }
    if (!next) return;
    for (const term of listTerms(next)) {
      groups.set(term, (groups.get(term) ?? new Map<string, T>()).set(key, next));
    }
  }

  table.records.forEach((next, key) => indexWrite({ key, next }));
  table.subscribeToWrites(indexWrite);
  return (term: string): Iterable<T> => groups.get(term)?.values() ?? [];
}
