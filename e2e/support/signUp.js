import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../../testing/world.js';

/** Signs up on the Welcome screen, which leads to Fit Profile. Resolves to the account. */
export async function signUp(device) {
  const email = `${randomUUID()}@example.com`;
  await device.field('Name').fill('Sample Noor');
  await device.field('Email').fill(email);
  await device.field('Password').fill(PASSWORD);
  await device.tap('Create account');
  await device.seeTitle('Fit Profile');
  return { email };
}

export async function fillFitProfile(device) {
  for (const [label, size] of Object.entries({ Tops: 'M', Bottoms: '8', Dresses: '8' })) {
    await device.tap(new RegExp(`^${label} size`));
    await device.tap(size, 'radio');
  }
  await device.field('Height').fill('5’6”');
  await device.tap('Romantic', 'checkbox');
}
