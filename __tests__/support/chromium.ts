import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium, type BrowserContextOptions } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** CHROMIUM_PATH, else one on the PATH, else the one that Playwright has downloaded. */
export function findChromium() {
  const onPath = (process.env.PATH ?? '').split(delimiter).flatMap((folder) => NAMES.map((name) => join(folder, name)));
  return process.env.CHROMIUM_PATH ?? [...onPath, chromium.executablePath()].find((path) => existsSync(path));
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
