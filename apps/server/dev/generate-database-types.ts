import { Cli } from 'kysely-codegen';
import { resolvePackagePath } from '../src/package-paths';
import { createMigratedDatabase } from './temporary-database';

const { url, drop } = await createMigratedDatabase();
await new Cli()
  .generate({
    url,
    dialect: 'postgres',
    camelCase: true,
    includePattern: 'public.*',
    // These match the type parsers of createDatabase.
    typeMapping: { date: 'string', timestamptz: 'string', int8: 'number' },
    dateParser: 'string',
    outFile: resolvePackagePath('src/database/schema.generated.ts'),
  })
  .finally(drop);
