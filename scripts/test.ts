import { execa } from 'execa';
import which from 'which';
import { createTemporaryDatabase } from '../apps/server/dev/temporary-database';
import { OperatorError } from '../apps/server/src/config';
import { runEntryPoint, waitForShutdownSignal } from '../apps/server/src/run-entry-point';
import { getGazetteerTemplate } from '../apps/server/test/gazetteer-template';
import prepareTestRun from '../apps/server/test/global-setup';
import { findChromium } from './chromium';
import { ROOT_DIRECTORY } from './expo';

const REQUIRED_COMMANDS = ['ffmpeg', 'pg_dump', 'pg_restore'];

const BUILD_COMMANDS = [
  'npm run build --workspace @storytelling/mobile',
  'npm run build --workspace @storytelling/mobile -- --development-entry',
];
const BUILD_INDEPENDENT_COMMANDS = [
  'npm test --workspace @storytelling/mobile -- --maxWorkers=2',
  'vitest run',
];
const BROWSER_COMMANDS = ['playwright test'];

/** Babel's short-lived objects outlive the young generation at its default size. */
const NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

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

/** Runs `commands` in order, and resolves to those that failed. `isQuiet` prints only their output. */
async function runCommands(
  commands: string[],
  { cancelSignal, isQuiet }: { cancelSignal: AbortSignal; isQuiet?: boolean },
): Promise<string[]> {
  const failedCommands = [];
  for (const command of commands) {
    if (cancelSignal.aborted) break;
    if (!isQuiet) console.log(`\n> ${command}`);
    const { all, failed, durationMs } = await execa({
      cwd: ROOT_DIRECTORY,
      env: { NODE_OPTIONS },
      preferLocal: true,
      stdio: isQuiet ? 'pipe' : 'inherit',
      all: true,
      reject: false,
      cancelSignal,
    })`${command.split(' ')}`;
    if (failed && all) console.log(all);
    console.log(
      `${command}: ${failed ? 'failed' : 'succeeded'} in ${Math.round(durationMs / 1000)} s`,
    );
    if (failed) failedCommands.push(command);
  }
  return failedCommands;
}

/** Resolves to the commands that failed. What needs no build runs during the builds. */
async function runSuites(cancelSignal: AbortSignal): Promise<string[]> {
  const [failedBuilds, failedSuites] = await Promise.all([
    runCommands(BUILD_COMMANDS, { cancelSignal, isQuiet: true }),
    runCommands(BUILD_INDEPENDENT_COMMANDS, { cancelSignal }),
    getGazetteerTemplate(),
  ]);
  if (failedBuilds.length === 0)
    failedSuites.push(...(await runCommands(BROWSER_COMMANDS, { cancelSignal })));
  cancelSignal.throwIfAborted();
  return [...failedBuilds, ...failedSuites];
}

await runEntryPoint(async () => {
  const problems = await listMissingPrerequisites();
  if (problems.length > 0)
    throw new OperatorError(['Missing prerequisites:', ...problems].join('\n  '));

  const shutdown = new AbortController();
  void waitForShutdownSignal().then((signal) =>
    shutdown.abort(new OperatorError(`Stopped by ${signal}.`)),
  );
  const dropTemplateDatabase = await prepareTestRun();
  const failedCommands = await runSuites(shutdown.signal).finally(dropTemplateDatabase);
  if (failedCommands.length > 0) throw new OperatorError(`Failed: ${failedCommands.join(', ')}`);
});
