import { buffer } from 'node:stream/consumers';
import { listStoredKeys } from '../test-media';
import type { TestServer } from '../test-server';

/** Resolves to every row of every schema, the job queue's included, as `table {json}`. */
export async function dumpRows({ database: { pool } }: TestServer): Promise<string[]> {
  const { rows: selects } = await pool.query(`
    SELECT format('SELECT %L || to_jsonb(stored)::text AS line FROM %I.%I AS stored', tablename || ' ', schemaname, tablename) AS sql
    FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')
  `);
  const { rows } = await pool.query(selects.map(({ sql }) => sql).join(' UNION ALL '));
  return rows.map(({ line }) => line).sort();
}

/** Resolves to the content of every object in the media store, by key. */
export async function dumpObjects({ services: { mediaStorage } }: TestServer) {
  const objects = new Map<string, Buffer>();
  for (const key of await listStoredKeys(mediaStorage, ''))
    objects.set(key, await buffer(await mediaStorage.getObject(key)));
  return objects;
}

export function filterLines(lines: string[], searchTexts: string[]): string[] {
  return lines.filter((line) => searchTexts.some((text) => line.includes(text)));
}
