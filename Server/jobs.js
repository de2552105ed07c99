import { Mutex } from 'async-mutex';
import { sendBillingReminders } from './services/billing/reminders.js';
import { runDueBilling } from './services/billing/renewals.js';
import { tidyUp } from './services/housekeeping.js';
import { deliverBroadcasts } from './services/notifications/broadcasts.js';

const SECOND = 1000;

// Each job finds its work in the database, so any process can run it, as often as it likes.
const JOBS = {
  billing: { run: runDueBilling, everyMs: 10 * SECOND },
  reminders: { run: sendBillingReminders, everyMs: 600 * SECOND },
  broadcasts: { run: deliverBroadcasts, everyMs: 5 * SECOND },
  housekeeping: { run: tidyUp, everyMs: 3600 * SECOND },
};

export function startJobs(context) {
  const names = Object.keys(JOBS);
  const turns = Object.fromEntries(names.map((name) => [name, new Mutex()]));
  const waiting = new Set();

  const run = (name) =>
    turns[name].runExclusive(() => {
      waiting.delete(name);
      return JOBS[name].run(context);
    });

  /** Runs a job as soon as it is free, without waiting for it. */
  function wake(name) {
    if (waiting.has(name)) return;
    waiting.add(name);
    run(name).catch((error) => context.log.error({ error, job: name }, 'a job failed'));
  }

  const timers = names.map((name) => setInterval(wake, JOBS[name].everyMs, name));
  names.forEach(wake);

  return {
    wake,
    async runAll() {
      for (const name of names) await run(name);
    },
    async stop() {
      timers.forEach(clearInterval);
      await Promise.all(names.map((name) => turns[name].waitForUnlock()));
    },
  };
}
