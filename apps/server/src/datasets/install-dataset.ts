import { pipeline } from 'node:stream/promises';
import pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

const COPY_CHUNK_LENGTH = 64 * 1024;

/** Read-only data in a schema of its own, built from bundled files. Backups can leave it out. */
export interface Dataset {
  schema: string;
  /** Increment it with any change to the tables or their content, to reload the dataset. */
  version: number;
  /** The `resolveProcessPath` name of the process that calls `installDataset`. */
  processName: string;
  tablesSql: string;
  indexesSql: string;
}

/** The values of a row, in the order of its table's columns. */
export type DatasetRow = readonly (string | number | null)[];
export type DatasetTables = Record<string, Iterable<DatasetRow>>;

export async function isDatasetInstalled(
  queryable: pg.Pool | pg.Client,
  { schema, version }: Dataset,
): Promise<boolean> {
  const { rows } = await queryable.query<{ version: string | null }>(
    `SELECT obj_description(oid, 'pg_namespace') AS version FROM pg_namespace WHERE nspname = $1`,
    [schema],
  );
  return rows[0]?.version === String(version);
}

function* encodeCsv(rows: Iterable<DatasetRow>): Generator<string> {
  let chunk = '';
  for (const row of rows) {
    const fields = row.map((value) =>
      typeof value === 'string' ? `"${value.replaceAll('"', '""')}"` : value,
    );
    chunk += `${fields.join(',')}\n`;
    if (chunk.length < COPY_CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
  }
  if (chunk) yield chunk;
}

/**
 * Installs `dataset` in one transaction, unless another instance did so first. It is built in a
 * staging schema, so that running instances keep reading the previous version meanwhile.
 */
export async function installDataset(
  databaseUrl: string | undefined,
  dataset: Dataset,
  readTables: () => Promise<DatasetTables>,
): Promise<void> {
  const { schema, version } = dataset;
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    await client.query(`BEGIN; SELECT pg_advisory_xact_lock(hashtextextended('${schema}', 0))`);
    if (await isDatasetInstalled(client, dataset)) return;
    await client.query(`
      CREATE SCHEMA ${schema}_staging;
      SET LOCAL search_path = ${schema}_staging;
      ${dataset.tablesSql}
    `);
    for (const [table, rows] of Object.entries(await readTables())) {
      const copy = copyFrom(`COPY ${table} FROM STDIN (FORMAT csv, FREEZE)`);
      await pipeline(encodeCsv(rows), client.query(copy));
      await client.query(`ANALYZE ${table}`);
    }
    await client.query(`
      ${dataset.indexesSql};
      DROP SCHEMA IF EXISTS ${schema} CASCADE;
      ALTER SCHEMA ${schema}_staging RENAME TO ${schema};
      COMMENT ON SCHEMA ${schema} IS '${version}';
      COMMIT
    `);
  } finally {
    await client.end();
  }
}
