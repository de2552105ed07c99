import { chromium } from 'playwright-core';
import { findChromium } from '../../testing/chromium.js';

export function launchBrowser() {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--disable-background-networking', '--disable-sync'],
  });
}
