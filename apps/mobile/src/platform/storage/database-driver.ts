import type { DatabaseDriver, SqlConnection, SqlValue } from '@storytelling/client';
import { Mutex } from 'async-mutex';
import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';
import { detectStorageFull } from './storage-full';

async function openConnection(name: string): Promise<SqlConnection> {
  // Without `useNewConnection`, Android shares a handle that any of its holders can release.
  const openHandle = () => openDatabaseAsync(name, { useNewConnection: true });
  let handle: SQLiteDatabase | null = await detectStorageFull(openHandle);

  function withHandle<T>(execute: (database: SQLiteDatabase) => Promise<T>) {
    return detectStorageFull(async () => {
      try {
        return await execute((handle ??= await openHandle()));
      } catch (error) {
        // In a browser this exception unwinds through SQLite, whose handle can then neither commit
        // nor close. A new handle rolls the interrupted transaction back from its journal.
        if (String(error).includes('QuotaExceededError')) handle = null;
        throw error;
      }
    });
  }

  function withStatement<T>(source: string, execute: (statement: SQLiteStatement) => Promise<T>) {
    return withHandle(async (database) => {
      const statement = await database.prepareAsync(source);
      const result = await execute(statement).catch(async (error: unknown) => {
        // Finalizing a failed statement fails too. `runAsync` would report that error instead.
        await Promise.allSettled([statement.finalizeAsync()]);
        throw error;
      });
      await statement.finalizeAsync();
      return result;
    });
  }

  return {
    execute: (statements) => withHandle((database) => database.execAsync(statements)),
    async run(source, parameters) {
      await withStatement(source, (statement) => statement.executeAsync([...parameters]));
    },
    selectAll: <T>(source: string, parameters: readonly SqlValue[]) =>
      withStatement(source, async (statement) => {
        const result = await statement.executeAsync<T>([...parameters]);
        return result.getAllAsync();
      }),
    close: async () => handle?.closeAsync(),
  };
}

/** On a phone `deleteDatabaseAsync` rejects a missing file, and leaves a killed process's log. */
async function deleteDatabase(name: string): Promise<void> {
  const connection = await openConnection(name);
  await connection.execute('PRAGMA journal_mode = DELETE').finally(connection.close);
  await deleteDatabaseAsync(name);
}

export function createDatabaseDriver(): DatabaseDriver {
  // In a browser, concurrent first calls would each initialize the SQLite worker's file system.
  const mutex = new Mutex();
  return {
    openDatabase: (name) => mutex.runExclusive(() => openConnection(name)),
    deleteDatabase: (name) => mutex.runExclusive(() => deleteDatabase(name)),
  };
}
