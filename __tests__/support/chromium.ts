import { chromium, type BrowserContextOptions } from 'playwright-core';

import { findOnPath } from './find-on-path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** CHROMIUM_PATH, else one on the PATH, else the one that Playwright has downloaded. */
export function findChromium() {
  return process.env.CHROMIUM_PATH ?? findOnPath(NAMES, chromium.executablePath());
}

const launchOptions = () => ({ executablePath: findChromium(), args: ['--disable-quic', '--disable-gpu'] });

/** Its contexts are private windows, which keep their files in the browser's memory. */
export function launchChromium() {
  return chromium.launch(launchOptions());
}

/** An ordinary window, whose files are on disk in `folder`. */
export function launchProfile(folder: string, options: BrowserContextOptions) {
  return chromium.launchPersistentContext(folder, { ...launchOptions(), ...options });
}
