import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { createQueue, queueHash, queueThumbnail, queueUpload } from '../../services/threadPool.js';

const BUSY = { status: 503, code: 'busy' };
const NEVER_MS = 600_000;

/** Work that runs until it is told to `finish`. `running` names what has begun and not ended. */
function heldWork() {
  const held = [];
  const work = (name) => () => new Promise((finish) => held.push({ name, finish }));
  async function running() {
    await settle();
    return held.map(({ name }) => name);
  }
  async function finish(name) {
    const index = (await running()).indexOf(name);
    held.splice(index, 1)[0].finish();
  }
  async function finishAll() {
    while ((await running()).length > 0) await finish(held[0].name);
  }
  return { work, running, finish, finishAll };
}

test('under every burst at once, one thread is left free and each kind moves on', async () => {
  const { work, running, finish, finishAll } = heldWork();
  const burstOf = (name, queue) => Array.from({ length: 10 }, () => queue(work(name)));
  const bursts = [burstOf('hash', queueHash)];
  assert.deepEqual(await running(), ['hash', 'hash']);
  bursts.push(burstOf('upload', queueUpload), burstOf('thumbnail', queueThumbnail));
  assert.deepEqual(await running(), ['hash', 'hash', 'thumbnail']);

  const finished = new Set();
  for (let turn = 0; turn < 8; turn += 1) {
    const names = await running();
    assert.equal(names.length, 3);
    assert.ok(names.includes('thumbnail'));
    assert.ok(names.filter((name) => name === 'upload').length <= 1);
    finished.add(names[0]);
    await finish(names[0]);
  }
  assert.deepEqual(finished, new Set(['hash', 'thumbnail', 'upload']));
  await finishAll();
  await Promise.all(bursts.flat());
});

test('work that has waited its limit is refused and never run, and the rest goes on', async () => {
  const { work, running, finish } = heldWork();
  const queue = createQueue({ atOnce: 1, waitMs: 5 });
  queue(work('first'));
  await assert.rejects(queue(work('late')), BUSY);
  await finish('first');
  assert.deepEqual(await running(), []);
  assert.equal(await queue(async () => 'next'), 'next');
});

test('work that would wait too long is refused at once, unless it may go first', async (t) => {
  const { work, running, finish, finishAll } = heldWork();
  const queue = createQueue({ atOnce: 1, waitMs: NEVER_MS });
  const clock = t.mock.method(performance, 'now', () => 0);
  await queue(async () => clock.mock.mockImplementation(() => NEVER_MS / 2));

  queue(work('running'));
  await settle();
  const admitted = ['second', 'third', 'fourth'].map((name) => queue(work(name)));
  await assert.rejects(queue(work('fifth')), BUSY);
  admitted.push(queue(work('urgent'), { priority: 1 }));
  await finish('running');
  assert.deepEqual(await running(), ['urgent']);
  await finishAll();
  await Promise.all(admitted);
});

test('work that fails gives up its turn', async () => {
  const queue = createQueue({ atOnce: 1, waitMs: NEVER_MS });
  const failed = queue(() => Promise.reject(new Error('No')));
  const next = queue(async () => 'next');
  await assert.rejects(failed, /No/);
  assert.equal(await next, 'next');
});
