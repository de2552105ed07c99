import { execFile } from 'node:child_process';
import { stripVTControlCharacters } from 'node:util';
import { ROOT } from '../setup.js';

const GIVE_UP_AFTER_MINUTES = 20;

// The closing lines of Node's test runner, and of Jest.
const COUNTS = {
  passed: /^ℹ pass (\d+)$|^Tests:.* (\d+) passed/gm,
  failed: /^ℹ (?:fail|cancelled) (\d+)$|^Tests:.* (\d+) failed/gm,
  skipped: /^ℹ skipped (\d+)$|^Tests:.* (\d+) skipped/gm,
};

function countsIn(output, hasPassed) {
  const count = (pattern) =>
    [...output.matchAll(pattern)].reduce((sum, [, node, jest]) => sum + Number(node ?? jest), 0);
  const [passed, failed, skipped] = Object.values(COUNTS).map(count);
  // A process can fail outside any test. One that has no tests, such as ESLint, counts as one.
  if (!hasPassed) return { passed, failed: failed || 1, skipped };
  return { passed: passed + skipped === 0 ? 1 : passed, failed, skipped };
}

/** Runs a Node process. Resolves to its counts of tests, its output, and when it ran. */
export function runJob({ name, args, cwd = ROOT, env }, signal) {
  const startedAt = performance.now();
  const options = {
    cwd,
    env: { ...process.env, ...env },
    signal,
    timeout: GIVE_UP_AFTER_MINUTES * 60_000,
    maxBuffer: Infinity,
  };

  return new Promise((resolve) => {
    execFile(process.execPath, args, options, (error, stdout, stderr) => {
      const ending = error?.killed ? `It was stopped after ${GIVE_UP_AFTER_MINUTES} minutes.` : '';
      const output = stripVTControlCharacters(stdout + stderr) + ending;
      resolve({ name, output, startedAt, endedAt: performance.now(), ...countsIn(output, !error) });
    });
  });
}
