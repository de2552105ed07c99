import assert from 'node:assert/strict';
import path from 'node:path';
import { after, afterEach, before } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { launchBrowser } from '../../testing/chromium.js';
import { startWorld } from '../../testing/server.js';
import { PASSWORD } from '../../testing/world.js';
import { createAccount } from '../../Server/services/accounts/credentials.js';

import { openDevice } from './device.js';

const WEB_BUILD = path.resolve(import.meta.dirname, '../../Mobile/dist');
const OPS = { email: 'ops@example.com', password: PASSWORD, displayName: 'Sample Ops' };

/**
 * Gives a test file the real server with the web build, and a browser. The returned stage has the
 * helpers of `openWorld` once the tests run. An uncaught error in the app fails the test.
 * @param prepare sets up what every test of the file needs
 */
export function setStage(prepare) {
  let browser;
  let devices = [];

  const stage = {
    async newDevice(options) {
      const device = await openDevice(browser, stage.url, options);
      devices.push(device);
      return device;
    },
    async deviceOf(account, options) {
      const device = await stage.newDevice(options);
      await device.signIn(account, PASSWORD);
      return device;
    },
    opsDevice: () => stage.deviceOf(OPS),
  };

  before(async () => {
    Object.assign(stage, await startWorld({ webRoot: WEB_BUILD }));
    await createAccount(stage.context, OPS, { role: 'ops' });
    await prepare?.();
    browser = await launchBrowser();
  });

  afterEach(async () => {
    const used = devices;
    devices = [];
    await Promise.all(used.map((device) => device.close()));
    const crashes = used.flatMap((device) => device.crashes);
    assert.deepEqual(crashes, []);
  });

  after(async () => {
    await browser?.close();
    await stage.stop?.();
  });

  return stage;
}

/** Waits until `read` gives the expected value. */
export async function eventually(read, expected, attemptsLeft = 200) {
  try {
    assert.deepEqual(await read(), expected);
  } catch (error) {
    if (attemptsLeft === 0) throw error;
    await sleep(100);
    await eventually(read, expected, attemptsLeft - 1);
  }
}
