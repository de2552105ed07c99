import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CLOSET_LIMIT } from '../Rules/closet.js';
import { FIRST_LOAD_BUDGET, firstLoadBytes } from '../testing/appSizes.js';
import { PASSWORD } from '../testing/world.js';
import { closetOnScreen, closetOnServer, inSizeM } from './support/closet.js';
import { eventually, setStage } from './support/stage.js';

const CARD_COUNT = 1000;
// A phone's screen shows up to six cards.
const A_FEW_SCREENS = 30;

let items;
const stage = setStage(async () => {
  items = await stage.items(CARD_COUNT);
});

const hearts = (device) => device.control('checkbox', /^Favorite /);

/** From now on the app's requests are left hanging. */
const holdReplies = (device) => device.page.route('**/api/**', () => {});

test('the web build’s first load is within its budget', () => {
  const bytes = firstLoadBytes();
  assert.ok(bytes > 0 && bytes < FIRST_LOAD_BUDGET, `It is ${bytes} bytes.`);
});

test('the first screen needs no script but those of the first load', async () => {
  const device = await stage.newDevice({ serviceWorkers: 'block' });
  const page = await (await fetch(stage.url)).text();
  await device.page.route(
    ({ pathname }) => pathname.endsWith('.js') && !page.includes(pathname),
    () => {},
  );
  await device.restart();
  await device.signIn(await stage.member(), PASSWORD);
  await hearts(device).first().waitFor();
});

test('a returning member sees her grid, and can heart and add, before any reply', async () => {
  const member = await stage.member();
  const device = await stage.deviceOf(member, { serviceWorkers: 'block' });
  const label = await hearts(device).first().getAttribute('aria-label');
  const name = label.slice('Favorite '.length);
  await device.page.waitForFunction(
    (key) => ['"forYou"', '"closet"'].every((kind) => localStorage.getItem(key)?.includes(kind)),
    `cache:${member.id}`,
  );

  await holdReplies(device);
  await device.restart();
  await device.control('checkbox', label).check();
  await device.open(new RegExp(`${name}\\b`));
  await device.tap('Add size M to closet');
  await device.tap('In your closet · View');
  await eventually(() => closetOnScreen(device), [`${name}, size M`]);
  assert.deepEqual(await closetOnServer(member), []);
});

/** Runs in the page: scrolls the grid by a screen, and resolves to the cards then mounted. */
async function scrollGrid() {
  const mounted = () => [...document.querySelectorAll('[aria-label^="Favorite "]')];
  let scroller = mounted()[0];
  while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
  scroller.scrollTop += scroller.clientHeight;
  await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  return mounted().map((heart) => heart.ariaLabel);
}

test(
  'through 1,000 cards, only a few screens’ worth are ever mounted',
  { timeout: 600_000 },
  async (context) => {
    const device = await stage.deviceOf(await stage.member());
    await hearts(device).first().waitFor();
    const last = `Favorite ${items[0].name}`;
    const seen = new Set();
    while (!seen.has(last) && !context.signal.aborted) {
      const mounted = await device.page.evaluate(scrollGrid);
      assert.ok(mounted.length <= A_FEW_SCREENS, `${mounted.length} cards are mounted.`);
      mounted.forEach((label) => seen.add(label));
    }
    assert.ok(seen.size > CARD_COUNT / 2, `Only ${seen.size} cards went by.`);
  },
);

test('a full closet shows every row, and takes a swap', async () => {
  const member = await stage.member();
  const wanted = items.slice(0, CLOSET_LIMIT);
  await stage.fillCloset(member, wanted);
  const device = await stage.deviceOf(member);
  await device.tab('Closet');
  await eventually(() => closetOnScreen(device), inSizeM(wanted));

  await stage.ops.put(`/staff/items/${wanted[0].id}/stock`, { size: 'M', stock: 0 });
  await device.tap('See other sizes and similar pieces');
  await device.tap(/^Swap in /);
  await device.see(/^Swapped for /);
  await eventually(async () => {
    const { entries } = await member.get('/closet');
    return entries.filter((entry) => entry.available).length;
  }, CLOSET_LIMIT);
});
