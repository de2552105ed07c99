import { apiClient } from '../../testing/client.js';
import { upload } from '../../testing/photos.js';
import { openWorld } from '../../testing/world.js';
import { ensureDemo } from '../demo/index.js';
import { importCatalog } from '../services/catalogImport/importCatalog.js';
import { readCatalog } from '../services/catalogImport/readCatalog.js';
import { rate } from './catalog/helpers.js';
import { csvOf } from './catalogImport/fixtures.js';
import { comment, postLook } from './community/support.js';
import { clean, moveTo, setStock } from './shipping/helpers.js';

async function signIn(url, email, password) {
  const { token, member } = await apiClient(url).post('/auth/login', { email, password });
  return { ...apiClient(url, token), ...member };
}

async function order(world, member, items) {
  await Promise.all(
    (await member.get('/closet')).entries.map(({ itemId }) => member.delete(`/closet/${itemId}`)),
  );
  const inStock = items.map((item) => ({
    ...item,
    sizes: item.sizes.filter(({ stock }) => stock),
  }));
  const pieces = await world.fillCloset(member, inStock);
  return (await member.post('/shipments', { items: pieces })).shipment;
}

/** A real member uses sample styles in each way there is, served by the sample staff. */
async function useSamples({ world, member, sample, styles }) {
  const [favorite, inCloset, suggested, picked, ...rented] = styles.splice(0, 8);
  const box = await order(world, member, rented);
  await moveTo(sample.ops, box, 'packing');
  await moveTo(sample.ops, box, 'shipped', 'REAL-1');
  await moveTo(sample.ops, box, 'delivered');
  await member.post('/purchases', { shipmentId: box.id, itemId: rented[0].id });
  const review = { fit: 'true', sizeWorn: box.items[0].size, text: 'Real words', stars: 4 };
  await member.post(`/items/${rented[0].id}/reviews`, review);
  const look = await postLook(member, { taggedItemIds: [rented[2].id] });
  await member.put(`/favorites/${favorite.id}`);
  await world.fillCloset(member, [inCloset]);
  const [incoming] = (await member.get('/previews')).items;
  await rate(member, incoming, 5, true);

  const chat = `/chat/${member.id}/messages`;
  await member.post(chat, { text: 'A real question' });
  await sample.stylist.post(chat, { text: 'An answer', suggestedItemIds: [suggested.id] });
  await sample.stylist.put(`/stylist/members/${member.id}/picks/${picked.id}`);
  return { box, look, used: [favorite, inCloset, suggested, picked, incoming, ...rented] };
}

async function mixReactions({ member, sample }, realLook) {
  await comment(sample.member, realLook, 'A sample comment');
  await sample.member.put(`/looks/${realLook.id}/like`);
  const { looks } = await member.get('/looks');
  const [commented, liked] = looks.filter(
    ({ author }) => author.isSample && author.id !== sample.member.id,
  );
  await comment(member, commented, 'A real comment');
  await member.put(`/looks/${liked.id}/like`);
}

async function editSamples({ world, sample, styles, context, folder }) {
  const [repriced, counted, renamed, rephotographed, overwritten, countedBySample] = styles;
  const edit = (item, changes) => sample.ops.patch(`/staff/items/${item.id}`, changes);
  await edit(repriced, { purchasePrice: 100 });
  await edit(renamed, { name: 'Our Own Dress' });
  await edit(rephotographed, { photoUrls: [await upload(sample.ops)] });
  await setStock(world.ops, counted, counted.sizes[0].size, 40);
  await setStock(sample.ops, countedBySample, countedBySample.sizes[0].size, 40);
  const file = folder.write('catalog.csv', csvOf([{ 'Style code': overwritten.styleCode }]));
  await importCatalog(context, await readCatalog(file));
  return { edited: [repriced, counted], adopted: [renamed, rephotographed, overwritten] };
}

/** The sample member returns a box of real styles and deletes her account. Another keeps one. */
async function rentRealStyles({ world, sample, context, password }) {
  const items = await world.items(4);
  const returned = await world.advance(await order(world, sample.member, items), 'delivered');
  await sample.member.post('/purchases', { shipmentId: returned.id, itemId: items[0].id });
  await clean(world.ops, await world.sendBack(sample.member, returned));

  // Ada's box of samples makes way for one of real styles.
  await context.db.rows(
    `update members set password_hash = (select password_hash from members where id = $1)
     where email = 'sample.ada@example.com'`,
    [sample.member.id],
  );
  const ada = await signIn(world.url, 'sample.ada@example.com', password);
  await moveTo(world.ops, (await ada.get('/shipments')).shipments[0], 'canceled');
  await order(world, ada, items);

  await order(world, await world.member(), items);
  await setStock(sample.ops, items[3], 'M', 9);
  return { items, ada };
}

/** Stores a charge of Sample Bea's through another gateway than the local one. Returns its id. */
export async function chargeForReal({ db }, { kind = 'renewal', status }) {
  const { id } = await db.one(
    `insert into charges (member_id, kind, status, failure, gateway, amount, lines, effect, created_at)
     select id, $1, $2, $3, 'bank', 100, '[{"amount": 100}]', '{}', now()
     from members where display_name = 'Sample Bea' returning id`,
    [kind, status, status === 'failed' ? 'declined' : null],
  );
  return id;
}

/** Loads the demo on a stand-in, and then runs a real shop among the samples. */
export async function playMixedShop({ url, context }, folder) {
  const [, password] = /password +(\S+)/.exec(await ensureDemo(context));
  const world = await openWorld(url);
  // The stand-in marks its staff as samples.
  await context.db.rows('update members set is_sample = false where id = $1', [world.ops.id]);
  const sample = {};
  for (const role of ['member', 'stylist', 'ops']) {
    sample[role] = await signIn(url, `${role}@example.com`, password);
  }
  const member = await world.member({ name: 'Real Member' });
  const { items: styles } = await member.get('/items?limit=100');
  const stage = { world, context, folder, password, sample, member, styles };

  const { box, look, used } = await useSamples(stage);
  await mixReactions(stage, look);
  const { edited, adopted } = await editSamples(stage);
  const { items: realItems, ada } = await rentRealStyles(stage);
  await comment(ada, look, 'Another sample comment');
  await sample.member.delete('/account');
  await chargeForReal(context, { status: 'failed' });
  // As if a box of each had been lost.
  await context.db.rows(
    'update subscriptions set boxes_owed = 1 where member_id in (select id from members where is_sample)',
  );
  const retired = [...used, ...edited];
  return { ops: world.ops, member, sample, password, box, look, retired, adopted, realItems };
}
