import path from 'node:path';
import { parseArgs } from 'node:util';
import { execa } from 'execa';

const { values: options } = parseArgs({
  options: { 'development-entry': { type: 'boolean' }, release: { type: 'boolean' } },
});

const appDirectory = path.resolve(import.meta.dirname, '..');
const projectDirectory = path.join(appDirectory, options['development-entry'] ? 'dev' : '.');
const outputDirectory = path.join(projectDirectory, 'dist');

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
  },
});
