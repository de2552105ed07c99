import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { startWorld } from '../../../testing/server.js';
import { allPages, NOT_FOUND } from '../shipping/helpers.js';

const CATALOG = {
  gown: {
    name: 'Silk Crêpe Gown',
    brand: 'Maison Éléonore',
    category: 'dress',
    colors: ['emerald'],
    occasions: ['wedding', 'evening'],
    sizes: [{ size: 'M', stock: 1 }],
  },
  blouse: {
    name: 'Silk Tie-Neck Blouse',
    brand: 'O’Hara & Co',
    category: 'top',
    colors: ['ivory', 'red'],
    occasions: ['work'],
    sizes: [{ size: '10', stock: 1 }],
  },
  trousers: {
    name: 'Wide Trousers',
    brand: 'Redwood',
    category: 'pants',
    colors: ['navy'],
    occasions: ['work'],
    sizes: [
      { size: '8', stock: 0 },
      { size: '10', stock: 2 },
    ],
  },
  cape: {
    name: 'Wool Cape',
    brand: 'Søren',
    category: 'outerwear',
    colors: ['navy'],
    occasions: ['weekend'],
    sizes: [{ size: 'One size', stock: 1 }],
  },
  incoming: { name: 'Silk Slip', status: 'incoming' },
  retired: { name: 'Silk Robe', status: 'retired' },
};
const LIVE = ['cape', 'trousers', 'blouse', 'gown'];

const world = await startWorld();
after(world.stop);

const labels = new Map();
for (const [label, fields] of Object.entries(CATALOG)) {
  labels.set((await world.item(fields)).id, label);
}
const shopper = await world.member({ plan: null });

const pathOf = (query) => `/items?${new URLSearchParams(query)}`;

async function assertFinds(query, expected) {
  const { items, total } = await shopper.get(pathOf(query));
  const found = items.map((item) => labels.get(item.id));
  assert.deepEqual([found, total], [expected, expected.length], JSON.stringify(query));
}

