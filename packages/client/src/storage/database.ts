import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { StorageFullError } from '../errors';
import type { DatabaseDriver, SqlConnection } from '../services';
import { createEmitter } from '../tasks';
import type { ReadonlyStore } from '../types';

const PRAGMAS = [
  // Large pages make loading a story a short sequential read.
  'PRAGMA page_size = 16384',
  'PRAGMA journal_mode = WAL',
  // Every commit syncs the log. On iOS a plain fsync leaves the data in the drive's cache.
  'PRAGMA synchronous = FULL',
  'PRAGMA fullfsync = ON',
].join(';');

export interface Transaction extends Pick<SqlConnection, 'run' | 'selectAll'> {
  beforeCommit: (callback: () => Promise<void>) => void;
  afterCommit: (callback: () => void) => void;
  afterRollback: (callback: () => void) => void;
}

export interface Database {
  /** True from a write that failed for lack of space until one succeeds. */
  isFull: ReadonlyStore<boolean>;
  /** True for a new database before its first transaction, while it may still be opening. */
  isKnownEmpty: () => boolean;
  /** Runs `work` exclusively and atomically. The SQL transaction begins at its first write. */
  transact: <T>(work: (transaction: Transaction) => T | Promise<T>) => Promise<T>;
  /** Calls `listener` after each commit or rollback, before the next transaction starts. */
  subscribeToTransactionEnd: (listener: () => void) => () => void;
  /** Waits for the transactions that were requested earlier. */
  close: () => Promise<void>;
}

async function migrateSchema(connection: SqlConnection, migrations: readonly string[]) {
  const [row] = await connection.selectAll<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new RangeError(`user_version ${version} exceeds the supported ${migrations.length}`);
  }
  if (version === migrations.length) return;
  const statements = migrations.slice(version).join(';');
  await connection.execute(
    `BEGIN; ${statements}; PRAGMA user_version = ${migrations.length}; COMMIT`,
  );
}

async function openConnection(driver: DatabaseDriver, name: string, migrations: readonly string[]) {
  const connection = await driver.openDatabase(name);
  try {
    await connection.execute(PRAGMAS);
    await migrateSchema(connection, migrations);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return connection;
}

export async function openDatabase(
  driver: DatabaseDriver,
  name: string,
  migrations: readonly string[],
): Promise<Database> {
  const mutex = new Mutex();
  const isFull = createStore<boolean>(() => false);
  const transactionEnds = createEmitter<undefined>();
  let isClosed = false;
  let isKnownEmpty = (await driver.isStorageEmpty?.()) ?? false;
  let openedConnection: SqlConnection | undefined;

  const getConnection = async () =>
    (openedConnection ??= await openConnection(driver, name, migrations));

  // After a failure in the background, each transaction tries to open again and reports its error.
  if (isKnownEmpty) mutex.runExclusive(getConnection).catch(() => undefined);
  else await getConnection();

  async function runTransaction<T>(work: (transaction: Transaction) => T | Promise<T>) {
    if (isClosed) throw new Error(`Database ${name} is closed`);
    const connection = await getConnection();
    isKnownEmpty = false;
    const flushCallbacks: (() => Promise<void>)[] = [];
    const commitCallbacks: (() => void)[] = [];
    const rollbackCallbacks: (() => void)[] = [];
    let hasBegun = false;
    let result: T;
    try {
      result = await work({
        selectAll: (statement, parameters) => connection.selectAll(statement, parameters),
        async run(statement, parameters) {
          if (!hasBegun) await connection.execute('BEGIN');
          hasBegun = true;
          await connection.run(statement, parameters);
        },
        beforeCommit: (callback) => flushCallbacks.push(callback),
        afterCommit: (callback) => commitCallbacks.push(callback),
        afterRollback: (callback) => rollbackCallbacks.push(callback),
      });
      for (const flush of flushCallbacks) await flush();
      if (hasBegun) await connection.execute('COMMIT');
    } catch (error) {
      for (const callback of rollbackCallbacks) callback();
      // ROLLBACK fails when SQLite has rolled back by itself, as it can after SQLITE_FULL.
      if (hasBegun) await connection.execute('ROLLBACK').catch(() => undefined);
      if (error instanceof StorageFullError) isFull.setState(true);
      throw error;
    }
    for (const callback of commitCallbacks) callback();
    if (hasBegun) isFull.setState(false);
    return result;
  }

  return {
    isFull,
    isKnownEmpty: () => isKnownEmpty,
    subscribeToTransactionEnd: transactionEnds.subscribe,
    transact: (work) =>
      mutex.runExclusive(() => runTransaction(work).finally(() => transactionEnds.emit(undefined))),
    close: () =>
      mutex.runExclusive(async () => {
        if (isClosed) return;
        isClosed = true;
        await openedConnection?.close();
      }),
  };
}
