import { randomBytes } from 'node:crypto';
import { createDatabase, migrateDatabase } from '../src/database';
import { executeMaintenanceStatement, getSiblingDatabaseUrl } from './postgres';

/** Creates a database with a random name, as a copy of `templateName`. The default is empty. */
export async function createTemporaryDatabase(templateName = 'template0') {
  const name = `family_storytelling_test_${randomBytes(6).toString('hex')}`;
  await executeMaintenanceStatement(
    `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE ${templateName}`,
  );
  return {
    name,
    url: getSiblingDatabaseUrl(name),
    drop: () => executeMaintenanceStatement(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}

export async function createMigratedDatabase() {
  const temporaryDatabase = await createTemporaryDatabase();
  const database = createDatabase({
    url: temporaryDatabase.url,
    poolSize: 4,
    onError: console.error,
  });
  try {
    await migrateDatabase(database).finally(database.close);
  } catch (error) {
    await temporaryDatabase.drop();
    throw error;
  }
  return temporaryDatabase;
}
