import { createMigratedDatabase } from '../dev/temporary-database';
import { dropGazetteerTemplate, installEmptyDatasets } from './gazetteer-template';

/** Migrates one template database per run. Each test server works on a copy of it. */
export default async function createTemplateDatabase() {
  const template = await createMigratedDatabase();
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  await installEmptyDatasets(template.url);
  return async () => {
    await Promise.all([template.drop(), dropGazetteerTemplate()]);
  };
}
