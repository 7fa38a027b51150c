import { Inflate, strFromU8 } from 'fflate';

import { MEGABYTE } from '@/domain/rows';

import { FileError } from './faults';

export const MOST_FILES = 50_000;

/** Deflate packs up to a thousand to one, so this bounds what one piece can become. */
const BYTES_PER_PIECE = 8000;

const SIGNATURES = { entry: 0x02014b50, end: 0x06054b50, end64Locator: 0x07064b50 };
const LONGEST_COMMENT = 0xffff;
const IN_ZIP64_FIELD = 0xffffffff;
const UTF8_FLAG = 0x800;
const DEFLATE = 8;

export interface PackedFile {
  /** What the archive claims that it unpacks to. */
  size: number;
  isDeflated: boolean;
  packed: Uint8Array;
}

export function orDamaged<Result>(work: () => Result): Result {
  try {
    return work();
  } catch (error) {
    throw error instanceof FileError ? error : new FileError('damaged');
  }
}

/**
 * Follows the archive's directory, as APPNOTE 4.3 lays it out. fflate does so only to unpack a file in one go, and
 * its streaming reader ends a file at any four bytes that look like a header.
 */
function* filesIn(archive: Uint8Array): Generator<[string, PackedFile]> {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.length);
  const short = (at: number): number => view.getUint16(at, true);
  const long = (at: number): number => view.getUint32(at, true);

  let end = archive.length - 22;
  while (long(end) !== SIGNATURES.end)
    if (archive.length - end-- > 22 + LONGEST_COMMENT) throw new FileError('damaged');
  const isZip64 = end >= 20 && long(end - 20) === SIGNATURES.end64Locator;

  for (let at = long(isZip64 ? long(end - 12) + 48 : end + 16); long(at) === SIGNATURES.entry;) {
    const extras = at + 46 + short(at + 28);
    const numbers = [long(at + 24), long(at + 20), long(at + 42)];
    let field = extras;
    while (numbers.includes(IN_ZIP64_FIELD) && short(field) !== 1) field += 4 + short(field + 2);
    const [size = 0, packedSize = 0, header = 0] = numbers.map((number) =>
      number === IN_ZIP64_FIELD ? long((field += 8) - 4) : number,
    );
    const start = header + 30 + short(header + 26) + short(header + 28);
    const path = strFromU8(archive.subarray(at + 46, extras), !(short(at + 8) & UTF8_FLAG));
    yield [path, { size, isDeflated: short(at + 10) === DEFLATE, packed: archive.subarray(start, start + packedSize) }];
    at = extras + short(at + 30) + short(at + 32);
  }
}

/** The files by their paths. Nothing is unpacked. */
export function listZip(archive: Uint8Array, mostMegabytes: number): Map<string, PackedFile> {
  const files = new Map<string, PackedFile>();
  let [count, total] = [0, 0];
  orDamaged(() => {
    for (const [path, file] of filesIn(archive)) {
      if (++count > MOST_FILES) throw new FileError('tooManyFiles', { limit: MOST_FILES });
      total += Math.max(file.size, file.packed.length);
      if (total > mostMegabytes * MEGABYTE) throw new FileError('unpacksTooLarge', { limit: mostMegabytes });
      if (!path.endsWith('/')) files.set(path, file);
    }
  });
  return files;
}

/** A file that outgrows its claimed size ends it at once. */
export function* unpackInPieces({ size, isDeflated, packed }: PackedFile): Generator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const inflater = new Inflate((piece) => ready.push(piece));
  let filled = 0;
  for (let at = 0; at < packed.length; at += BYTES_PER_PIECE) {
    const next = packed.subarray(at, at + BYTES_PER_PIECE);
    if (isDeflated) orDamaged(() => inflater.push(next, at + BYTES_PER_PIECE >= packed.length));
    for (const piece of isDeflated ? ready.splice(0) : [next]) {
      if ((filled += piece.length) > size) throw new FileError('damaged');
      yield piece;
    }
  }
  if (filled < size) throw new FileError('damaged');
}
