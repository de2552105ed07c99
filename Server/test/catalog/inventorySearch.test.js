import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fold } from '@clothing-rental/rules/text';
import fc from 'fast-check';
import { runs } from '../../../testing/properties.js';
import { startQuietWorld } from '../community/support.js';

const STATUSES = ['incoming', 'live', 'retired'];

const world = await startQuietWorld();

const words = (maxLength) => fc.string({ unit: fc.constantFrom(...'abÉeЖж%_ 👗'), maxLength });
const label = words(8).map((text) => `x${text}`);
const anItem = fc.record({ name: label, brand: label, status: fc.constantFrom(...STATUSES) });

test('ops’ search finds what reading every item would, also after a rename', async () => {
  const stored = [];
  for (const { name, ...fields } of fc.sample(anItem, { ...runs(1), numRuns: 40 })) {
    const { id } = await world.item({ ...fields, name: 'ab ée' });
    stored.unshift((await world.ops.patch(`/staff/items/${id}`, { name })).item);
  }

  async function check(q, status) {
    const search = new URLSearchParams({ q, status, cursor: stored[9].seq, limit: 5 });
    const { items, counts } = await world.ops.get(`/staff/items?${search}`);

    const holds = ({ name, brand }, word) => fold(`${name} ${brand}`).includes(word);
    const parts = fold(q).split(' ');
    const matching = stored.filter((item) => parts.every((word) => holds(item, word)));
    const withStatus = (name) => matching.filter((item) => !name || item.status === name);
    const listed = withStatus(status).filter((item) => item.seq < stored[9].seq);
    const idsOf = (list) => list.map(({ id }) => id);
    assert.deepEqual(idsOf(items), idsOf(listed.slice(0, 5)));
    for (const name of STATUSES) assert.equal(counts[name], withStatus(name).length);
  }
  await fc.assert(fc.asyncProperty(words(4), fc.constantFrom('', ...STATUSES), check), runs(100));
});
