import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

const FIXTURE_DIRECTORY = join(import.meta.dirname, '../../../test-fixtures');

export function listMediaFixtures() {
  const { files } = JSON.parse(readFileSync(join(FIXTURE_DIRECTORY, 'manifest.json'), 'utf8'));
  return files.map(({ file, expected }) => ({
    fileName: basename(file),
    bytes: new Uint8Array(readFileSync(join(FIXTURE_DIRECTORY, file))),
    expected,
  }));
}
