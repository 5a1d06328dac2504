import { execa } from 'execa';
import which from 'which';
import { createTemporaryDatabase } from '../apps/server/dev/temporary-database';
import { OperatorError } from '../apps/server/src/config';
import { runEntryPoint } from '../apps/server/src/run-entry-point';
import { findChromium } from './chromium';
import { ROOT_DIRECTORY } from './expo';

const REQUIRED_COMMANDS = ['ffmpeg', 'pg_dump', 'pg_restore'];

const BUILD_COMMANDS = [
  'npm run build --workspace @storytelling/server',
  'npm run build --workspace @storytelling/mobile',
  'npm run build --workspace @storytelling/mobile -- --development-entry',
];
const SUITE_COMMANDS = [
  'vitest run',
  'npm test --workspace @storytelling/mobile',
  'playwright test',
];

async function listMissingPrerequisites(): Promise<string[]> {
  const problems = REQUIRED_COMMANDS.filter((name) => !which.sync(name, { nothrow: true })).map(
    (name) => `${name} is not on PATH.`,
  );
  if (!findChromium())
    problems.push('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
  await createTemporaryDatabase().then(
    ({ drop }) => drop(),
    (error: Error) => problems.push(error.message),
  );
  return problems;
}

/** Runs every command, and then rejects if any of them failed. */
async function runCommands(commands: string[]): Promise<void> {
  const failedCommands = [];
  for (const command of commands) {
    console.log(`\n> ${command}`);
    const { failed, durationMs } = await execa({
      cwd: ROOT_DIRECTORY,
      preferLocal: true,
      stdio: 'inherit',
      reject: false,
    })`${command.split(' ')}`;
    console.log(
      `${command}: ${failed ? 'failed' : 'succeeded'} in ${Math.round(durationMs / 1000)} s`,
    );
    if (failed) failedCommands.push(command);
  }
  if (failedCommands.length > 0) throw new OperatorError(`Failed: ${failedCommands.join(', ')}`);
}

await runEntryPoint(async () => {
  const problems = await listMissingPrerequisites();
  if (problems.length > 0)
    throw new OperatorError(['Missing prerequisites:', ...problems].join('\n  '));
  await runCommands(BUILD_COMMANDS);
  await runCommands(SUITE_COMMANDS);
});
