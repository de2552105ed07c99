import fc from 'fast-check';

const SEED = 20270106;
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const nested = (depth) => (depth === 0 ? [] : [nested(depth - 1)]);

// `String(value)` and `Number(value)` throw on this one.
const UNPRINTABLE = { toString: 1, valueOf: 1 };

/** For each JSON type, values that no field of that type can take. */
export const WRONG_VALUES = {
  string: [true, ['x'], UNPRINTABLE, 'a\0b', 'a\ud800', 'x'.repeat(3000)],
  number: ['many', [1], UNPRINTABLE, -1, 2 ** 31, 1e308],
  boolean: ['yes', 1, []],
  array: ['x', { length: 1e9 }, [null], nested(500), Array(600).fill('x')],
  object: ['x', 7, [1]],
};

/** Values that a field may take or refuse, so long as it does so cleanly. */
export const ODD_VALUES = {
  string: [null, '', '__proto__', `%_\\'"(👗`, UNKNOWN_ID],
  number: [null, 0, 0.5],
  boolean: [null],
  array: [null, []],
  object: [
    null,
    {},
    JSON.parse('{ "__proto__": { "role": "ops" }, "constructor": 1, "\\u0000": 1 }'),
  ],
};

/** As they stand in an address, already encoded. */
export const WRONG_IN_QUERY = ['a%00b', '9'.repeat(3000)];

export const ODD_IN_QUERY = [
  '-1',
  '1e308',
  '999999999999999',
  'constructor',
  '%E0%A4%A',
  '%ED%A0%80',
  '%25_%5C(%27',
  UNKNOWN_ID,
];

export const WRONG_IDS = [
  'undefined',
  '-1',
  '9'.repeat(30),
  '%00',
  '%E0%A4%A',
  '..%2F..',
  '__proto__',
];

export const UNKNOWN_IDS = [UNKNOWN_ID, '999999999999999'];

export const WRONG_JSON = [
  '{',
  '{"a":1}}',
  "{'a':1}",
  'null',
  '"text"',
  '\0',
  '['.repeat(50_000),
  // Latin-1, which would otherwise be stored as replacement characters.
  Buffer.from('{"a":"Zoë"}', 'latin1'),
];

export const WRONG_AUTHORIZATIONS = [
  'Bearer',
  'Basic eDp5',
  'Bearer a b',
  `Bearer ${'é'.repeat(2000)}`,
];

const randomValue = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' }));

/** The same values for the same `label` on every run, and others for another label. */
export function seededValues(label, count) {
  return fc.sample(randomValue, { seed: SEED + fc.hash(label), numRuns: count });
}
