import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { execa } from 'execa';
import { compressFiles } from './compress-files.mjs';
import { writeServiceWorker } from './write-service-worker.mjs';

const { values: options } = parseArgs({
  options: { 'development-entry': { type: 'boolean' }, release: { type: 'boolean' } },
});

const appDirectory = path.resolve(import.meta.dirname, '..');
const projectDirectory = path.join(appDirectory, options['development-entry'] ? 'dev' : '.');
const outputDirectory = path.join(projectDirectory, 'dist');

async function exportApp(): Promise<void> {
  await execa('expo', ['export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: projectDirectory,
    preferLocal: true,
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      // The exported web app talks to the origin that serves it.
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_SERVER_URL: undefined,
      NODE_ENV: 'production',
    },
  });
}

// Expo takes public files and the page template only from inside a project, and there are two.
async function addPublicFiles(): Promise<void> {
  await cp(path.join(appDirectory, 'public'), outputDirectory, { recursive: true });
  const pagePath = path.join(outputDirectory, 'index.html');
  const page = await readFile(pagePath, 'utf8');
  const head = await readFile(path.join(import.meta.dirname, 'page-head.html'), 'utf8');
  await writeFile(pagePath, page.replace('</head>', `${head}</head>`));
}

await exportApp();
await addPublicFiles();
await writeServiceWorker(outputDirectory);
await compressFiles(outputDirectory, options.release ? 'smallest' : 'fastest');
