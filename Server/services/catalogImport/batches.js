import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/** Runs `work` on one slice of the list at a time, and calls `onDone(count, total)` after each. */
export async function inBatches(list, size, work, onDone) {
  for (let start = 0; start < list.length; start += size) {
    const batch = list.slice(start, start + size);
    await work(batch);
    onDone?.(start + batch.length, list.length);
    // The embedded database works on this thread, and a timer keeps its folder's lock alive.
    await yieldToEventLoop();
  }
}
