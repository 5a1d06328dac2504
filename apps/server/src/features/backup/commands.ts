import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { toTimestamp } from '@storytelling/domain';
import { createDiskStorage } from '../../adapters/media-storage';
import { OperatorError } from '../../config';
import {
  createApplicationRole,
  defineStatement,
  runWithBackupSnapshot,
  type Connection,
} from '../../database';
import type { AdminCommand } from '../../feature';
import { runPostgresTool } from './postgres-tools';
import { restoreObjects } from './restore-objects';
import { listExpectedObjects, transferObjects } from './stored-objects';

const DUMP_FILE_NAME = 'database.dump';
/** Written last, so it marks a backup as complete. */
const MANIFEST_FILE_NAME = 'backup.json';
const FORMAT_VERSION = 1;
const DUMP_EXCLUSIONS = [
  // The server reloads these at start.
  '--exclude-schema=gazetteer*',
  '--exclude-schema=basemap*',
  // Their files are temporary and are not copied.
  '--exclude-table-data=story_export',
  '--exclude-table-data=archive_import',
  // A restored database never runs under the old epoch, even if the restore is interrupted.
  '--exclude-table-data=database_epoch',
];

const selectTablesStatement = defineStatement<object>(
  `SELECT FROM pg_tables WHERE schemaname IN ('public', 'graphile_worker')`,
);

function parseDirectoryArgument([directory, ...otherArguments]: string[]): string {
  if (!directory || otherArguments.length > 0)
    throw new OperatorError('Expected one argument: the backup directory.');
  return path.resolve(directory);
}

/** Returns `summary` with the file count, or throws it with the list of bad files. */
function reportTransfer(
  summary: string,
  { intactCount, lostObjects }: Awaited<ReturnType<typeof transferObjects>>,
): string {
  const problems = lostObjects.map(({ problem, key }) => `${problem} ${key}`);
  const report = `${summary} Intact files: ${intactCount}. Missing or damaged: ${problems.length}.`;
  if (problems.length > 0) throw new OperatorError([report, ...problems.sort()].join('\n'));
  return report;
}

async function rotateEpoch({ db }: Connection): Promise<void> {
  const epoch = randomUUID();
  await db
    .insertInto('databaseEpoch')
    .values({ epoch })
    .onConflict((conflict) => conflict.column('isSingleton').doUpdateSet({ epoch }))
    .execute();
}

const createBackupCommand: AdminCommand = {
  name: 'create-backup',
  usage: 'DIRECTORY - Copy the database and its files at one moment, while the server runs.',
  async run({ config, clock, database, mediaStorage }, commandArguments) {
    const directory = parseDirectoryArgument(commandArguments);
    await mkdir(directory, { recursive: true, mode: 0o700 });
    if ((await readdir(directory)).length > 0)
      throw new OperatorError(`${directory} is not empty.`);
    const backupStorage = createDiskStorage(directory);
    const manifest = { formatVersion: FORMAT_VERSION, createdAt: toTimestamp(clock.now()) };
    const transfer = await runWithBackupSnapshot(database, async (transaction, snapshotId) => {
      const dumpArguments = [
        '--format=custom',
        `--snapshot=${snapshotId}`,
        `--file=${path.join(directory, DUMP_FILE_NAME)}`,
      ];
      await runPostgresTool('pg_dump', config.DATABASE_URL, [...dumpArguments, ...DUMP_EXCLUSIONS]);
      return transferObjects(listExpectedObjects(transaction), mediaStorage, backupStorage);
    });
    await backupStorage.putObject(MANIFEST_FILE_NAME, Buffer.from(JSON.stringify(manifest)));
    return reportTransfer(`Wrote the backup to ${directory}.`, transfer);
  },
};

const restoreBackupCommand: AdminCommand = {
  name: 'restore-backup',
  usage: 'DIRECTORY - Restore a backup into an empty database, while no server runs.',
  async run(services, commandArguments) {
    const { config, database } = services;
    const directory = parseDirectoryArgument(commandArguments);
    if (!existsSync(path.join(directory, MANIFEST_FILE_NAME))) {
      throw new OperatorError(
        `${directory} is not a complete backup: ${MANIFEST_FILE_NAME} is missing.`,
      );
    }
    if ((await database.execute(selectTablesStatement, [])).length > 0) {
      throw new OperatorError(
        'The database at DATABASE_URL is not empty. Restore into a new database.',
      );
    }
    await createApplicationRole(database);
    await runPostgresTool('pg_restore', config.DATABASE_URL, [
      '--no-owner',
      '--single-transaction',
      path.join(directory, DUMP_FILE_NAME),
    ]);
    // A dump holds no planner statistics.
    await database.pool.query('ANALYZE');
    const transfer = await restoreObjects(services, createDiskStorage(directory));
    await rotateEpoch(database);
    return reportTransfer(`Restored ${directory}.`, transfer);
  },
};

const verifyMediaCommand: AdminCommand = {
  name: 'verify-media',
  usage: '- Check that every stored file exists, and that each upload has its checksum.',
  async run({ database, mediaStorage }) {
    const transfer = await runWithBackupSnapshot(database, (transaction) =>
      transferObjects(listExpectedObjects(transaction), mediaStorage),
    );
    return reportTransfer('Checked the media store.', transfer);
  },
};

const rotateEpochCommand: AdminCommand = {
  name: 'rotate-epoch',
  usage: '- After a point-in-time recovery, make every device sync from the start.',
  async run({ database }) {
    await rotateEpoch(database);
    return 'Devices will sync from the start, and offer to save what the database lacks.';
  },
};

export const backupCommands = [
  createBackupCommand,
  restoreBackupCommand,
  verifyMediaCommand,
  rotateEpochCommand,
];
