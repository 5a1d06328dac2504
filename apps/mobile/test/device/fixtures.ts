import { readFileSync } from 'node:fs';
import path from 'node:path';

const FIXTURE_DIRECTORY = path.dirname(require.resolve('../../../../test-fixtures/manifest.json'));

export function readFixture(relativePath: string) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, relativePath));
}