describe('search', () => {
  const FORGIVEN = {
    'name, brand, category, color and occasion': {
      silk: ['blouse', 'gown'],
      maison: ['gown'],
      outerwear: ['cape'],
      navy: ['cape', 'trousers'],
      wedding: ['gown'],
      'ivory silk for work': ['blouse'],
      'navy silk': [],
    },
    'case, accents and punctuation': {
      '  CREPE  ': ['gown'],
      'e\u0301le\u0301onore': ['gown'],
      soren: ['cape'],
      "o'hara": ['blouse'],
      ohara: ['blouse'],
      'tie neck': ['blouse'],
    },
    plurals: { dresses: ['gown'], blouses: ['blouse'], tops: ['blouse'], trouser: ['trousers'] },
    'a half-typed word': { 'silk blo': ['blouse'], emer: ['gown'], dresse: ['gown'] },
    'one typo': {
      emerlad: ['gown'],
      weding: ['gown'],
      blousse: ['blouse'],
      'nevy cape': ['cape'],
      drsses: ['gown'],
      imirald: [],
    },
  };
  for (const [what, searches] of Object.entries(FORGIVEN)) {
    test(`understands ${what}`, async () => {
      for (const [q, expected] of Object.entries(searches)) await assertFinds({ q }, expected);
    });
  }

  test('a style tag is a search word too', () => assertFinds({ q: 'classic' }, LIVE));

  test('odd input is harmless, and nothing lists every live piece', async () => {
    const odd = ['%', '_', `'`, '"', '\\', '👗', '.*', '(', '__proto__', 'constructor', '日本語'];
    for (const q of [...odd, 'x'.repeat(200)]) await assertFinds({ q }, []);
    for (const q of ['', '   ']) await assertFinds({ q }, LIVE);
    await assertFinds({ q: '"silk" 👗 gown%' }, ['gown']);
  });

  test('filters combine, and a size filter offers only what is in stock', async () => {
    await assertFinds({ category: 'Dress' }, ['gown']);
    await assertFinds({ brand: 'maison eleonore' }, ['gown']);
    await assertFinds({ brand: 'maison' }, []);
    await assertFinds({ color: 'RED' }, ['blouse']);
    await assertFinds({ occasion: 'work', color: 'navy' }, ['trousers']);
    await assertFinds({ occasion: 'work', q: 'silk' }, ['blouse']);
    await assertFinds({ size: '8' }, ['cape', 'gown']);
    await assertFinds({ size: 'medium' }, LIVE);
    await assertFinds({ size: 'one size' }, ['cape']);
    await assertFinds({ inMySize: true }, ['cape', 'blouse', 'gown']);
    await assertFinds({ inMySize: false, category: '' }, LIVE);
  });

  test('pages cover the results once, and the count is of all of them', async () => {
    const items = await allPages(shopper, '/items?limit=1');
    assert.deepEqual(
      items.map((item) => labels.get(item.id)),
      LIVE,
    );
    assert.equal((await shopper.get('/items?limit=1')).total, LIVE.length);
  });

  test('a bad filter is a 422 that names it', async () => {
    const bad = ['category=hat', 'size=7', 'occasion=gym', 'inMySize=maybe', 'q=a&q=b', 'q=%00'];
    for (const query of [...bad, 'brand=%00', `q=${'x'.repeat(5000)}`]) {
      const refusal = await shopper.get(`/items?${query}`).catch((error) => error);
      assert.equal(refusal.status, 422, query);
      assert.deepEqual(Object.keys(refusal.fields), [query.split('=')[0]]);
    }
    await assert.rejects(shopper.get('/items/nonsense'), NOT_FOUND);
  });

  test('pickers get the live catalog’s own words', async () => {
    const { brands, colors, sizes } = (await shopper.get('/items/vocabulary')).vocabulary;
    assert.deepEqual(brands, ['Maison Éléonore', 'O’Hara & Co', 'Redwood', 'Søren']);
    assert.deepEqual(colors, ['emerald', 'ivory', 'navy', 'red']);
    assert.deepEqual(sizes, ['M', '10', 'One size']);
  });
});

describe('search history', () => {
  async function historyAfter(her, ...queries) {
    for (const query of queries) await her.get(pathOf(query));
    const { searches } = await her.get('/search-history');
    return searches.map(({ query, filters }) => ({ query, ...filters }));
  }

  test('keeps the search that she settled on, newest first, without repeats', async () => {
    world.setClock('2030-04-01T12:00:00Z');
    const her = await world.member({ plan: null });
    const typed = ['s', 'sil', 'silk', 'wool', ''].map((q) => ({ q }));
    assert.deepEqual(await historyAfter(her, ...typed, { color: 'navy' }, { q: 'Silk' }), [
      { query: 'Silk' },
      { query: '', color: 'navy' },
      { query: 'wool' },
    ]);

    world.setClock('2030-04-01T13:00:00Z');
    const [latest, earlier] = await historyAfter(her, { q: 'Silk gown' });
    assert.deepEqual([latest, earlier], [{ query: 'Silk gown' }, { query: 'Silk' }]);
  });

  test('a later page or an unsettled search is not saved', async () => {
    const her = await world.member({ plan: null });
    const { nextCursor } = await her.get(pathOf({ q: 'silk', limit: 1, remember: false }));
    assert.deepEqual(await historyAfter(her, { q: 'silk', cursor: nextCursor }), []);
    await her.post('/search-history', { query: 'silk', filters: { inMySize: true } });
    assert.deepEqual(await historyAfter(her), [{ query: 'silk', inMySize: true }]);
  });

  test('clearing it leaves other members’ alone', async () => {
    const [her, other] = [await world.member({ plan: null }), await world.member({ plan: null })];
    for (const member of [her, other]) await member.get(pathOf({ q: '100% 👗' }));
    await her.delete('/search-history');
    assert.deepEqual(await historyAfter(her), []);
    assert.deepEqual(await historyAfter(other), [{ query: '100% 👗' }]);
  });
});
