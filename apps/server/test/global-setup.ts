import { buildServer } from '../dev/build-server';
import { createMigratedDatabase } from '../dev/temporary-database';
import { dropGazetteerTemplate, installEmptyDatasets } from './gazetteer-template';

/**
 * Builds the server, migrates a template database, and resolves to the function that drops it. Each
 * test server works on a copy. A later call, or one in a child process, does nothing.
 */
export default async function prepareTestRun() {
  if (process.env.TEST_TEMPLATE_DATABASE) return () => Promise.resolve();
  await buildServer();
  const template = await createMigratedDatabase();
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  await installEmptyDatasets(template.url);
  return async () => {
    await Promise.all([template.drop(), dropGazetteerTemplate()]);
    delete process.env.TEST_TEMPLATE_DATABASE;
  };
}
