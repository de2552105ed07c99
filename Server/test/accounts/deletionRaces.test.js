import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { onPostgres, startWorld } from '../../../testing/server.js';
import { transaction } from '../../database/transaction.js';
import { deleteAccount } from '../../services/accountDeletion.js';
import { postComment } from '../../services/feed/comments.js';
import { like } from '../../services/feed/likes.js';
import { ship } from '../../services/shipping/ship.js';
import { holdCharge, moneyTaken } from '../billing/gatewayFaults.js';
import { MAY_1, subscriber } from '../billing/support.js';
import { postLook, until } from '../community/support.js';
import { columnsHolding } from './traces.js';

describe('deletion in a race', onPostgres, () => {
  let world;
  let friend;

  before(async () => {
    world = await startWorld();
    await world.context.jobs.stop();
    friend = await world.member();
  });
  after(() => world.stop());

  const namedMember = () => world.member({ name: `Name ${randomUUID()}` });
  const tracesOf = (her) => columnsHolding(world, [her.id, her.displayName]);
  const statusOf = (call) =>
    call.then(
      () => 200,
      ({ status }) => status,
    );

  function isSomeoneWaiting() {
    return world.context.db.one(
      `select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
  }

  /** Keeps `first` uncommitted until the request `second` waits for it. Gives that one's status. */
  async function overlap(first, second) {
    let status;
    await transaction(world.context, async (context) => {
      await first(context);
      status = statusOf(second());
      await until(isSomeoneWaiting);
    });
    return status;
  }

  const duringDeletion = (her, request) =>
    overlap((context) => deleteAccount(context, her.id), request);
  const deletionDuring = (her, work) => overlap(work, () => her.delete('/account'));

  async function countsOf(look) {
    const { likeCount, commentCount } = (await friend.get(`/looks/${look.id}`)).look;
    return [likeCount, commentCount];
  }

  test('a Ship that comes first stops it', async () => {
    const her = await namedMember();
    const pieces = await world.fillCloset(her, await world.items(4));
    assert.equal(await deletionDuring(her, (context) => ship(context, her.id, pieces)), 409);
    assert.equal((await her.get('/shipments')).shipments.length, 1);
  });

  test('a Ship that comes second takes no stock', async () => {
    const her = await namedMember();
    const items = await world.fillCloset(her, await world.items(4));
    assert.equal(await duringDeletion(her, () => her.post('/shipments', { items })), 404);
    assert.equal((await friend.get(`/items/${items[0].itemId}`)).item.sizes[0].stock, 5);
    assert.deepEqual(await tracesOf(her), []);
  });

  test('her comment and like that come first go with her', async () => {
    const [her, look] = [await namedMember(), await postLook(friend)];
    const status = await deletionDuring(her, async (context) => {
      await postComment(context, her, look.id, { text: 'Lovely' });
      await like(context, her, look.id);
    });
    assert.deepEqual([status, await countsOf(look), await tracesOf(her)], [200, [0, 0], []]);
  });

  test('a stream of comments on her Look does not hold it off', async () => {
    const her = await namedMember();
    const look = await postLook(her);
    const friends = await Promise.all([1, 2, 3].map(() => world.member()));
    const streams = friends.map(async (commenter) => {
      for (let tries = 0; tries < 500; tries += 1) {
        if ((await statusOf(commenter.post(`/looks/${look.id}/comments`, { text: 'Hi' }))) === 404)
          return;
      }
    });
    await until(async () => (await countsOf(look))[1] > 3);
    assert.equal(await statusOf(her.delete('/account')), 200);
    await Promise.all(streams);
    assert.deepEqual(await tracesOf(her), []);
  });

  const REACTIONS = {
    comment: (who, look) =>
      who.post(`/looks/${look.id}/comments`, { text: 'Hi' }, { key: randomUUID() }),
    like: (who, look) => who.put(`/looks/${look.id}/like`),
  };

  for (const [name, react] of Object.entries(REACTIONS)) {
    test(`her ${name} that comes second is refused`, async () => {
      const [her, look] = [await namedMember(), await postLook(friend)];
      const status = await duringDeletion(her, () => react(her, look));
      assert.ok(status >= 400 && status < 500, `answered ${status}`);
      assert.deepEqual([await countsOf(look), await tracesOf(her)], [[0, 0], []]);
    });

    test(`a ${name} on her Look that comes second finds it gone`, async () => {
      const her = await namedMember();
      const look = await postLook(her);
      assert.equal(await duringDeletion(her, () => react(friend, look)), 404);
    });
  }

  test('members who all reacted to each other can leave at once', async () => {
    const leavers = await Promise.all([1, 2, 3, 4].map(namedMember));
    const looks = await Promise.all([friend, ...leavers].map((her) => postLook(her)));
    for (const her of leavers) {
      for (const look of looks)
        for (const react of Object.values(REACTIONS)) await react(her, look);
    }
    const statuses = await Promise.all(leavers.map((her) => statusOf(her.delete('/account'))));
    assert.deepEqual(
      [statuses, await countsOf(looks[0])],
      [
        [200, 200, 200, 200],
        [0, 0],
      ],
    );
  });

  test('a renewal that comes first holds it off, and is charged once', async (t) => {
    const her = await subscriber(world);
    const held = holdCharge(t, world, her);
    const renewing = world.clock(MAY_1);
    const release = await held;
    await assert.rejects(her.delete('/account'), { code: 'payment_pending' });
    release();
    await renewing;
    assert.deepEqual(await moneyTaken(world, her), [7900]);
    await her.delete('/account');
  });

  test('a renewal that comes second charges nothing', async (t) => {
    const her = await subscriber(world);
    const charge = t.mock.method(world.context.gateway, 'charge');
    await transaction(world.context, async (context) => {
      await deleteAccount(context, her.id);
      await world.clock(MAY_1);
    });
    await world.clock();
    assert.equal(charge.mock.callCount(), 0);
  });
});
