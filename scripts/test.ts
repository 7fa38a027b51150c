import { findChromium } from '@/__tests__/support/chromium';
import { findFirefox } from '@/__tests__/support/firefox';

import { run } from './run';
import { runJest } from './run-jest';

// Writes the route types that tsc checks links against.
run('npx expo customize tsconfig.json');
run('npx prettier --check .');
run('npx tsc --noEmit');
run('npx eslint --max-warnings 0 .');
run('npm run -s build');
if (!findChromium()) run('npx playwright-core install chromium');
runJest();
if (!findFirefox()) console.error('Skipped the main job in Firefox. To run it, install Firefox or set FIREFOX_PATH.');
