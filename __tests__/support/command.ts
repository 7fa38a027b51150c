import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { dependencies } from '@/package.json';

const ROOT = join(__dirname, '../..');

export interface Place {
  dataDir: string;
  databaseUrl?: string;
}

/** The `planogram` command as a process of its own, bundled from today's source. End with `remove`. */
export function buildCommand() {
  // Under node_modules, so that the bundle finds its packages.
  mkdirSync(join(ROOT, 'node_modules/.cache'), { recursive: true });
  const folder = mkdtempSync(join(ROOT, 'node_modules/.cache/planogram-'));
  const outfile = join(folder, 'server/planogram.mjs');
  const entryPoints = [join(ROOT, 'server/cli/main.ts')];
  const tsconfig = join(ROOT, 'tsconfig.json');
  const external = Object.keys(dependencies);
  buildSync({ entryPoints, outfile, tsconfig, bundle: true, external, platform: 'node', format: 'esm' });

  const launch = ({ dataDir, databaseUrl }: Place, args: string[], settings: object = {}) => {
    const env = {
      PORT: '0',
      DATA_DIR: dataDir,
      DATABASE_URL: databaseUrl,
      ...settings,
    } as unknown as NodeJS.ProcessEnv;
    const child = spawn(process.execPath, [outfile, ...args], { env });
    const output = { stdout: '', stderr: '' };
    child.stdout.on('data', (chunk) => (output.stdout += chunk));
    child.stderr.on('data', (chunk) => (output.stderr += chunk));
    return { child, output, ended: once(child, 'close').then(([code]) => ({ code, ...output })) };
  };

  return {
    run(place: Place, args: string[], { input = '', settings = {} } = {}) {
      const { child, ended } = launch(place, args, settings);
      child.stdin.on('error', () => undefined).end(input);
      return ended;
    },

    async serve(place: Place, settings = {}) {
      const { child, output, ended } = launch(place, ['serve'], settings);
      const url = await new Promise<string>((resolve, reject) => {
        child.stdout.on('data', () => {
          const address = /(http\S+)\n/.exec(output.stdout)?.[1];
          if (address) resolve(address);
        });
        void ended.then(({ stderr }) => reject(new Error(stderr)));
      });
      const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
        child.kill(signal);
        return ended;
      };
      return { url, pid: child.pid, output, stop };
    },

    remove: () => rmSync(folder, { recursive: true }),
  };
}
