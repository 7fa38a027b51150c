import type { Checksum } from '@/domain/media/checksum';
import type { UploadReply } from '@/domain/protocol/wire';
import type { Attachment } from '@/domain/rows';

export type Parent = Pick<Attachment, 'parentType' | 'parentId'>;

/** A file in the app's cache, or a blob in a browser. It lasts only once it is attached. */
export interface PickedFile {
  uri: string;
  name: string;
  /** The length of a video. */
  seconds?: number;
  blob?: Blob;
}

/** `missing`: the device no longer has the file. `refused`: the server will not take it. `retries`: all are used. */
export interface UploadFailure {
  reason: 'missing' | 'refused' | 'retries';
  message: string;
}

/** A file of this user that no pull has brought back yet. Stored as JSON, so changing it takes a migration. */
export interface Upload {
  attachment: Attachment;
  /** Kept here because a parent that the server never accepted leaves no row to ask. */
  planogramId: string | null;
  /** Whether a request has ever left, so that the server may hold the file. */
  tried: boolean;
  /** Failed attempts since it was queued, since Retry, or since it last made progress. */
  failures: number;
  failure: UploadFailure | null;
}

export type UploadState = 'local' | 'uploading' | 'uploaded' | 'failed';

/** `waiting`: the server does not have the parent yet. `gone`: it was deleted or never accepted. */
export type ParentState = 'ready' | 'waiting' | 'gone';

export interface OutboxItem extends Upload {
  state: UploadState;
  parent: ParentState;
  /** The stamp that the server gave it, once it is `uploaded`. */
  stamp?: string;
}

export interface Transfer {
  signal: AbortSignal;
  onProgress(bytes: number): void;
}

export interface TransferRequest extends Transfer {
  url: string;
  headers: Record<string, string>;
}

export interface UploadTransfer extends Transfer {
  /** The clock that dated the file. */
  now(): Date;
}

/** A file's bytes from `start` up to `end`. */
export interface Piece {
  start: number;
  end: number;
}

export interface RawReply {
  status: number;
  body: string;
  /** By names in lower case. */
  headers: Record<string, string | undefined>;
}

/** One user's folder of lasting files. It takes names, never paths, since an update can move the app's folder. */
export interface MediaFolder {
  list(): Promise<string[]>;
  measure(file: PickedFile): Promise<{ sizeBytes: number; head: Uint8Array }>;
  toJpeg(file: PickedFile): Promise<PickedFile>;
  /** Takes the picked file over. */
  keep(name: string, file: PickedFile): Promise<void>;
  /** Frees a picked file, unless it was kept. */
  release(file: PickedFile): void;
  uriOf(name: string): Promise<string>;
  /** Only in a browser, where it is far quicker than fetching the URI. */
  blobOf?(name: string): Promise<Blob>;
  checksumOf(name: string): Promise<Checksum>;
  remove(name: string): Promise<void>;
  /** Sends the piece as the body of a PATCH. Resolves with any reply, and rejects if there is none. */
  upload(name: string, request: TransferRequest & Piece): Promise<RawReply>;
  /** Keeps the reply's body only if it has `sizeBytes`. Otherwise it resolves with the reply's status. */
  download(name: string, sizeBytes: number, request: TransferRequest): Promise<'kept' | number>;
  /** Only in a browser, where it ends the URIs that were handed out. */
  close?(): void;
}

/** Moves files between the media folder and the server. It rejects with a `CallError` or a `NoRoomError`. */
export interface MediaApi {
  /** Goes on from the bytes that the server already has. */
  upload(attachment: Attachment, name: string, transfer: UploadTransfer): Promise<UploadReply>;
  /** How many bytes of an unfinished upload the server holds. Null if it knows of none. */
  received(id: string, signal: AbortSignal): Promise<number | null>;
  /** Those of `ids` whose files the server has lost. */
  lostAmong(ids: string[], signal: AbortSignal): Promise<string[]>;
  download(attachment: Attachment, name: string, transfer: Transfer): Promise<void>;
}
