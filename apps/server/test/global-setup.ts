import { createMigratedDatabase } from '../dev/temporary-database';

/** Migrates one template database per run. Each test server works on a copy of it. */
export default async function createTemplateDatabase() {
  const template = await createMigratedDatabase();
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
