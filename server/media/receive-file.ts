import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { fileTypeFromFile } from 'file-type/node';

import type { Checksum } from '@/domain/media/checksum';
import { ATTACHMENT_TYPES, MAX_ATTACHMENT_BYTES, MEGABYTE, type AttachmentKind } from '@/domain/rows';
import { RequestRefusal } from '@/server/request-refusal';
import type { Storage } from '@/server/storage/storage';

import { digestOf } from './digests';
import { incomingFolder } from './files';

const ACCEPTED = Object.values(ATTACHMENT_TYPES).map(({ extension }) => extension.toUpperCase());

/** Variants that every viewer of the main type opens. */
const MAIN_TYPE_OF: Record<string, string> = { 'image/apng': 'image/png', 'video/x-m4v': 'video/mp4' };

export interface ReceivedFile {
  path: string;
  kind: AttachmentKind;
  mime: string;
  sizeBytes: number;
  sha256: string;
}

/** A file of no known type may yet turn out to be a video, which has the largest limit. */
export function checkSize(mime: string, bytes: number): void {
  const kind = ATTACHMENT_TYPES[mime]?.kind ?? 'video';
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

function unsupported(message: string): RequestRefusal {
  return new RequestRefusal(415, 'unsupported_type', message);
}

/** Checks a file that has arrived, by either way. Its content decides its type; the claimed one must be no disguise. */
export async function identifyFile(path: string, claimedMime: string): Promise<ReceivedFile> {
  const { size: sizeBytes } = await stat(path);
  if (sizeBytes === 0) throw unsupported('This file is empty.');
  // A file that is cut off or corrupt can make the reader throw.
  const detected = (await fileTypeFromFile(path).catch(() => undefined))?.mime ?? '';
  const mime = MAIN_TYPE_OF[detected] ?? detected;
  const kind = ATTACHMENT_TYPES[mime]?.kind;
  if (!kind) throw unsupported(`This file's content is none of ${ACCEPTED.join(', ')}.`);
  if ((ATTACHMENT_TYPES[claimedMime]?.kind ?? kind) !== kind) {
    throw unsupported(`This file was sent as ${claimedMime}, but its content is ${mime}.`);
  }
  checkSize(mime, sizeBytes);
  return { path, kind, mime, sizeBytes, sha256: await digestOf(path) };
}

/** Refuses a file that is not what its sender says it sent. Sending it again may well succeed. */
export async function checkAsSent(path: string, { sha256, md5 }: Checksum): Promise<void> {
  const differs = (sha256 && sha256 !== (await digestOf(path))) || (md5 && md5 !== (await digestOf(path, 'md5')));
  if (differs) throw new RequestRefusal(409, 'damaged', 'The file was damaged on its way. Send it again.');
}

/** Streams a file to `path`, flushes it and checks it. */
export async function receiveFile(source: Readable, claimedMime: string, path: string): Promise<ReceivedFile> {
  async function* counted(chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
    let sizeBytes = 0;
    for await (const chunk of chunks) {
      checkSize(claimedMime, (sizeBytes += chunk.length));
      yield chunk;
    }
  }
  await pipeline(source, counted, createWriteStream(path, { flush: true }));
  return identifyFile(path, claimedMime);
}
