import { defineStatement, type Connection } from './connection';
import type { Database } from './database';

const BACKUP_LOCK_ID = 1;

const lockStatement = defineStatement(`SELECT pg_advisory_xact_lock_shared(0, ${BACKUP_LOCK_ID})`);
const selectLockStatement = defineStatement<object>(`
  SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = database
  WHERE locktype = 'advisory' AND datname = current_database()
    AND classid = 0 AND objid = ${BACKUP_LOCK_ID} AND objsubid = 2
`);
const isolationStatement = defineStatement(
  'SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY',
);
const exportSnapshotStatement = defineStatement<{ id: string }>(
  'SELECT pg_export_snapshot() AS id',
);

/**
 * Runs `body` on one snapshot, while `isBackupRunning` is true. The lock precedes the snapshot, so
 * a job that finds no lock deletes only the files of rows that the snapshot does not hold.
 */
export function runWithBackupSnapshot<T>(
  database: Database,
  body: (transaction: Connection, snapshotId: string) => Promise<T>,
): Promise<T> {
  return database.runAsSystem(async ({ execute }) => {
    await execute(lockStatement, []);
    return database.runAsSystem(async (transaction) => {
      await transaction.execute(isolationStatement, []);
      return body(transaction, (await transaction.executeOne(exportSnapshotStatement, [])).id);
    });
  });
}

export async function isBackupRunning({ execute }: Connection): Promise<boolean> {
  return (await execute(selectLockStatement, [])).length > 0;
}
