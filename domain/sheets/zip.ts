import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import { MEGABYTE } from '@/domain/rows';

import { FileError } from './faults';
import type { Pace } from './pace';

export const MOST_FILES = 50_000;

/** Deflate packs up to a thousand to one, so this bounds what one piece can become. */
const BYTES_PER_PIECE = 16_000;

function orDamaged<Result>(work: () => Result): Result {
  try {
    return work();
  } catch (error) {
    throw error instanceof FileError ? error : new FileError('damaged');
  }
}

/** The size that the archive claims for each file, by its path. Nothing is unpacked. */
export function listZip(bytes: Uint8Array, mostMegabytes: number): Map<string, number> {
  const sizes = new Map<string, number>();
  let [count, total] = [0, 0];
  const note = ({ name, originalSize }: { name: string; originalSize: number }): false => {
    if (++count > MOST_FILES) throw new FileError('tooManyFiles', { limit: MOST_FILES });
    total += originalSize;
    if (total > mostMegabytes * MEGABYTE) throw new FileError('unpacksTooLarge', { limit: mostMegabytes });
    if (!name.endsWith('/')) sizes.set(name, originalSize);
    return false;
  };
  orDamaged(() => unzipSync(bytes, { filter: note }));
  return sizes;
}

/** Hands over the files in `sizes`, one at a time. One that outgrows its claimed size ends it at once. */
export async function unzipEach(
  bytes: Uint8Array,
  sizes: ReadonlyMap<string, number>,
  pace: Pace,
  take: (path: string, content: Uint8Array) => Promise<void> | void,
): Promise<void> {
  const awaited = new Map(sizes);
  const ready: [string, Uint8Array][] = [];
  let taken = 0;
  const reader = new Unzip((file) => {
    const size = awaited.get(file.name);
    if (size === undefined) return;
    awaited.delete(file.name);
    const content = new Uint8Array(size);
    let filled = 0;
    file.ondata = (error, piece, isLast) => {
      if (error) throw error;
      content.set(piece, filled);
      filled += piece.length;
      if (isLast && filled === size) ready.push([file.name, content]);
    };
    file.start();
  });
  reader.register(UnzipInflate);

  for (let at = 0; at < bytes.length; at += BYTES_PER_PIECE) {
    await pace(at / bytes.length);
    orDamaged(() => reader.push(bytes.subarray(at, at + BYTES_PER_PIECE), at + BYTES_PER_PIECE >= bytes.length));
    taken += ready.length;
    for (const [path, content] of ready.splice(0)) await take(path, content);
  }
  if (taken < sizes.size) throw new FileError('damaged');
}
