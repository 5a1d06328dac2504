import { createHash } from 'node:crypto';
import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type pg from 'pg';
import type { DB } from './schema.generated';

/** A prepared statement whose rows have type `R`. Hot paths use these to skip query planning. */
export interface Statement<R> {
  name: string;
  text: string;
  rowType?: R;
}

export function defineStatement<R = never>(text: string): Statement<R> {
  return { name: createHash('sha256').update(text).digest('base64url'), text };
}

export interface Connection {
  /** Tables and columns are in camelCase. */
  db: Kysely<DB>;
  /** In a transaction, concurrent calls run in the order of the calls and share a round trip. */
  execute: <R>(statement: Statement<R>, values: unknown[]) => Promise<R[]>;
  /** For a statement that always returns a row. */
  executeOne: <R>(statement: Statement<R>, values: unknown[]) => Promise<R>;
}

export function createConnection(
  sendQuery: (query: pg.QueryConfig) => Promise<pg.QueryResult>,
  pool: PostgresPool,
): Connection {
  const execute = async <R>({ name, text }: Statement<R>, values: unknown[]) =>
    (await sendQuery({ name, text, values })).rows as R[];
  return {
    db: new Kysely<DB>({
      dialect: new PostgresDialect({ pool }),
      plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    }),
    execute,
    async executeOne(statement, values) {
      const [row] = await execute(statement, values);
      if (row === undefined) throw new Error(`Statement returned no row: ${statement.text}`);
      return row;
    },
  };
}
