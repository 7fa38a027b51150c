import { chromium, type BrowserContextOptions } from 'playwright-core';

import { findOnPath } from './find-on-path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** CHROMIUM_PATH, else one on the PATH, else the one that Playwright has downloaded. */
export function findChromium() {
  return process.env.CHROMIUM_PATH ?? findOnPath(NAMES, chromium.executablePath());
}

const launchOptions = (flags: string[]) => ({
  executablePath: findChromium(),
  args: ['--disable-quic', '--disable-gpu', ...flags],
});

/** Its contexts are private windows, which keep their files in the browser's memory. */
export function launchChromium(flags: string[] = []) {
  return chromium.launch(launchOptions(flags));
}

/** An ordinary window, whose files are on disk in `folder`. */
export function launchProfile(folder: string, options: BrowserContextOptions, flags: string[] = []) {
  return chromium.launchPersistentContext(folder, { ...launchOptions(flags), ...options });
}
