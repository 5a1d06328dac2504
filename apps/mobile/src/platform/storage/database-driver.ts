import type { DatabaseDriver, SqlConnection, SqlValue } from '@storytelling/client';
import { Mutex } from 'async-mutex';
import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';
import { detectStorageFull } from './storage-full';

function createConnection(database: SQLiteDatabase): SqlConnection {
  function withStatement<T>(source: string, execute: (statement: SQLiteStatement) => Promise<T>) {
    return detectStorageFull(async () => {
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
    execute: (statements) => detectStorageFull(() => database.execAsync(statements)),
    async run(source, parameters) {
      await withStatement(source, (statement) => statement.executeAsync([...parameters]));
    },
    selectAll: <T>(source: string, parameters: readonly SqlValue[]) =>
      withStatement(source, async (statement) => {
        const result = await statement.executeAsync<T>([...parameters]);
        return result.getAllAsync();
      }),
    close: () => database.closeAsync(),
  };
}

export function createDatabaseDriver(): DatabaseDriver {
  // In a browser, concurrent first calls would each initialize the SQLite worker's file system.
  const mutex = new Mutex();
  return {
    openDatabase: (name) =>
      mutex.runExclusive(async () => {
        // Without `useNewConnection`, Android shares a handle that any of its holders can release.
        const open = () => openDatabaseAsync(name, { useNewConnection: true });
        return createConnection(await detectStorageFull(open));
      }),
    deleteDatabase: (name) => mutex.runExclusive(() => deleteDatabaseAsync(name)),
  };
}
