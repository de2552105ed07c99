import assert from 'node:assert/strict';
import path from 'node:path';
import { after, afterEach, before } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createAccount } from '../../Server/services/accounts/credentials.js';
import { launchBrowser } from '../../testing/chromium.js';
import { startWorld } from '../../testing/server.js';
import { PASSWORD } from '../../testing/world.js';
import { openDevice } from './device.js';

const WEB_BUILD = path.resolve(import.meta.dirname, '../../Mobile/dist');

export const OPS = { email: 'ops@example.com', displayName: 'Sample Ops' };
export const STYLIST = { email: 'stylist@example.com', displayName: 'Sample Stylist' };

export const OFFLINE = "You're offline — try again when connected.";

/**
 * Gives a test file the real server with the web build, and a browser. The returned stage has the
 * helpers of `openWorld` once the tests run. An uncaught error or a console error fails the test.
 * @param prepare sets up what every test of the file needs
 * @param settings resolves to the server's settings to change
 */
export function setStage(prepare, settings) {
  let browser;
  let devices = [];

  const stage = {
    /** @param options those of `openDevice`, and the `refusals` to expect from the start */
    async newDevice({ refusals = [], ...options } = {}) {
      const device = await openDevice(browser, stage.url, options);
      devices.push(device);
      for (const refusal of refusals) device.expectRefusal(...refusal);
      await device.restart();
      return device;
    },
    /** A device with a session of its own, already signed in. */
    async deviceOf({ email }, options) {
      const session = await stage.visitor.post('/auth/login', { email, password: PASSWORD });
      const device = await stage.newDevice({ session, ...options });
      await device.control('heading').first().waitFor();
      return device;
    },
    opsDevice: (options) => stage.deviceOf(OPS, options),
    stylistDevice: (options) => stage.deviceOf(STYLIST, options),
  };

  before(async () => {
    Object.assign(stage, await startWorld({ webRoot: WEB_BUILD, ...(await settings?.()) }));
    await createAccount(stage.context, { ...OPS, password: PASSWORD }, { role: 'ops' });
    await createAccount(stage.context, { ...STYLIST, password: PASSWORD }, { role: 'stylist' });
    await prepare?.();
    browser = await launchBrowser();
  });

  afterEach(async () => {
    const used = devices;
    devices = [];
    const faults = used.flatMap((device) => device.faults);
    await Promise.all(used.map((device) => device.close()));
    assert.deepEqual(faults, []);
  });

  after(async () => {
    await browser?.close();
    await stage.stop?.();
  });

  return stage;
}

/** Waits until `read` gives the expected value. */
export async function eventually(read, expected, attemptsLeft = 300) {
  try {
    assert.deepEqual(await read(), expected);
  } catch (error) {
    if (attemptsLeft === 0) throw error;
    await sleep(100);
    await eventually(read, expected, attemptsLeft - 1);
  }
}
