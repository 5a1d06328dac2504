import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startFixtureServer } from '../story-fixture';
import { runSimulation } from './run-simulation';
import { stepsArbitrary } from './steps';

/** CI sets 60. */
const DEFAULT_SEED_COUNT = 15;
const { SIMULATION_SEED, SIMULATION_SEED_COUNT = DEFAULT_SEED_COUNT } = process.env;
const seeds = SIMULATION_SEED
  ? [Number(SIMULATION_SEED)]
  : Array.from({ length: Number(SIMULATION_SEED_COUNT) }, (_, index) => index + 1);

// A worker would write at times that no seed controls.
const { server } = await startFixtureServer({ settings: { PROCESS_ROLE: 'api' } });

function runSeed(seed) {
  const [steps] = fc.sample(stepsArbitrary, { seed, numRuns: 1, unbiased: true });
  return runSimulation(server, steps);
}

test.each(seeds)('three devices converge and lose nothing with SIMULATION_SEED=%i', runSeed);

test('a seed replays with the same writes in the same order', async () => {
  const listWrites = ({ acceptedMutations }) =>
    [...acceptedMutations.values()]
      .map(({ fields, results }) => [
        results[0].sequence,
        results.length,
        fields.title,
        fields.body,
      ])
      .sort();
  const expectedWrites = listWrites(await runSeed(seeds[0]));
  expect(expectedWrites).not.toEqual([]);
  expect(listWrites(await runSeed(seeds[0]))).toEqual(expectedWrites);
});
