// Builds the parts of dist/ whose sources have changed. `build server` leaves out the browser app.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { build } from 'esbuild';

import { dependencies } from '@/package.json';

import { buildWeb } from './build-web';
import { ROOT } from './run';

const SHARED_SOURCES = ['domain', 'package.json', 'package-lock.json', 'scripts/build.ts'];
const WEB_SOURCES = [
  ...['app', 'assets', 'components', 'constants', 'hooks', 'locales', 'public', 'services'],
  ...['app.config.ts', 'babel.config.js', 'global.css', 'index.ts', 'metro.config.js', 'tailwind.config.ts'],
  'scripts/build-web.ts',
];

function filesIn(source: string): string[] {
  if (!statSync(join(ROOT, source)).isDirectory()) return [source];
  return readdirSync(join(ROOT, source))
    .sort()
    .flatMap((name) => filesIn(join(source, name)));
}

function fingerprint(sources: string[]): string {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(filesIn)) hash.update(file).update(readFileSync(join(ROOT, file)));
  return hash.digest('hex');
}

async function buildIfStale(part: string, sources: string[], make: (folder: string) => Promise<void>): Promise<void> {
  const stamp = join(ROOT, 'dist', `${part}.stamp`);
  const current = fingerprint([...SHARED_SOURCES, ...sources]);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;
  rmSync(stamp, { force: true });
  await make(join(ROOT, 'dist', part));
  writeFileSync(stamp, current);
}

async function buildServer(folder: string): Promise<void> {
  await build({
    entryPoints: [join(ROOT, 'server/cli/main.ts')],
    outfile: join(folder, 'planogram.js'),
    bundle: true,
    // An installed server has only these. Any other package that it reaches is bundled.
    external: Object.keys(dependencies),
    platform: 'node',
    format: 'esm',
    target: 'node20',
  });
  writeFileSync(join(folder, 'package.json'), JSON.stringify({ type: 'module' }));
}

async function main(): Promise<void> {
  await buildIfStale('server', ['server'], buildServer);
  if (process.argv[2] !== 'server') await buildIfStale('web', WEB_SOURCES, buildWeb);
}

void main();
