import { fold } from '@clothing-rental/rules/text';
import { COLUMNS } from './columns.js';

const exactKey = (heading) => fold(heading).replace(/[\s_-]/g, '');

// "Retail price ($)", "Colour" and "Photo:" name the same columns. Another currency does not.
const looseKey = (heading) =>
  exactKey(heading)
    .replace(/[([]?(us\$|usd|\$)[)\]]?$|[:*]$/, '')
    .replace('colour', 'color')
    .replace(/s$/, '');

function fieldsBy(keyOf) {
  const entries = Object.entries(COLUMNS).map(([field, { heading }]) => [keyOf(heading), field]);
  const fieldOfKey = new Map(entries);
  return (heading) => fieldOfKey.get(keyOf(heading));
}

const exactField = fieldsBy(exactKey);
const looseField = fieldsBy(looseKey);

/** The field that each heading names, if any. "Sizes" is another column where "Size" is there too. */
export function fieldsOf(headings) {
  const exact = headings.map(exactField);
  return headings.map((heading, place) => {
    const loose = looseField(heading);
    return exact[place] ?? (exact.includes(loose) ? undefined : loose);
  });
}

export function checkHeader({ row, fields }, problems) {
  for (const [field, { heading }] of Object.entries(COLUMNS)) {
    const count = fields.filter((other) => other === field).length;
    if (count === 0) problems.add(row, `The header has no “${heading}” column.`);
    if (count > 1) problems.add(row, `The header has more than one “${heading}” column.`);
  }
  problems.refuseIfAny();
}
