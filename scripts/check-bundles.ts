import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import { OperatorError } from '../apps/server/src/config';
import { runEntryPoint } from '../apps/server/src/run-entry-point';
import { EXPO_ENVIRONMENT, MOBILE_DIRECTORY, ROOT_DIRECTORY } from './expo';

// Builds every production bundle and proves from its source maps that it holds no fake.

const PLATFORMS = ['ios', 'android', 'web'];
const NON_PRODUCTION_PATTERN = /(^|\/)(dev|test|e2e)\/|\.test\.tsx?$|fake/i;

async function listProjectSources(bundleDirectory: string): Promise<string[]> {
  const mapPaths = (await readdir(bundleDirectory, { recursive: true })).filter((filePath) =>
    filePath.endsWith('.map'),
  );
  const sourceLists = await Promise.all(
    mapPaths.map(
      async (mapPath) =>
        (
          JSON.parse(await readFile(path.join(bundleDirectory, mapPath), 'utf8')) as {
            sources: string[];
          }
        ).sources,
    ),
  );
  return sourceLists
    .flat()
    .filter((source) => !source.includes('node_modules'))
    .map((source) => source.replace(ROOT_DIRECTORY, ''));
}

async function checkBundle(name: string, bundleDirectory: string): Promise<void> {
  const sources = await listProjectSources(bundleDirectory);
  if (!sources.some((source) => source.includes('packages/domain/src/'))) {
    throw new OperatorError(
      `The source maps of the ${name} bundle list no module of packages/domain.`,
    );
  }
  const violations = sources.filter((source) => NON_PRODUCTION_PATTERN.test(source));
  if (violations.length > 0)
    throw new OperatorError(`The ${name} bundle contains: ${violations.join(', ')}`);
  console.log(`${name}: ${sources.length} project modules, none from development or test code`);
}

await runEntryPoint(async () => {
  const runCommand = execa({
    preferLocal: true,
    stdout: 'ignore',
    stderr: 'inherit',
    env: EXPO_ENVIRONMENT,
  });
  await runCommand({ cwd: ROOT_DIRECTORY })`npm run build --workspace @storytelling/server`;
  await checkBundle('server', path.join(ROOT_DIRECTORY, 'apps/server/dist'));

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'storytelling-bundles-'));
  try {
    for (const platform of PLATFORMS) {
      await runCommand({
        cwd: MOBILE_DIRECTORY,
      })`expo export --platform ${platform} --source-maps --no-bytecode --output-dir ${outputDirectory}`;
      await checkBundle(platform, outputDirectory);
    }
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
});
