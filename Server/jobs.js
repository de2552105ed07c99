import { Mutex } from 'async-mutex';
import { DatabaseUnavailable } from './database/unavailable.js';
import { sendBillingReminders } from './services/billing/reminders.js';
import { runDueBilling } from './services/billing/renewals.js';
import { ageReactions } from './services/feed/trending.js';
import { tidyUp } from './services/housekeeping.js';
import { deliverBroadcasts } from './services/notifications/broadcasts.js';

const SECOND = 1000;

// Each job finds its work in the database, so any process can run it, as often as it likes.
// A long one should return early once `context.signal` is aborted.
const JOBS = {
  billing: { run: runDueBilling, everyMs: 10 * SECOND },
  reminders: { run: sendBillingReminders, everyMs: 600 * SECOND },
  broadcasts: { run: deliverBroadcasts, everyMs: 5 * SECOND },
  trending: { run: ageReactions, everyMs: 60 * SECOND },
  housekeeping: { run: tidyUp, everyMs: 3600 * SECOND },
};

export function startJobs(context) {
  const names = Object.keys(JOBS);
  const turns = Object.fromEntries(names.map((name) => [name, new Mutex()]));
  const waiting = new Set();
  let stopping = new AbortController();

  function run(name) {
    const { signal } = stopping;
    return turns[name].runExclusive(async () => {
      waiting.delete(name);
      if (!signal.aborted) await JOBS[name].run({ ...context, signal });
    });
  }

  /** Runs a job as soon as it is free, without waiting for it. */
  function wake(name) {
    if (waiting.has(name)) return;
    waiting.add(name);
    run(name).catch((error) => {
      // An outage is logged once, where it is found.
      if (error instanceof DatabaseUnavailable) return;
      context.log.error({ error, job: name }, 'a job failed');
    });
  }

  const timers = names.map((name) => setInterval(wake, JOBS[name].everyMs, name));
  names.forEach(wake);

  return {
    wake,
    async runAll() {
      for (const name of names) await run(name);
    },
    /** Ends the schedule and the runs under way. `wake` and `runAll` still work afterwards. */
    async stop() {
      timers.forEach(clearInterval);
      stopping.abort();
      stopping = new AbortController();
      await Promise.all(names.map((name) => turns[name].waitForUnlock()));
    },
  };
}
