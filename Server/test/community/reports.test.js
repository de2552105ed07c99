import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { eventsSent, listenAs } from './sockets.js';
import { comment, memberInSize, postLook, startQuietWorld, updatesOf } from './support.js';

const world = await startQuietWorld();
const { ops } = world;
const stylist = await world.staff('stylist');
const [author, reader] = [await world.member(), await world.member()];
const reporters = [await world.member(), await world.member(), await world.member()];
const [{ itemId }] = (await world.box(author)).items;

const report = (her, look) => her.post(`/looks/${look.id}/reports`);
const hide = (look) => Promise.all(reporters.map((her) => report(her, look)));
const moderate = (look, status, actor = ops) => actor.patch(`/staff/looks/${look.id}`, { status });
const statusOf = async (her, path) => (await her.http.get(path.replace(/^\/api/, ''))).status;

const LISTS = [
  'sort=newest',
  'sort=trending',
  `authorId=${author.id}`,
  `itemId=${itemId}`,
  'mySize=true',
];

async function assertShown(her, look, isShown) {
  for (const query of LISTS) {
    const { looks } = await her.get(`/looks?${query}`);
    assert.equal(
      looks.some(({ id }) => id === look.id),
      isShown,
      query,
    );
  }
  const [photo] = look.photoUrls;
  for (const path of [`/looks/${look.id}`, `/looks/${look.id}/comments`, photo, `${photo}?w=160`]) {
    assert.equal(await statusOf(her, path), isShown ? 200 : 404, path);
  }
}

async function popularLook() {
  const look = await postLook(author, { taggedItemIds: [itemId], askFeedback: true });
  await reader.put(`/looks/${look.id}/like`);
  await comment(reader, look);
  return look;
}

beforeEach(() => world.context.db.rows('delete from looks'));

test('three reports by one member, and one by another, hide nothing', async () => {
  const look = await popularLook();
  await Promise.all([0, 0, 0, 1].map((index) => report(reporters[index], look)));
  await assertShown(reader, look, true);
  assert.equal((await ops.get('/staff/looks')).total, 0);
});

test('three members hide a Look everywhere, and ops is shown it', async () => {
  const look = await popularLook();
  await assertShown(reader, look, true);
  await hide(look);

  for (const her of [reader, author]) await assertShown(her, look, false);
  assert.equal(await statusOf(stylist, look.photoUrls[0]), 404);
  await assert.rejects(comment(reader, look), { status: 404 });
  await assert.rejects(reporters[0].put(`/looks/${look.id}/like`), { status: 404 });

  const { looks, total } = await ops.get('/staff/looks');
  assert.deepEqual([total, looks[0].id, looks[0].reportCount], [1, look.id, 3]);
  assert.equal(await statusOf(ops, look.photoUrls[0]), 200);
});

test('a hidden Look cannot be listened to, and a comment still on its way is dropped', async () => {
  const look = await postLook(author);
  const early = await listenAs(world, reader, [`look:${look.id}`]);
  const { id: commentId } = await comment(author, look);
  assert.equal((await early.next()).type, 'comment');
  await hide(look);

  const event = JSON.stringify({ type: 'commented', lookId: look.id, commentId });
  await world.context.db.rows(`select pg_notify('live', $1)`, [event]);
  await eventsSent(world);
  assert.deepEqual(await early.drain(), []);
  const late = await listenAs(world, reader);
  assert.equal((await late.subscribe(`look:${look.id}`)).code, 'not_found');
});

test('a hidden Look’s fit request is not sent, even once it is restored', async (t) => {
  const [asker, adviser] = [await memberInSize(world, '16'), await memberInSize(world, '16')];
  await world.clock();
  t.mock.method(world.context.jobs, 'wake', () => {});
  const hidden = await postLook(asker, { askFeedback: true });
  const shown = await postLook(asker, { askFeedback: true });
  await hide(hidden);
  await world.clock();
  await moderate(hidden, 'visible');
  await world.clock();
  const requests = await updatesOf(adviser, 'fit_feedback');
  assert.deepEqual(
    requests.map(({ data }) => data.lookId),
    [shown.id],
  );
});

test('restoring brings it back with its reactions, and restarts the count', async () => {
  const look = await popularLook();
  await hide(look);
  await moderate(look, 'visible');
  await assertShown(reader, look, true);
  const { likeCount, commentCount } = (await reader.get(`/looks/${look.id}`)).look;
  assert.deepEqual([likeCount, commentCount], [1, 1]);

  await report(reader, look);
  await report(reporters[0], look);
  await assertShown(reader, look, true);
  await report(reporters[1], look);
  await assertShown(reader, look, false);
});

test('removal is for good, deletes the photos, and tells the author once', async () => {
  const look = await popularLook();
  const toldBefore = await updatesOf(author, 'service');
  await hide(look);
  await Promise.all([moderate(look, 'removed'), moderate(look, 'removed')]);

  for (const her of [reader, author, ops]) await assertShown(her, look, false);
  assert.equal((await ops.get('/staff/looks')).total, 0);
  const told = await updatesOf(author, 'service');
  assert.deepEqual(
    told.slice(0, told.length - toldBefore.length).map(({ title }) => title),
    ['We removed one of your Looks', 'One of your Looks is hidden for now'],
  );
  const quotes = await updatesOf(author, 'look_comment');
  assert.ok(quotes.every(({ data }) => data.lookId !== look.id));
  await assert.rejects(moderate(look, 'visible'), { code: 'removed' });
  await assert.rejects(report(reader, look), { status: 404 });
});

test('only other members report, and only ops judges', async () => {
  const look = await postLook(author);
  await assert.rejects(report(author, look), { code: 'own_look' });
  await assert.rejects(report(await world.member({ plan: null }), look), { code: 'no_plan' });
  await assert.rejects(report(stylist, look), { status: 403 });
  for (const outsider of [reader, stylist]) {
    await assert.rejects(outsider.get('/staff/looks'), { status: 403 });
    await assert.rejects(moderate(look, 'removed', outsider), { status: 403 });
  }
  await assert.rejects(moderate(look, 'reported'), { status: 422 });
});
