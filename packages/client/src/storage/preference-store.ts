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
      // On a slow device the write can take seconds, which a screen must not wait for.
      values.setState({ [key]: value });
      try {
        await database.transact((transaction) => table.put(transaction, key, value));
      } catch (error) {
        if (values.getState()[key] === value) values.setState({ [key]: table.records.get(key) });
        throw error;
      }
    },
  };
}
