import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Logger, runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import { resolvePackagePath } from '../package-paths';
import type { Database } from './database';

const MIGRATION_DIRECTORY = resolvePackagePath('src/database/migrations');

async function getMigrations(): Promise<Record<string, Migration>> {
  const fileNames = (await readdir(MIGRATION_DIRECTORY)).filter((fileName) =>
    fileName.endsWith('.sql'),
  );
  return Object.fromEntries(
    fileNames.map((fileName): [string, Migration] => [
      path.basename(fileName, '.sql'),
      {
        async up(db) {
          await sql
            .raw(await readFile(path.join(MIGRATION_DIRECTORY, fileName), 'utf8'))
            .execute(db);
        },
      },
    ]),
  );
}

async function executeScript({ pool }: Database, fileName: string): Promise<void> {
  await pool.query(await readFile(resolvePackagePath(`src/database/${fileName}`), 'utf8'));
}

/** A role belongs to the cluster, so neither a migration nor a dump can be relied on to create it. */
export function createApplicationRole(database: Database): Promise<void> {
  return executeScript(database, 'application-role.sql');
}

/** Applies the pending migrations. An advisory lock serializes instances that start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  await database.runAsSystem(async ({ db }) => {
    await sql`SELECT pg_advisory_xact_lock(hashtextextended('migrateDatabase', 0))`.execute(db);
    await createApplicationRole(database);
    await runMigrations({ pgPool: database.pool, logger: new Logger(() => () => undefined) });
    const { error } = await new Migrator({
      db: database.db,
      provider: { getMigrations },
    }).migrateToLatest();
    if (error) throw new Error('Database migration failed', { cause: error });
    await executeScript(database, 'function-grants.sql');
  });
}
