import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const DIRECTORY_PREFIX = 'storytelling-job-';

/** Runs `body` with a private empty directory, and then removes it. */
export async function withTemporaryDirectory<T>(body: (directory: string) => Promise<T>) {
  const directory = await mkdtemp(path.join(tmpdir(), DIRECTORY_PREFIX));
  try {
    return await body(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
