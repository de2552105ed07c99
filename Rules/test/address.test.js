import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ADDRESS } from '../../testing/world.js';
import { addressSchema } from '../schemas/account.js';

const isAccepted = (country, postalCode) =>
  addressSchema.safeParse({ ...ADDRESS, country, postalCode }).success;

test('a US address needs a ZIP code, however the country is written', () => {
  for (const country of ['United States', 'US', 'u.s.a.']) {
    for (const code of ['97201', ' 97201-1234 ', '972011234']) assert.ok(isAccepted(country, code));
    for (const code of ['abc', '9720']) assert.ok(!isAccepted(country, code));
  }
});

test('another country’s postal code is taken as written', () => {
  assert.ok(isAccepted('Canada', 'K1A 0B1'));
});
