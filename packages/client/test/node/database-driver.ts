import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { DatabaseDriver, SqlValue } from '../../src';

export function createNodeDatabaseDriver(directory: string): DatabaseDriver {
  return {
    async openDatabase(name) {
      mkdirSync(directory, { recursive: true });
      const database = new Sqlite(join(directory, name));
      return {
        execute: async (statements) => void database.exec(statements),
        run: async (statement, parameters) => void database.prepare(statement).run(...parameters),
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
