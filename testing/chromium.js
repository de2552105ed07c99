import { chromium } from 'playwright-core';
import which from 'which';

export const NO_CHROMIUM =
  'Chromium was not found. Install it (Debian: apt-get install chromium) or set CHROMIUM to its path.';

export function findChromium() {
  const names = [process.env.CHROMIUM, 'chromium', 'chromium-browser', 'google-chrome'];
  return names
    .filter(Boolean)
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
}

export function launchBrowser() {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--disable-background-networking', '--disable-sync'],
  });
}
