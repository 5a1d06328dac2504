import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

const { resolve: resolveModule } = createRequire(import.meta.url);

/** Resolves a data file relative to the main module of `packageName`. */
export function resolveDataFile(packageName: string, relativePath: string): string {
  return path.join(path.dirname(resolveModule(packageName)), relativePath);
}

/** Reads a JSON module without leaving it in the module cache. */
export async function readPackageJson<Content>(specifier: string): Promise<Content> {
  return JSON.parse(await readFile(resolveModule(specifier), 'utf8')) as Content;
}
