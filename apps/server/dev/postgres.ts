import { userInfo } from 'node:os';
import pg from 'pg';
import { OperatorError } from '../src/config';

const DEVELOPMENT_DATABASE_NAME = 'family_storytelling_dev';
const CONNECTION_TIMEOUT_MS = 5_000;
const INVALID_CATALOG_NAME_SQLSTATE = '3D000';

/** DATABASE_URL, or the development database on localhost as PGUSER or the system user. */
export function getDatabaseUrl(): string {
  const userName = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return (
    process.env.DATABASE_URL || `postgres://${userName}@127.0.0.1:5432/${DEVELOPMENT_DATABASE_NAME}`
  );
}

/** Returns the URL of another database on the server of `getDatabaseUrl`. */
export function getSiblingDatabaseUrl(databaseName: string): string {
  const url = new URL(getDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  if (!URL.canParse(databaseUrl))
    throw new OperatorError('DATABASE_URL is not a valid URL. Percent-encode its password.');
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Cannot use PostgreSQL at ${client.host}:${client.port} as ${client.user} (${message || code}). Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/${DEVELOPMENT_DATABASE_NAME} with the password percent-encoded.`,
      { cause: error },
    );
  } finally {
    await client.end();
  }
}

/** Executes a statement such as CREATE DATABASE in the server's maintenance database. */
export function executeMaintenanceStatement(statement: string): Promise<void> {
  return executeStatement(getSiblingDatabaseUrl('postgres'), statement);
}

export async function createDatabaseIfMissing(): Promise<void> {
  try {
    await executeStatement(getDatabaseUrl(), 'SELECT');
  } catch (error) {
    const { cause } = error as Error;
    if (!(cause instanceof pg.DatabaseError && cause.code === INVALID_CATALOG_NAME_SQLSTATE))
      throw error;
    const databaseName = decodeURI(new URL(getDatabaseUrl()).pathname.slice(1));
    await executeMaintenanceStatement(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
    );
    console.log(`Created the database ${databaseName}. Loading the place names.`);
  }
}
