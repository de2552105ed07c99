import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from '../config/settings.js';
import { startStandIn } from '../standIn/standIn.js';
import { createDatabase } from '../../testing/postgres.js';

test('with nothing set, the service has the product’s name and no links', () => {
  assert.deepEqual(readSettings({}).service, {
    name: 'Clothing Rental',
    supportEmail: null,
    privacyUrl: null,
    termsUrl: null,
  });
});

test('a setting that members could not use is refused by name', () => {
  const mistakes = {
    SERVICE_NAME: '  ',
    SUPPORT_EMAIL: 'help',
    PRIVACY_URL: 'javascript:alert(1)',
    TERMS_URL: 'example.com/terms',
  };
  for (const [name, value] of Object.entries(mistakes)) {
    assert.throws(() => readSettings({ [name]: value }), new RegExp(`${name}: must`));
  }
});

test('a visitor can read what the operator set', async (t) => {
  const cluster = process.env.TEST_DATABASE_URL;
  const server = await startStandIn({
    PORT: '0',
    STAND_IN_DATABASE_URL: cluster && (await createDatabase(cluster)),
    SERVICE_NAME: 'Second Wear',
    SUPPORT_EMAIL: 'help@example.com',
    PRIVACY_URL: 'https://example.com/privacy',
    TERMS_URL: 'https://example.com/terms',
  });
  t.after(() => server.stop());

  const reply = await fetch(`${server.url}/api/service`);
  assert.deepEqual(await reply.json(), {
    service: {
      name: 'Second Wear',
      supportEmail: 'help@example.com',
      privacyUrl: 'https://example.com/privacy',
      termsUrl: 'https://example.com/terms',
      sendsMail: false,
    },
  });
});
