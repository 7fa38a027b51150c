import { createHash, randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { MediaFolder, PickedFile } from '@/services/media/media.types';

import { aJpeg } from './files';

/** Leaves a file in the `cache` folder of `root`, as a picker does. */
export function pickedFile(root: string, bytes: Buffer, name = 'shelf.jpg', seconds?: number): PickedFile {
  mkdirSync(join(root, 'cache'), { recursive: true });
  const uri = join(root, 'cache', randomUUID());
  writeFileSync(uri, bytes);
  return { uri, name, seconds };
}

/** A media folder on the real disk, under `root`, that talks to a server with Node's fetch. */
export async function openDiskFolder(root: string, storageName = 'user'): Promise<MediaFolder> {
  const folder = join(root, 'documents', storageName);
  mkdirSync(folder, { recursive: true });
  const at = (name: string) => join(folder, name);
  return {
    list: async () => readdirSync(folder),
    async measure({ uri }) {
      const head = readFileSync(uri);
      return { sizeBytes: head.length, head };
    },
    toJpeg: async ({ name }) => pickedFile(root, aJpeg(), name),
    keep: async (name, { uri }) => renameSync(uri, at(name)),
    release: ({ uri }) => rmSync(uri, { force: true }),
    uriOf: async (name) => at(name),
    checksumOf: async (name) => ({
      md5: createHash('md5')
        .update(readFileSync(at(name)))
        .digest('hex'),
    }),
    remove: async (name) => rmSync(at(name), { force: true }),
    async upload(name, { url, headers, start, end, signal }) {
      const body = readFileSync(at(name)).subarray(start, end);
      const reply = await fetch(url, { method: 'PATCH', headers, body, signal });
      return { status: reply.status, body: await reply.text(), headers: Object.fromEntries(reply.headers) };
    },
    async download(name, sizeBytes, { url, headers, signal }) {
      const reply = await fetch(url, { headers, signal });
      const bytes = Buffer.from(await reply.arrayBuffer());
      if (reply.status !== 200 || bytes.length !== sizeBytes) return reply.status;
      writeFileSync(at(name), bytes);
      return 'kept';
    },
  };
}
