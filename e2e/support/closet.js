import { eventually } from './stage.js';

const entriesOn = (device) => device.control('button').filter({ hasText: /Size \w+ · Edit/ });

/** The closet as the screen shows it, top to bottom: each entry's name and size. */
export async function closetOnScreen(device) {
  const rows = await entriesOn(device).evaluateAll((buttons) =>
    buttons.map((button) => ({ top: button.getBoundingClientRect().top, words: button.innerText })),
  );
  return rows
    .sort((first, second) => first.top - second.top)
    .map(({ words }) => {
      const [, name, size, mark] = /(.+)\nSize (\w+) · Edit(\nUnavailable)?/.exec(words);
      return `${name}, size ${size}${mark ? ', unavailable' : ''}`;
    });
}

export async function closetOnServer(member) {
  const { entries } = await member.get('/closet');
  return entries.map(({ item, size }) => `${item.name}, size ${size}`);
}

export function inSizeM(items) {
  return items.map((item) => `${item.name}, size M`);
}

export async function editEntry(device, item, action) {
  await entriesOn(device)
    .filter({ has: device.page.getByText(item.name, { exact: true }) })
    .click();
  await device.tap(action);
}

/** A new member on the 4-item plan, looking at these items in her closet. */
export async function openCloset(stage, items) {
  const member = await stage.member();
  await stage.fillCloset(member, items);
  const device = await stage.deviceOf(member, { path: '/closet' });
  await eventually(() => closetOnScreen(device), inSizeM(items));
  return { member, device };
}
