// Reads a length as people type it.

export const CM_PER_UNIT = { cm: 1, in: 2.54, m: 100 };

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const MARKS = {
  cm: String.raw`(?:cms?\.?|centimet(?:er|re)s?)`,
  in: String.raw`(?:"|''|ins?\.?|inch|inches)`,
  m: String.raw`(?:m\.?|met(?:er|re)s?)`,
};
const FEET_MARK = String.raw`(?:'|ft\.?|foot|feet)`;

const whole = (pattern) => new RegExp(`^${pattern}$`);

const BARE_NUMBER = whole(`-?${NUMBER}`);
const NUMBER_AND_MARK = whole(`(-?${NUMBER}) ?(.+)`);
const FEET_AND_INCHES = whole(`(\\d) ?${FEET_MARK}[ ,-]*(?:(${NUMBER}) ?${MARKS.in}?)?`);
// 5 6, 5-6, and 5"6' with its marks the wrong way round.
const LOOSE_FEET_AND_INCHES = whole(`([3-7])[ "-]+(${NUMBER}) ?(?:'|${MARKS.in})?`);
const METERS_AND_CM = whole(`([12]) ?(?:${MARKS.m}| ) ?(\\d\\d) ?${MARKS.cm}?`);
const DECIMAL_FEET = whole(`([3-7])(?:\\.(\\d+))? ?(?:${FEET_MARK}|${MARKS.in})?`);

// A tape is marked in halves, quarters, eighths and sixteenths.
const FRACTION = /(\d+)[ -](\d+)\/(2|4|8|16)(?!\d)/;

function asDecimal(typed, integer, above, below) {
  const fraction = Number(above) / Number(below);
  return fraction < 1 ? String(Number(integer) + fraction) : typed;
}

// Phone keyboards type curly quotes, many regions write a decimal comma, and 5'½" has 0 inches.
function normalize(typed) {
  return typed
    .replace(/[‘’′`´]/g, "'")
    .replace(/[“”″]/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/[¼-¾⅛-⅞]/g, (fraction) => ` ${fraction.normalize('NFKC')}`)
    .replace(/⁄/g, '/')
    .toLowerCase()
    .replace(/(\d),(\d)/, '$1.$2')
    .replace(/(\d)[.,](?!\d)/, '$1')
    .replace(/\s+/g, ' ')
    .replace(/' ?(?=\d\/)/, "'0 ")
    .replace(FRACTION, asDecimal)
    .trim();
}

function feetAndInches(match) {
  const inches = Number(match?.[2] ?? 0);
  if (!match || inches >= 12) return null;
  return { number: Number(match[1]) * 12 + inches, unit: 'in' };
}

function numberAndUnit(text) {
  if (BARE_NUMBER.test(text)) return { number: Number(text), unit: null };
  const [, number, mark] = NUMBER_AND_MARK.exec(text) ?? [];
  const unit = mark && Object.keys(MARKS).find((name) => whole(MARKS[name]).test(mark));
  return unit ? { number: Number(number), unit } : null;
}

/** @returns `{ number, unit }`, whose unit is null if none is written; or null if unreadable */
export function parseLength(typed) {
  const text = normalize(typed);
  return feetAndInches(FEET_AND_INCHES.exec(text)) ?? numberAndUnit(text);
}

/** The same for a height, where 5 6, 1m68, 1.68 and 168 each show their unit by their form. */
export function parseHeight(typed) {
  const text = normalize(typed);
  const metric = METERS_AND_CM.exec(text);
  if (metric) return { number: Number(metric[1] + metric[2]), unit: 'cm' };
  const length = feetAndInches(LOOSE_FEET_AND_INCHES.exec(text)) ?? parseLength(text);
  if (!length || length.unit) return length;
  if (/^[12]\./.test(text)) return { ...length, unit: 'm' };
  return length.number >= 100 ? { ...length, unit: 'cm' } : length;
}

/** For a height such as 5.6, which is either 5'6" or 5'7.2": its `feet`, and its `rest` if any. */
export function decimalFeetOf(typed) {
  const match = DECIMAL_FEET.exec(normalize(typed));
  return match && { feet: match[1], rest: match[2] };
}
