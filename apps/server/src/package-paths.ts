import { createRequire } from 'node:module';
import path from 'node:path';

const packageDirectory = path.dirname(
  createRequire(import.meta.url).resolve('@storytelling/server/package.json'),
);

/** Resolves a path under apps/server, from the sources and from the built bundle alike. */
export function resolvePackagePath(relativePath: string): string {
  return path.join(packageDirectory, relativePath);
}

/**
 * Returns what `fork` needs to start `src/<name>.process.ts`. The build makes each such file an
 * entry point of its own.
 */
export function resolveProcessEntry(name: string): { modulePath: string; execArgv: string[] } {
  return import.meta.url.endsWith('.ts')
    ? { modulePath: resolvePackagePath(`src/${name}.process.ts`), execArgv: ['--import', 'tsx'] }
    : { modulePath: resolvePackagePath(`dist/${name}.process.js`), execArgv: [] };
}
