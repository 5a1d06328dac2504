import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { StorageFullError, type DatabaseDriver, type SqlValue } from '../../src';

async function runWrite(write: () => unknown): Promise<void> {
  try {
    write();
  } catch (error) {
    const isFull = (error as { code?: string }).code === 'SQLITE_FULL';
    throw isFull ? new StorageFullError(String(error)) : error;
  }
}

export function createNodeDatabaseDriver(directory: string): DatabaseDriver {
  return {
    async openDatabase(name) {
      mkdirSync(directory, { recursive: true });
      const database = new Sqlite(join(directory, name));
      return {
        execute: (statements) => runWrite(() => database.exec(statements)),
        run: (statement, parameters) =>
          runWrite(() => database.prepare(statement).run(...parameters)),
        selectAll: async <T>(statement: string, parameters: readonly SqlValue[]) =>
          database.prepare(statement).all(...parameters) as T[],
        close: async () => void database.close(),
      };
    },
    async deleteDatabase(name) {
      for (const suffix of ['', '-wal', '-shm'])
        rmSync(join(directory, name + suffix), { force: true });
    },
  };
}
