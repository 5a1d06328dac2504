import { createStore } from 'zustand/vanilla';
import type { PreferenceStore } from '../types';
import type { Database } from './database';
import { loadRecordTable } from './record-table';

export async function loadPreferenceStore(database: Database): Promise<PreferenceStore> {
  const table = await loadRecordTable<unknown>(database, 'preference');
  const values = createStore(() => Object.fromEntries(table.records));
  table.subscribe(() => values.setState(Object.fromEntries(table.records), true));
  return {
    values,
    setValue: (key, value) =>
      database.transact((transaction) => table.put(transaction, key, value)),
  };
}
