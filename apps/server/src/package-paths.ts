import { createRequire } from 'node:module';
import path from 'node:path';

const packageDirectory = path.dirname(
  createRequire(import.meta.url).resolve('@storytelling/server/package.json'),
);

/** Resolves a path under apps/server, from the sources and from the built bundle alike. */
export function resolvePackagePath(relativePath: string): string {
  return path.join(packageDirectory, relativePath);
}

/** Returns the path of the entry point that the build makes from `src/<name>.process.ts`. */
export function resolveProcessPath(name: string): string {
  return resolvePackagePath(`dist/${name}.process.js`);
}
