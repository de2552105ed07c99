import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { runs } from '../../../testing/properties.js';
import { startWorld } from '../../../testing/server.js';
import { checkIn, clean, closetOf, idsOf, itemsOutOf, moveTo, startReturn } from './helpers.js';

const SLOTS = { four: 4, unlimited: 7 };
const STYLES = 6;
const GARMENTS = 3;
const PLACES = ['shelf', 'out', 'cleaning', 'sold', 'retired', 'writtenOff'];
const FINDINGS = [
  { condition: 'good' },
  { condition: 'minor_damage' },
  { condition: 'major_damage', retire: true },
  { condition: 'missing' },
];

const world = await startWorld();
const { ops } = world;
after(world.stop);

const pick = (list, choice) => list[choice % list.length];
const returnsOf = (boxes, status) =>
  boxes.flatMap((box) => box.returns).filter((candidate) => candidate.status === status);
const piecesOf = (boxes, ...states) =>
  boxes.flatMap((box) => box.items).filter((piece) => states.includes(piece.state));

/*
 * Each step lists what it could be tried on, and runs on one of those. `move(itemIds, from, to)`
 * tells the test's own tally what the rules say happens once the server has accepted the step.
 */
const STEPS = {
  add: {
    targets: ({ items }) => items,
    run: ({ her }, item) => world.fillCloset(her, [item]),
  },
  ship: {
    targets: ({ her }) => [her],
    async run({ her, items, choice, move }) {
      const inStock = (await closetOf(her)).filter((entry) => entry.available);
      const count = her.plan === 'four' ? 4 : 1 + (choice % 7);
      const rotated = items.map((_item, index) => pick(items, index + choice));
      for (const entry of inStock.slice(count)) await her.delete(`/closet/${entry.itemId}`);
      if (inStock.length < count) await world.fillCloset(her, rotated.slice(0, count));
      const seen = (await closetOf(her)).filter((entry) => entry.available);
      await her.post('/shipments', { items: seen.map(({ itemId, size }) => ({ itemId, size })) });
      move(idsOf(seen), 'shelf', 'out');
    },
  },
  cancel: {
    targets: ({ boxes }) => boxes.filter((box) => box.isCurrent),
    async run({ her, move }, box) {
      await her.post(`/shipments/${box.id}/cancel`);
      move(idsOf(box.items), 'out', 'shelf');
    },
  },
  deliver: {
    targets: ({ boxes }) => boxes.filter((box) => box.status === 'queued'),
    run: (_turn, box) => world.advance(box, 'delivered'),
  },
  lose: {
    targets: ({ boxes }) => boxes.filter((box) => box.status === 'queued'),
    async run({ move }, box) {
      await moveTo(ops, await world.advance(box, 'shipped'), 'lost');
      move(idsOf(box.items), 'out', 'writtenOff');
    },
  },
  startReturn: {
    targets: ({ boxes }) => boxes.filter((box) => box.isCurrent),
    run({ her, choice }, box) {
      const some = idsOf(piecesOf([box], 'out', 'kept')).slice(0, 1 + (choice % 3));
      return startReturn(her, box, choice % 2 ? some : undefined);
    },
  },
  takeBack: {
    targets: ({ boxes }) => returnsOf(boxes, 'started'),
    run: ({ her }, started) => her.delete(`/returns/${started.id}`),
  },
  receive: {
    targets: ({ boxes }) => returnsOf(boxes, 'started'),
    async run({ choice, move }, started) {
      const findings = started.itemIds.map((id, index) => [id, pick(FINDINGS, choice + index)]);
      await checkIn(ops, started, Object.fromEntries(findings));
      for (const [itemId, { condition, retire }] of findings) {
        if (condition !== 'missing') move([itemId], 'out', retire ? 'retired' : 'cleaning');
      }
    },
  },
  clean: {
    targets: ({ boxes }) => returnsOf(boxes, 'received'),
    async run({ move }, received) {
      await clean(ops, received);
      const wearable = received.items.filter((row) => row.condition !== 'missing' && !row.retired);
      move(idsOf(wearable), 'cleaning', 'shelf');
    },
  },
  buy: {
    targets: ({ boxes }) => piecesOf(boxes, 'out', 'kept', 'returned', 'purchased'),
    async run({ her, move }, { shipmentId, itemId }) {
      await her.post('/purchases', { shipmentId, itemId });
      move([itemId], 'out', 'sold');
    },
  },
  writeOff: {
    targets: ({ boxes }) => piecesOf(boxes, 'kept'),
    async run({ move }, { shipmentId, itemId }) {
      await ops.patch(`/staff/shipments/${shipmentId}/items/${itemId}`, { state: 'written_off' });
      move([itemId], 'out', 'writtenOff');
    },
  },
};

// Steps that carry a box forward come up more often, so that sequences reach cleaning and reuse.
const DECK = [
  ...Object.keys(STEPS),
  ...Array(3).fill(['deliver', 'startReturn', 'receive', 'clean']).flat(),
  'ship',
];

async function placesOf({ id }) {
  const { item } = await ops.get(`/staff/items/${id}`);
  const counts = { shelf: item.sizes[0].stock, ...item.away[0] };
  return Object.fromEntries(PLACES.map((place) => [place, counts[place] ?? 0]));
}

async function play(turns, accepted) {
  const items = await world.items(STYLES, { sizes: [{ size: 'M', stock: GARMENTS }] });
  const members = [];
  for (const plan of ['four', 'unlimited', 'unlimited']) {
    members.push({ ...(await world.member({ plan })), plan });
  }
  const nowhere = Object.fromEntries(PLACES.map((place) => [place, 0]));
  const tally = new Map(items.map(({ id }) => [id, { ...nowhere, shelf: GARMENTS }]));
  function move(itemIds, from, to) {
    for (const itemId of itemIds) {
      assert.ok(tally.get(itemId)[from] > 0, `no garment was in “${from}”`);
      tally.get(itemId)[from] -= 1;
      tally.get(itemId)[to] += 1;
    }
  }

  for (const [who, what, choice] of turns) {
    const her = pick(members, who);
    const turn = { her, items, choice, move, boxes: (await her.get('/shipments')).shipments };
    const possible = DECK.filter((candidate) => STEPS[candidate].targets(turn).length > 0);
    const name = pick(possible, what);
    const step = STEPS[name];
    try {
      await step.run(turn, pick(step.targets(turn), choice));
      accepted.add(name);
    } catch (error) {
      if (error.status !== 409) throw error;
    }
    assert.deepEqual(await Promise.all(items.map(placesOf)), [...tally.values()], name);
    assert.ok((await itemsOutOf(her)) <= SLOTS[her.plan], 'she is past her slots');
  }
}

test('every garment is always in exactly one place, and no one passes her slots', async () => {
  const number = fc.noBias(fc.nat(9999));
  const turns = fc.array(fc.tuple(number, number, number), { minLength: 80, maxLength: 80 });
  const accepted = new Set();
  await fc.assert(
    fc.asyncProperty(turns, (sequence) => play(sequence, accepted)),
    { ...runs(3), endOnFailure: true },
  );
  assert.deepEqual([...accepted].sort(), Object.keys(STEPS).sort(), 'a step was never accepted');
});
