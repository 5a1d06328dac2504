import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { resolveProcessPath } from '../package-paths';
import type { ServerServices } from '../services';
import { isDatasetInstalled, type Dataset } from './install-dataset';

/** Makes the process collect garbage early. Without a limit it grows to about 600 MiB. */
const MAX_HEAP_MIB = 384;

/** Installs each missing or outdated dataset in a child process, whose memory is then released. */
export async function loadDatasets(
  { config, database, logger }: ServerServices,
  datasets: readonly Dataset[],
): Promise<void> {
  for (const dataset of datasets) {
    if (await isDatasetInstalled(database.pool, dataset)) continue;
    logger.info({ schema: dataset.schema }, 'Loading dataset');
    await runDatasetProcess(config.DATABASE_URL, dataset);
  }
}

export async function runDatasetProcess(databaseUrl: string, dataset: Dataset): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [`--max-old-space-size=${MAX_HEAP_MIB}`, resolveProcessPath(dataset.processName)],
    {
      env: { ...process.env, DATABASE_URL: databaseUrl },
    },
  );
}
