import { chromium } from 'playwright-core';
import which from 'which';

export const NO_CHROMIUM =
  'Chromium was not found. Install it (Debian: apt-get install chromium-headless-shell) or set CHROMIUM to its path.';

// The headless shell draws no toolbar around each page, and so takes about half the time.
const PROGRAMS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  return [process.env.CHROMIUM, ...PROGRAMS]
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
