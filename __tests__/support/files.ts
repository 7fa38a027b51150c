import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** A file that starts as its type does and is filled up to `bytes`. */
function startingWith(hex: string) {
  return (bytes = 2000) => Buffer.concat([Buffer.from(hex, 'hex'), Buffer.alloc(bytes, 'shelf')], bytes);
}

export const aJpeg = startingWith('ffd8ffe000104a46494600');
export const aHeic = startingWith('000000186674797068656963000000006d69663168656963');
export const aPdf = startingWith('255044462d312e370a');
export const anMp4 = startingWith('000000186674797069736f6d0000020069736f6d6d703431');

export function uploadForm(fields: Record<string, string>, bytes: Buffer, name = 'shelf.jpg', type = 'image/jpeg') {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.set(field, value);
  form.set('file', new Blob([new Uint8Array(bytes)], { type }), name);
  return form;
}

/** The names of all files under a server's media folder, partial uploads included. */
export function mediaFiles(dataDir: string) {
  return readdirSync(dataDir, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && entry.parentPath.startsWith(join(dataDir, 'media')))
    .map((entry) => entry.name);
}

/** Changes one byte of a file, as a failing disk does, and leaves its size. */
export function flipByte(path: string, at = 500) {
  const bytes = readFileSync(path);
  bytes.writeUInt8(bytes.readUInt8(at) ^ 0xff, at);
  writeFileSync(path, bytes);
}
