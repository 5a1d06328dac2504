import { createMigratedDatabase } from '../dev/temporary-database';
import { dropGazetteerTemplate, installEmptyDatasets } from './gazetteer-template';

/**
 * Migrates one template database per run, and resolves to the function that drops it. Each test
 * server works on a copy. A later call, or one in a child process, uses the same template.
 */
export default async function createTemplateDatabase() {
  if (process.env.TEST_TEMPLATE_DATABASE) return () => Promise.resolve();
  const template = await createMigratedDatabase();
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  await installEmptyDatasets(template.url);
  return async () => {
    await Promise.all([template.drop(), dropGazetteerTemplate()]);
    delete process.env.TEST_TEMPLATE_DATABASE;
  };
}
