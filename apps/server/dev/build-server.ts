import { execaNode } from 'execa';
import { resolvePackagePath } from '../src/package-paths';

/** A server that runs from its sources still starts its child processes from the build. */
export async function buildServer(): Promise<void> {
  await execaNode('build.ts', { cwd: resolvePackagePath('.'), nodeOptions: ['--import', 'tsx'] });
}
