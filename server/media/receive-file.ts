import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { fileTypeFromFile } from 'file-type/node';

import { ATTACHMENT_TYPES, MAX_ATTACHMENT_BYTES, MEGABYTE, type AttachmentKind } from '@/domain/rows';
import { RequestRefusal } from '@/server/request-refusal';
import type { Storage } from '@/server/storage/storage';

import { mediaFolder } from './files';

/** Another server may share the folder, so only a file that nobody has written to for this long is a leftover. */
const ABANDONED_AFTER_MS = 3_600_000;

const ACCEPTED = Object.values(ATTACHMENT_TYPES).map(({ extension }) => extension.toUpperCase());

/** Variants that every viewer of the main type opens. */
const MAIN_TYPE_OF: Record<string, string> = { 'image/apng': 'image/png', 'video/x-m4v': 'video/mp4' };

export interface ReceivedFile {
  path: string;
  kind: AttachmentKind;
  mime: string;
  sizeBytes: number;
}

function incomingFolder(storage: Storage): string {
  return join(mediaFolder(storage), 'incoming');
}

export function checkSize(kind: AttachmentKind, bytes: number): void {
  const most = MAX_ATTACHMENT_BYTES[kind];
  if (bytes > most) throw new RequestRefusal(413, 'too_large', `The limit for ${kind}s is ${most / MEGABYTE} MB.`);
}

/** Runs `work` with a path for a file on its way in, and removes whatever is still there afterwards. */
export async function withIncomingPath<T>(storage: Storage, work: (path: string) => Promise<T>): Promise<T> {
  await mkdir(incomingFolder(storage), { recursive: true });
  const path = join(incomingFolder(storage), randomUUID());
  try {
    return await work(path);
  } finally {
    await rm(path, { force: true, recursive: true });
  }
}

/** Streams a file to `path` and flushes it. Its content decides its type; the claimed type must only not be a disguise. */
export async function receiveFile(source: Readable, claimedMime: string, path: string): Promise<ReceivedFile> {
  const claimedKind = ATTACHMENT_TYPES[claimedMime]?.kind;
  let sizeBytes = 0;
  async function* counted(chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
    for await (const chunk of chunks) {
      checkSize(claimedKind ?? 'video', (sizeBytes += chunk.length));
      yield chunk;
    }
  }
  await pipeline(source, counted, createWriteStream(path, { flush: true }));

  // A file that is cut off or corrupt can make the reader throw.
  const detected = (await fileTypeFromFile(path).catch(() => undefined))?.mime ?? '';
  const mime = MAIN_TYPE_OF[detected] ?? detected;
  const kind = ATTACHMENT_TYPES[mime]?.kind;
  if (!kind)
    throw new RequestRefusal(415, 'unsupported_type', `This file's content is none of ${ACCEPTED.join(', ')}.`);
  if (claimedKind && claimedKind !== kind) {
    throw new RequestRefusal(
      415,
      'unsupported_type',
      `This file was sent as ${claimedMime}, but its content is ${mime}.`,
    );
  }
  checkSize(kind, sizeBytes);
  return { path, kind, mime, sizeBytes };
}

/** Removes the partial uploads of a server that was killed. */
export async function removeAbandonedUploads(storage: Storage): Promise<void> {
  const folder = incomingFolder(storage);
  for (const name of await readdir(folder).catch(() => [])) {
    const file = await stat(join(folder, name)).catch(() => null);
    if (file && Date.now() - file.mtimeMs > ABANDONED_AFTER_MS)
      await rm(join(folder, name), { force: true, recursive: true });
  }
}
