import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  closetOnScreen,
  closetOnServer,
  editEntry,
  inSizeM,
  openCloset,
} from '../support/closet.js';
import { eventually, setStage } from '../support/stage.js';

const stage = setStage();

const closetOf = (items) => openCloset(stage, items);

async function expectCloset({ member, device }, expected) {
  await eventually(() => closetOnScreen(device), expected);
  await eventually(() => closetOnServer(member), expected);
}

test('Fill my box adds the piece that her box lacks', async () => {
  const [, ...three] = await stage.items(4);
  const { device } = await closetOf(three);
  await device.tap('Fill my box');
  await device.see('4 of 4 picked');
  assert.equal(await device.control('button', 'Ship').isEnabled(), true);
});

test('she drags, moves, removes and restores entries', async () => {
  const [first, second, third] = await stage.items(3);
  const closet = await closetOf([first, second, third]);
  const { page } = closet.device;

  await page.getByTestId('drag-handle').first().hover();
  const { x, y } = await page.getByTestId('drag-handle').last().boundingBox();
  await page.mouse.down();
  // The row lifts a moment after it is pressed.
  await eventually(
    async () => (await page.getByTestId('drag-handle').first().boundingBox()).x > x + 2,
    true,
  );
  await page.mouse.move(x + 20, y + 60, { steps: 30 });
  await eventually(() => closetOnScreen(closet.device), inSizeM([second, third, first]));
  await page.mouse.up();
  await expectCloset(closet, inSizeM([second, third, first]));

  await editEntry(closet.device, third, 'Move up');
  await expectCloset(closet, inSizeM([third, second, first]));

  await editEntry(closet.device, second, 'Remove');
  await eventually(() => closetOnScreen(closet.device), inSizeM([third, first]));
  await closet.device.tap('Undo');
  await expectCloset(closet, inSizeM([third, second, first]));
});

test('with too many pieces, one tap keeps the top and moves the rest to Favorites', async () => {
  const items = await stage.items(5);
  const closet = await closetOf(items);
  await closet.device.tap('Keep top 4');

  await expectCloset(closet, inSizeM(items.slice(0, 4)));
  await closet.device.tap('Favorites', 'radio');
  assert.equal(
    await closet.device.control('checkbox', `Favorite ${items[4].name}`).isChecked(),
    true,
  );
});

test('a full closet opens, and keeping its top can be undone', async () => {
  const items = await stage.items(50);
  const closet = await closetOf(items);
  await closet.device.tap('Keep top 4');
  await closet.device.tap('Undo');

  await expectCloset(closet, inSizeM(items));
  await eventually(async () => (await closet.member.get('/favorites')).items, []);
});

test('she swaps a sold-out entry for a similar piece', async () => {
  const skirt = (name) => stage.item({ name, category: 'skirt' });
  const [wanted, similar] = [await skirt('Tulip Skirt'), await skirt('Column Skirt')];
  const closet = await closetOf([wanted]);
  await stage.ops.put(`/staff/items/${wanted.id}/stock`, { size: 'M', stock: 0 });

  await eventually(() => closetOnScreen(closet.device), ['Tulip Skirt, size M, unavailable']);
  await closet.device.tap('See other sizes and similar pieces');
  await closet.device.tap('Swap in Column Skirt');
  await expectCloset(closet, inSizeM([similar]));
});

test('a piece that sells out behind the confirm sheet is named, and nothing ships', async () => {
  const items = await stage.items(4);
  const { member, device } = await closetOf(items);
  await device.tap('Ship');
  await stage.ops.put(`/staff/items/${items[2].id}/stock`, { size: 'M', stock: 0 });
  device.expectRefusal(409, '/shipments');
  await device.tap('Confirm and ship');

  await device.see(/^No longer available$/);
  assert.deepEqual((await member.get('/shipments')).shipments, []);
});

test('she cancels a queued box and its pieces are back in her closet', async () => {
  const items = await stage.items(4);
  const closet = await closetOf(items);
  await closet.device.tap('Ship');
  await closet.device.tap('Confirm and ship');
  await closet.device.tap('Cancel box');
  await closet.device.tap('Yes, cancel it');
  await closet.device.see('This box didn’t count as your shipment.');
  await closet.device.tap('Back');

  await expectCloset(closet, inSizeM(items));
});
