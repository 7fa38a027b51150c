import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

import type { Storage } from '@/server/storage/storage';

import { incomingFolder, resumableFolder } from './files';

const HOUR_MS = 3_600_000;
const SWEEP_EVERY_MS = HOUR_MS / 6;

/** Another server may share the folder, so only a file that nobody has written to for this long is a leftover. */
const INCOMING_KEPT_MS = HOUR_MS;
/** A phone can lie without a signal over a weekend, and still resume. */
const RESUMABLE_KEPT_MS = 72 * HOUR_MS;

async function pathsIn(folder: string): Promise<string[]> {
  return (await readdir(folder).catch(() => [])).map((name) => join(folder, name));
}

async function removeIdle(folder: string, keptMs: number): Promise<void> {
  for (const path of await pathsIn(folder)) {
    // An upload's description is written once, and lasts as long as its bytes do.
    const written = await stat(path.replace(/\.json$/, ''))
      .catch(() => stat(path))
      .catch(() => null);
    if (written && Date.now() - written.mtimeMs > keptMs) await rm(path, { force: true, recursive: true });
  }
}

async function removeLeftovers(storage: Storage): Promise<void> {
  await removeIdle(incomingFolder(storage), INCOMING_KEPT_MS);
  for (const folder of await pathsIn(resumableFolder(storage))) await removeIdle(folder, RESUMABLE_KEPT_MS);
}

/** Removes what killed and abandoned uploads left behind, now and until the returned function is called. */
export async function keepRemovingLeftovers(storage: Storage, onError: (error: unknown) => void): Promise<() => void> {
  const sweep = (): Promise<void> => removeLeftovers(storage).catch(onError);
  await sweep();
  const timer = setInterval(sweep, SWEEP_EVERY_MS).unref();
  return () => clearInterval(timer);
}
