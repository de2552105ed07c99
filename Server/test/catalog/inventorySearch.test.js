import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fold } from '@clothing-rental/rules/text';
import fc from 'fast-check';
import { runs } from '../../../testing/properties.js';
import { InventoryIndex } from '../../services/catalog/memory/inventoryIndex.js';

const STATUSES = ['incoming', 'live', 'retired'];

const words = (maxLength) => fc.string({ unit: fc.constantFrom(...'abÉe 👗'), maxLength });

// Few enough numbers that later items often replace earlier ones, as a rename does.
const anItem = fc.record({
  seq: fc.integer({ min: 1, max: 40 }),
  name: words(10),
  brand: words(4),
  status: fc.constantFrom(...STATUSES),
});

test('the inventory index finds what reading every item would', () => {
  const status = fc.constantFrom(undefined, ...STATUSES);
  fc.assert(
    fc.property(fc.array(anItem, { size: 'medium' }), words(5), status, (puts, query, wanted) => {
      const index = new InventoryIndex();
      for (const item of puts) index.put(item);
      const { items, counts } = index.find({ query, status: wanted, before: 30, limit: 5 });

      const latest = [...new Map(puts.map((item) => [item.seq, item])).values()];
      const holds = ({ name, brand }, word) => fold(`${name} ${brand}`).includes(word);
      const parts = fold(query).split(' ');
      const matching = latest.filter((item) => parts.every((word) => holds(item, word)));
      const withStatus = (name) => matching.filter((item) => !name || item.status === name);
      const listed = withStatus(wanted).filter((item) => item.seq < 30);
      assert.deepEqual(items, listed.sort((one, other) => other.seq - one.seq).slice(0, 5));
      for (const name of STATUSES) assert.equal(counts[name], withStatus(name).length);
    }),
    runs(100),
  );
});
