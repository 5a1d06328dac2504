import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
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

/** Removes the directories that a killed process of this user left before `beforeMs`. */
export async function purgeTemporaryDirectories(beforeMs: number): Promise<void> {
  for (const name of await readdir(tmpdir())) {
    if (!name.startsWith(DIRECTORY_PREFIX)) continue;
    const directory = path.join(tmpdir(), name);
    const stats = await stat(directory).catch(() => null);
    if (stats && stats.uid === (process.getuid?.() ?? 0) && stats.mtimeMs < beforeMs) {
      await rm(directory, { recursive: true, force: true });
    }
  }
}
