import os from 'node:os';
import pMap from 'p-map';
import { runJob } from './job.js';
import { jobLine, summary } from './report.js';

function failureToFind(missing) {
  const now = performance.now();
  const counts = { passed: 0, failed: 1, skipped: 0 };
  return { name: 'a program is missing', output: missing, startedAt: now, endedAt: now, ...counts };
}

/**
 * Runs the jobs of all these suites from one queue, as many at once as there are cores. A job's
 * output is shown only if it fails, and whole. Resolves to whether everything passed.
 * @param definitions by name, as in suites.js
 */
export async function runSuites(
  definitions,
  { signal, print = console.log, isCi = process.env.CI === 'true' } = {},
) {
  const suites = [];

  async function run(suite, job) {
    const result = await runJob(job, signal);
    if (signal?.aborted) return false;
    suite.results.push(result);
    print(jobLine(suite, result));
    return result.failed === 0;
  }

  async function runWhenReady({ suite, job }) {
    suite.ready ??= suite.first ? run(suite, suite.first) : true;
    if ((await suite.ready) && !signal?.aborted) await run(suite, job);
  }

  try {
    for (const [name, define] of Object.entries(definitions)) {
      const suite = { name, jobs: [], results: [], ...(await define()) };
      if (suite.missing && isCi) suite.results.push(failureToFind(suite.missing));
      if (suite.note) print(suite.note);
      suites.push(suite);
    }
    const queue = suites.flatMap((suite) => suite.jobs.map((job) => ({ suite, job })));
    await pMap(queue, runWhenReady, { concurrency: os.availableParallelism() });
  } finally {
    await Promise.all(suites.map((suite) => suite.stop?.()));
  }

  print(summary(suites.filter((suite) => suite.missing || suite.results.length > 0)));
  if (signal?.aborted) {
    print('Interrupted: some tests did not run.');
    return false;
  }
  return suites.every((suite) => suite.results.every((result) => result.failed === 0));
}
