import pg from 'pg';
import { executeMaintenanceStatement, getSiblingDatabaseUrl } from '../dev/postgres';
import { installDataset, runDatasetProcess } from '../src/datasets';
import { basemapDataset } from '../src/features/map/dataset';
import { gazetteerDataset } from '../src/features/places/gazetteer/dataset';

const DATASETS = [gazetteerDataset, basemapDataset];

const getTemplateName = () => `${process.env.TEST_TEMPLATE_DATABASE}_gazetteer`;

/** Installs the datasets without rows, so that a server on a copy of the database starts at once. */
export async function installEmptyDatasets(databaseUrl: string) {
  for (const dataset of DATASETS) await installDataset(databaseUrl, dataset, async () => ({}));
}

/**
 * Resolves to the `templateName` of a database with the real gazetteer and basemap. The first
 * caller in a run loads them, and callers in other workers wait for it.
 */
export async function getGazetteerTemplate() {
  const name = getTemplateName();
  const client = new pg.Client(getSiblingDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query('SELECT pg_advisory_lock(hashtextextended($1, 0))', [name]);
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(`CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`);
      await Promise.all(
        DATASETS.map((dataset) => runDatasetProcess(getSiblingDatabaseUrl(name), dataset)),
      );
    }
  } finally {
    await client.end();
  }
  return name;
}

export function dropGazetteerTemplate() {
  return executeMaintenanceStatement(`DROP DATABASE IF EXISTS ${getTemplateName()} WITH (FORCE)`);
}
