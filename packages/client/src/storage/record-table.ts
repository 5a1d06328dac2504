import { createEmitter } from '../tasks';
import type { Database, Transaction } from './database';

export interface RecordWrite<T> {
  key: string;
  previous?: T;
  next?: T;
}

/** A table of JSON values by key, mirrored in memory. */
export interface RecordTable<T> {
  /** Includes the writes of the running transaction. A rollback reverts them. */
  records: ReadonlyMap<string, T>;
  put: (transaction: Transaction, key: string, value: T) => void;
  delete: (transaction: Transaction, key: string) => void;
  /** Calls `listener` after each commit that wrote to the table. */
  subscribe: (listener: () => void) => () => void;
  /** Calls `listener` at each change of `records`, those of a rollback included. */
  subscribeToWrites: (listener: (write: RecordWrite<T>) => void) => () => void;
}

async function readRecords<T>(database: Database, name: string): Promise<Map<string, T>> {
  if (database.isKnownEmpty()) return new Map();
  const [result] = await database.transact(({ selectAll }) =>
    selectAll<{ pairs: string | null }>(
      `SELECT group_concat('[' || json_quote(key) || ',' || value || ']') AS pairs FROM ${name}`,
      [],
    ),
  );
  return new Map(JSON.parse(`[${result?.pairs ?? ''}]`) as [string, T][]);
}

export async function loadRecordTable<T>(
  database: Database,
  name: string,
): Promise<RecordTable<T>> {
  const records = await readRecords<T>(database, name);
  const commits = createEmitter<undefined>();
  const writes = createEmitter<RecordWrite<T>>();
  /** The committed value of each key that the running transaction wrote. */
  const undoLog = new Map<string, T | undefined>();

  function setRecord(key: string, value: T | undefined): void {
    const previous = records.get(key);
    if (value === undefined) records.delete(key);
    else records.set(key, value);
    writes.emit({ key, previous, next: value });
  }

  async function flushWrites({ run }: Transaction): Promise<void> {
    const keys = [...undoLog.keys()];
    const deletedKeys = keys.filter((key) => !records.has(key));
    const pairs = keys
      .filter((key) => records.has(key))
      .map((key) => [key, JSON.stringify(records.get(key))]);
    if (deletedKeys.length > 0) {
      await run(`DELETE FROM ${name} WHERE key IN (SELECT value FROM json_each(?))`, [
        JSON.stringify(deletedKeys),
      ]);
    }
    if (pairs.length > 0) {
      await run(`INSERT OR REPLACE INTO ${name} SELECT key, value FROM json_each(?)`, [
        JSON.stringify(Object.fromEntries(pairs)),
      ]);
    }
  }

  function writeRecord(transaction: Transaction, key: string, value?: T): void {
    if (records.get(key) === value) return;
    if (undoLog.size === 0) {
      transaction.beforeCommit(() => flushWrites(transaction));
      transaction.afterCommit(() => {
        undoLog.clear();
        // Listeners run last, when all state in memory reflects the commit.
        transaction.afterCommit(() => commits.emit(undefined));
      });
      transaction.afterRollback(() => {
        undoLog.forEach((committedValue, writtenKey) => setRecord(writtenKey, committedValue));
        undoLog.clear();
      });
    }
    if (!undoLog.has(key)) undoLog.set(key, records.get(key));
    setRecord(key, value);
  }

  return {
    records,
    put: writeRecord,
    delete: writeRecord,
    subscribe: commits.subscribe,
    subscribeToWrites: writes.subscribe,
  };
}
