import { loadSession } from './account';
import { sendRequest } from './api';
import type { ClientServices } from './services';
import {
  createDraftStore,
  createFileDirectory,
  DEVICE_MIGRATIONS,
  listDraftPaths,
  loadPreferenceStore,
  loadRecordTable,
  openDatabase,
} from './storage';
import { createTaskScope } from './tasks';
import type { Client, Draft } from './types';

/** Opens the device's data and restores its session, without waiting for the network. */
export async function createClient(services: ClientServices): Promise<Client> {
  const { databaseDriver, fileStore, clock } = services;
  const scope = createTaskScope(services);
  const database = await openDatabase(databaseDriver, 'device.db', DEVICE_MIGRATIONS);
  const preferences = await loadPreferenceStore(database);
  const draftTable = await loadRecordTable<Draft>(database, 'draft');
  const files = createFileDirectory({
    fileStore,
    database,
    directory: 'anonymous',
    listRetainedPaths: () => listDraftPaths(draftTable),
  });
  const { closeAccount, ...sessionMembers } = await loadSession(services, scope, database);
  scope.runInBackground(files.deleteOrphanFiles());

  return {
    ...sessionMembers,
    preferences,
    api: {
      call: (endpoint, input, options) =>
        sendRequest({ services, scope }, endpoint, input, options),
    },
    anonymousDrafts: createDraftStore({ database, table: draftTable, files, clock }),
    async close() {
      scope.close();
      await closeAccount();
      await database.close();
    },
  };
}
