import { createStore } from 'zustand/vanilla';
import type { PreferenceStore } from '../types';
import type { Database } from './database';
import { loadRecordTable } from './record-table';

export async function loadPreferenceStore(database: Database): Promise<PreferenceStore> {
  const table = await loadRecordTable<unknown>(database, 'preference');
  const values = createStore(() => Object.fromEntries(table.records));
  return {
    values,
    async setValue(key, value) {
      // The first open of `database` can take seconds, which a screen must not wait for.
      if (database.isKnownEmpty()) values.setState({ [key]: value });
      await database.transact((transaction) => table.put(transaction, key, value));
      values.setState({ [key]: value });
    },
  };
}
