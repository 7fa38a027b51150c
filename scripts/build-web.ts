import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { API_PREFIXES } from '@/domain/protocol/wire';
import { MEGABYTE } from '@/domain/rows';

import { run } from './run';

/** The highest quality takes ten times as long to save a tenth. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 8 } };

async function writeServiceWorker(folder: string): Promise<void> {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: folder,
    swDest: join(folder, 'sw.js'),
    // The defaults would skip the bundle for its size, and SQLite and the icon font for their folder.
    globPatterns: ['**/*'],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 20 * MEGABYTE,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: API_PREFIXES.map((prefix) => new RegExp(`^${prefix}`)),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
  });
  if (warnings.length > 0) throw new Error(`The app would not open offline: ${warnings.join(' ')}`);
}

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

export async function buildWeb(folder: string): Promise<void> {
  // The browser app talks to the server that serves it, whatever a phone build is set to.
  run(`npx expo export --platform web --output-dir "${folder}"`, {
    EXPO_NO_DOTENV: '1',
    EXPO_PUBLIC_API_URL: undefined,
    NODE_ENV: 'production',
  });
  await writeServiceWorker(folder);
  const compressible = (await readdir(folder, { recursive: true })).filter((name) => /\.(js|css|wasm|ttf)$/.test(name));
  await Promise.all(compressible.map((name) => precompress(join(folder, name))));
}
