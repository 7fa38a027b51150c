import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The first of the named programs on the PATH, else `fallback` if that exists. */
export function findOnPath(names: string[], fallback: string) {
  const onPath = (process.env.PATH ?? '').split(delimiter).flatMap((folder) => names.map((name) => join(folder, name)));
  return [...onPath, fallback].find((path) => existsSync(path));
}
