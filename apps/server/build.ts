import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import packageJson from './package.json';
import { resolvePackagePath } from './src/package-paths';

await rm(resolvePackagePath('dist'), { recursive: true, force: true });
await build({
  absWorkingDir: resolvePackagePath('.'),
  entryPoints: ['src/main.ts', 'src/admin.ts', 'src/**/*.process.ts'],
  outbase: 'src',
  outdir: 'dist',
  bundle: true,
  splitting: true,
  sourcemap: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // Workspace packages are TypeScript sources, so they are bundled. All others load from node_modules.
  external: Object.keys(packageJson.dependencies).filter(
    (name) => !name.startsWith('@storytelling/'),
  ),
});
