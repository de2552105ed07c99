const FIXED_SEED = 1;
const TIMES_MORE_RUNS = 4;

const { TEST_SEED } = process.env;

/** The same on every run, unless TEST_SEED gives another, as `npm run test:full` does. */
export const SEED = TEST_SEED ? Number(TEST_SEED) : FIXED_SEED;

/** fast-check's options for `count` runs, or for several times as many under TEST_SEED. */
export function runs(count) {
  return { seed: SEED, numRuns: TEST_SEED ? count * TIMES_MORE_RUNS : count };
}
