import { execa } from 'execa';
import { resolvePackagePath } from '../src/package-paths';
import { installEmptyDatasets } from './gazetteer-template';
import { createTestEnvironment } from './test-environment';
import { startTestServer } from './test-server';

/** Restores a backup with the built admin command, and starts a server on the result. */
export async function startRestoredServer(backupDirectory: string, services = {}) {
  const { settings, dispose } = await createTestEnvironment('template0');
  const { DATABASE_URL, MEDIA_DIRECTORY } = settings;
  await execa(
    process.execPath,
    [resolvePackagePath('dist/admin.js'), 'restore-backup', backupDirectory],
    { env: settings },
  );
  await installEmptyDatasets(DATABASE_URL);
  const server = await startTestServer({ settings: { DATABASE_URL, MEDIA_DIRECTORY }, services });
  return { ...server, stop: () => server.stop().finally(dispose) };
}
