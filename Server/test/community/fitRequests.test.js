import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onPostgres, startWorld } from '../../../testing/server.js';
import {
  hideLook,
  memberInSize,
  postLook,
  setStatus,
  startQuietWorld,
  updatesOf,
} from './support.js';

const world = await startQuietWorld();

const askForFeedback = (author) => postLook(author, { askFeedback: true });
const requestCount = async (her) => (await updatesOf(her, 'fit_feedback')).length;

async function namesOfThoseAsked(members, look) {
  const names = [];
  for (const [name, her] of Object.entries(members)) {
    const notices = await updatesOf(her, 'fit_feedback');
    names.push(...notices.filter(({ data }) => data.lookId === look.id).map(() => name));
  }
  return names;
}

test('a fit request reaches exactly the members who match her size and may answer', async () => {
  const members = {};
  for (const size of ['8', 'M', '10', 'S'])
    members[`size ${size}`] = await memberInSize(world, size);
  for (const status of ['trialing', 'past_due', 'paused', 'canceled']) {
    members[status] = await memberInSize(world, '8');
    await setStatus(world, members[status], status);
  }
  for (const name of ['author', 'muted', 'blocker', 'blocked']) {
    members[name] = await memberInSize(world, '8');
  }
  members.neverSubscribed = await memberInSize(world, '8', { plan: null });
  members.withoutProfile = await world.member({ profile: null });
  const { author, muted, blocker, blocked } = members;
  await muted.patch('/members/me', { notifPrefs: { feed: false } });
  await blocker.put(`/blocks/${author.id}`);
  await author.put(`/blocks/${blocked.id}`);

  const request = await askForFeedback(author);
  const plainLook = await postLook(author);
  const letterRequest = await askForFeedback(await memberInSize(world, 'M'));
  await world.clock();

  assert.deepEqual(await namesOfThoseAsked(members, request), [
    'size 8',
    'size M',
    'trialing',
    'past_due',
    'paused',
  ]);
  assert.deepEqual(await namesOfThoseAsked(members, plainLook), []);
  const askedByLetter = await namesOfThoseAsked(members, letterRequest);
  assert.deepEqual(
    askedByLetter.filter((name) => name.startsWith('size')),
    ['size 8', 'size M', 'size 10'],
  );
});

test('a member gets at most 10 a day, counted for her alone', async () => {
  world.setClock('2027-04-01T12:00:00Z');
  const author = await memberInSize(world, '16');
  const her = await memberInSize(world, '16');
  for (let count = 0; count < 10; count += 1) await askForFeedback(author);
  await world.clock();
  const newcomer = await memberInSize(world, '16');
  await askForFeedback(author);
  await world.clock();
  assert.deepEqual([await requestCount(her), await requestCount(newcomer)], [10, 1]);

  await world.clock('2027-04-02T12:00:00Z');
  await askForFeedback(author);
  await world.clock();
  assert.equal(await requestCount(her), 11);
});

test('the daily limit is a setting, and holds across two servers', onPostgres, async (t) => {
  const settings = { fitRequestsPerDay: 3 };
  const first = await startWorld(settings);
  const second = await startWorld({ ...settings, databaseUrl: first.databaseUrl });
  t.after(() => Promise.all([first.stop(), second.stop()]));
  const her = await first.member();
  const authors = [await first.member(), await second.member()];

  await Promise.all([...authors, ...authors, ...authors].map(askForFeedback));
  await Promise.all([first.clock(), second.clock()]);
  assert.equal(await requestCount(her), 3);
});

test('a Look that is hidden, removed or deleted before its turn sends nothing', async (t) => {
  const author = await memberInSize(world, '00');
  const her = await memberInSize(world, '00');
  t.mock.method(world.context.jobs, 'wake', () => {});
  await hideLook(world, await askForFeedback(author), 'reported');
  await hideLook(world, await askForFeedback(author), 'removed');
  await author.delete(`/looks/${(await askForFeedback(author)).id}`);
  await askForFeedback(author);
  await world.clock();
  assert.equal(await requestCount(her), 1);
});

test('a request shows her size, needs one, and is found through “My size”', async () => {
  const author = await memberInSize(world, '22');
  const request = await askForFeedback(author);
  const plainLook = await postLook(author);
  assert.deepEqual([request.askFeedback, request.feedbackSize], [true, '22']);
  assert.deepEqual([plainLook.askFeedback, plainLook.feedbackSize], [false, null]);

  const foundBy = async (her) => (await her.get('/looks?mySize=true')).looks.map(({ id }) => id);
  const withoutSize = await world.member({ profile: null });
  assert.deepEqual(await foundBy(await memberInSize(world, '3X')), [request.id]);
  assert.deepEqual(await foundBy(await memberInSize(world, '24')), []);
  assert.deepEqual(await foundBy(withoutSize), []);
  await assert.rejects(askForFeedback(withoutSize), { status: 422 });
});
