/*
 * Hashing and photos share Node's four worker threads with file reads and compression. They take
 * turns here, so that a burst of them leaves a thread for pages and one for thumbnails.
 */
import { Refusal } from '@clothing-rental/rules/refusal';
import { Semaphore, withTimeout } from 'async-mutex';

export function busy() {
  return new Refusal('busy', 'We’re very busy right now. Please try again in a moment.', {
    status: 503,
  });
}

/**
 * Makes a function that runs `work` in its turn, higher priorities first. Work is refused once it
 * has waited `waitMs`, or at once if, at the recent pace, it would.
 */
export function createQueue({ atOnce, waitMs, shared = [] }) {
  const turns = withTimeout(new Semaphore(atOnce), waitMs, busy());
  const waiting = new Set();
  let typicalMs = null;

  function expectedWaitMs(priority) {
    const ahead = [...waiting].filter((other) => other.priority >= priority);
    return Math.floor(ahead.length / atOnce) * (typicalMs ?? 0);
  }

  return async function run(work, { priority = 0 } = {}) {
    if (expectedWaitMs(priority) > waitMs) throw busy();
    const place = { priority };
    waiting.add(place);
    const [, endTurn] = await turns.acquire(1, priority).finally(() => waiting.delete(place));

    const startedAt = performance.now();
    const releases = [endTurn];
    try {
      for (const semaphore of shared) releases.push((await semaphore.acquire())[1]);
      return await work();
    } finally {
      const tookMs = performance.now() - startedAt;
      typicalMs = 0.8 * (typicalMs ?? tookMs) + 0.2 * tookMs;
      releases.forEach((release) => release());
    }
  };
}

const threads = new Semaphore(3);
const slowThreads = new Semaphore(2);

// The app gives up on a request after 10 seconds, and on an upload after 60.
export const queueHash = createQueue({ atOnce: 2, waitMs: 7000, shared: [slowThreads, threads] });
export const queueThumbnail = createQueue({ atOnce: 2, waitMs: 7000, shared: [threads] });

// Decoding a single large photo can take hundreds of megabytes.
export const queueUpload = createQueue({
  atOnce: 1,
  waitMs: 45_000,
  shared: [slowThreads, threads],
});
