import { after } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { upload } from '../../../testing/photos.js';
import { startWorld } from '../../../testing/server.js';
import { FIT_PROFILE } from '../../../testing/world.js';

const GIVE_UP_AFTER_MS = 120_000;

/** A world for a whole test file, whose jobs run only when a request or `world.clock` asks. */
export async function startQuietWorld(options) {
  const world = await startWorld(options);
  await world.context.jobs.stop();
  after(() => world.stop());
  return world;
}

export async function until(isTrue) {
  const signal = AbortSignal.timeout(GIVE_UP_AFTER_MS);
  while (!(await isTrue())) await sleep(20, null, { signal });
}

/** Her Updates of one kind, newest first. */
export async function updatesOf(her, kind) {
  const { notifications } = await her.get('/notifications?limit=100');
  return notifications.filter((notification) => notification.kind === kind);
}

export function memberInSize(world, dress, options) {
  const profile = { ...FIT_PROFILE, sizes: { ...FIT_PROFILE.sizes, dress } };
  return world.member({ profile, ...options });
}

export async function setStatus(world, her, status) {
  await world.context.db.rows('update subscriptions set status = $2 where member_id = $1', [
    her.id,
    status,
  ]);
}

export async function hideLook(world, look, status = 'reported') {
  await world.context.db.rows('update looks set status = $2 where id = $1', [look.id, status]);
}

export async function postLook(her, fields) {
  const photoUrls = [await upload(her)];
  return (await her.post('/looks', { photoUrls, ...fields })).look;
}

export async function comment(her, look, text = 'Lovely') {
  return (await her.post(`/looks/${look.id}/comments`, { text })).comment;
}
