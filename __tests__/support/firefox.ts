import { findOnPath } from './find-on-path';

/** FIREFOX_PATH, else one on the PATH, else a Mac's. */
export function findFirefox() {
  return (
    process.env.FIREFOX_PATH ??
    findOnPath(['firefox-esr', 'firefox'], '/Applications/Firefox.app/Contents/MacOS/firefox')
  );
}
