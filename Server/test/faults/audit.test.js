import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { queriesOn } from '../../database/queries.js';
import { openGateway } from '../../gateways/index.js';
import { audit } from '../../services/audit/audit.js';
import { rate } from '../catalog/helpers.js';
import { comment, postLook } from '../community/support.js';
import { checkIn, clean, idsOf, moveTo, startReturn } from '../shipping/helpers.js';
import { runScript } from '../startupProcesses.js';
import { PLANTED_ERRORS } from './plantedErrors.js';
import { assertBooksAreClean, openSite } from './shop.js';

const site = await openSite();
after(site.close);

/** One of everything that can rightly happen to a garment. */
async function playRentals(world) {
  const { ops } = world;
  await moveTo(ops, await world.box(await world.member(), { status: 'queued' }), 'canceled');
  const her = await world.member();
  await moveTo(ops, await world.box(her, { status: 'shipped' }), 'lost');

  const box = await world.box(her);
  const [bought, retired, found, writtenOff] = idsOf(box.items);
  await her.put('/payment-method', { testCard: 'declines' });
  await assert.rejects(her.post('/purchases', { shipmentId: box.id, itemId: bought }));
  await her.put('/payment-method', { testCard: 'approves' });
  await her.post('/purchases', { shipmentId: box.id, itemId: bought });
  const findings = {
    [retired]: { condition: 'major_damage', retire: true },
    [found]: { condition: 'missing' },
    [writtenOff]: { condition: 'missing' },
  };
  await clean(ops, await checkIn(ops, await startReturn(her, box), findings));
  await ops.patch(`/staff/shipments/${box.id}/items/${writtenOff}`, { state: 'written_off' });
  await clean(ops, await world.sendBack(her, box, [found]));
}

/** One of everything that can rightly happen to a plan, over a renewal and a change of price. */
async function playPlans({ world, sql }) {
  const downgrading = await world.member({ plan: 'seven' });
  await world.box(downgrading, { count: 7 });
  await downgrading.patch('/subscription', { planId: 'four' });
  const [upgrading, leaving, failing] = await Promise.all([1, 2, 3].map(() => world.member()));
  await upgrading.put('/payment-method', { testCard: 'times_out' });
  await assert.rejects(upgrading.patch('/subscription', { planId: 'seven' }));
  await upgrading.put('/payment-method', { testCard: 'approves' });
  await upgrading.patch('/subscription', { planId: 'seven' });
  await leaving.delete('/subscription');
  await failing.put('/payment-method', { testCard: 'declines' });

  await sql(`update plans set price = price + 500`);
  await world.clock('2026-04-01T12:00:00Z');
  await leaving.patch('/subscription', { planId: 'unlimited' });
  await startReturn(upgrading, await world.box(upgrading, { count: 7 }));
}

async function playCommunity(world) {
  const her = await world.member();
  await rate(her, await world.item({ status: 'incoming' }), 4);
  const look = await postLook(her);
  await comment(her, look);
  return look;
}

/** A member who leaves a mark in every book, and then deletes her account. */
async function playDeletion(world, look) {
  const her = await world.member();
  const box = await world.box(her);
  const [bought] = idsOf(box.items);
  await her.post('/purchases', { shipmentId: box.id, itemId: bought });
  await her.patch('/subscription', { planId: 'unlimited' });
  await her.post(`/items/${bought}/reviews`, {
    fit: 'true',
    sizeWorn: 'M',
    text: 'Lovely',
    stars: 5,
  });
  await her.put(`/looks/${look.id}/like`);
  await comment(her, look);
  await clean(world.ops, await world.sendBack(her, box));
  await her.delete('/account');
}

describe('the audit', () => {
  let shop;

  before(async () => {
    shop = await site.openShop();
    await shop.world.clock('2026-03-01T12:00:00Z');
    await playRentals(shop.world);
    await playPlans(shop);
    await playDeletion(shop.world, await playCommunity(shop.world));
  });

  test('finds nothing wrong with a varied history and a deleted account', () =>
    assertBooksAreClean(shop.databaseUrl));

  /** Audits the books with this error in them, and then takes it out again. */
  function auditWith(statement) {
    const { context } = shop.world;
    return context.db.withClient(async (client) => {
      await client.query('begin isolation level repeatable read');
      try {
        // Turns off the triggers that guard the ledger and keep the tallies.
        await client.query(`set local session_replication_role = replica; ${statement}`);
        const queries = queriesOn((query) => client.query(query));
        const db = { ...queries, transaction: (work) => work(queries) };
        return await audit({ db, gateway: await openGateway({ ...context, db }) });
      } finally {
        await client.query('rollback');
      }
    });
  }

  for (const [name, { book, statement, named }] of Object.entries(PLANTED_ERRORS)) {
    test(`catches ${name}`, async () => {
      assert.match((await auditWith(statement))[book].join('\n'), named);
    });
  }

  test('does not see a change that commits while it reads', async () => {
    const letGo = await shop.holdLock('lock table local_gateway_payments');
    const auditing = audit(shop.world.context);
    await shop.untilWaiting(1);
    await shop.sql('update looks set comment_count = 99');
    await letGo();
    assert.deepEqual(Object.values(await auditing).flat(), []);
  });

  test('names the discrepancy, and fails, as a command', async () => {
    const [{ id }] = await shop.sql('update looks set comment_count = 99 returning id');
    const { status, stdout } = await runScript('scripts/audit.js', {
      DATABASE_URL: shop.databaseUrl,
    });
    assert.equal(status, 1);
    assert.match(stdout, /^garments: clean$/m);
    assert.match(stdout, new RegExp(`^tallies: 1 problem\n  Look ${id} .* 99, .* 1\\.$`, 'm'));
  });
});
