const NAME_WIDTH = 12;

const total = (results, kind) => results.reduce((sum, result) => sum + result[kind], 0);

function counts(results) {
  const kinds = ['passed', 'failed', ...(total(results, 'skipped') > 0 ? ['skipped'] : [])];
  return kinds.map((kind) => `${total(results, kind)} ${kind}`).join(', ');
}

/** From the first start to the last end. */
function duration(results) {
  const startedAt = Math.min(...results.map((result) => result.startedAt));
  const endedAt = Math.max(...results.map((result) => result.endedAt));
  return `${Math.round((endedAt - startedAt) / 1000)} s`;
}

function line(suiteName, results, text) {
  const mark = total(results, 'failed') > 0 ? '✖' : '✔';
  return `${mark} ${suiteName.padEnd(NAME_WIDTH)}${duration(results).padStart(6)}  ${text}`;
}

export function jobLine(suite, result) {
  return line(suite.name, [result], result.name);
}

function suiteLine({ name, results, missing }) {
  if (results.length === 0) return `- ${name.padEnd(NAME_WIDTH)}skipped. ${missing}`;
  return line(name, results, counts(results));
}

/** The output of each job that failed, then each suite's time, what failed, and the totals. */
export function summary(suites) {
  const results = suites.flatMap((suite) => suite.results);
  const failures = suites.flatMap((suite) =>
    suite.results
      .filter((result) => result.failed > 0)
      .map(({ name, output }) => ({ heading: `FAILED ${suite.name}: ${name}`, output })),
  );

  return [
    ...failures.map(({ heading, output }) => `\n=== ${heading} ===\n${output}`),
    '',
    ...suites.map(suiteLine),
    '',
    ...suites.flatMap((suite) => suite.note ?? []),
    ...failures.map(({ heading }) => heading),
    results.length > 0 ? `${counts(results)} in ${duration(results)}` : counts(results),
  ].join('\n');
}
