import type { DeviceTimes } from '@/domain/protocol/edit-time';
import type { UploadReply } from '@/domain/protocol/wire';
import { MEGABYTE, type Attachment } from '@/domain/rows';
import { errorForReply, isRecord, type CallError } from '@/services/http/call-error';
import type { HttpClient } from '@/services/http/http-client.service';
import { MissingFileError } from '@/services/media/media-errors';
import type { MediaFolder, Piece, RawReply, Transfer, UploadTransfer } from '@/services/media/media.types';
import { rawRequest } from '@/services/media/raw-request';
import { untilStalled } from '@/services/media/until-stalled';

const PATH = '/attachments/uploads';

/**
 * A drop can cost a whole piece: a proxy may pass on only whole requests, and a browser sends a broken one again.
 * So pieces grow only while they go quickly.
 */
const FIRST_PIECE_BYTES = MEGABYTE / 4;
const QUICK_PIECE_MS = 1_500;
/** The most of a file that a phone holds in memory. */
const LARGEST_PIECE_BYTES = MEGABYTE;

function parsed(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

function errorFor({ status, body, headers }: RawReply): CallError {
  return errorForReply(status, parsed(body), headers['retry-after']);
}

/** A reply without one is a refusal, or a Wi-Fi portal's page. */
function offsetIn(reply: RawReply): number {
  const offset = Number.parseInt(reply.headers['upload-offset'] ?? '', 10);
  if (reply.status >= 300 || Number.isNaN(offset)) throw errorFor(reply);
  return offset;
}

/** Only a file that the server once had has an `editedAt`, and that is by the server's clock already. */
function timesOf({ editedAt, createdAt }: Attachment, now: Date): DeviceTimes {
  return editedAt ? { editedAt } : { editedAt: createdAt, sentAt: now.toISOString() };
}

/** Sends files by the tus protocol. An upload's address holds the attachment's id, so the device stores nothing. */
export class ResumableUploader {
  constructor(
    private readonly http: HttpClient,
    private readonly folder: MediaFolder,
    private readonly stallMs: number,
  ) {}

  async upload(
    attachment: Attachment,
    name: string,
    { signal, onProgress, now }: UploadTransfer,
  ): Promise<UploadReply> {
    const { id, parentType, parentId, fileName, sizeBytes } = attachment;
    let offset = (await this.received(id, signal)) ?? (await this.create(attachment, signal));
    let pieceBytes = FIRST_PIECE_BYTES;
    while (offset < sizeBytes) {
      const start = offset;
      const startedAt = performance.now();
      onProgress(start);
      const transfer = { signal, onProgress: (bytes: number) => onProgress(start + bytes) };
      offset = await this.sendPiece(id, name, { start, end: Math.min(sizeBytes, start + pieceBytes) }, transfer);
      const wasQuick = performance.now() - startedAt < QUICK_PIECE_MS;
      pieceBytes = wasQuick ? Math.min(LARGEST_PIECE_BYTES, 2 * pieceBytes) : FIRST_PIECE_BYTES;
    }
    const checksum = await this.folder.checksumOf(name);
    return this.http.request({
      method: 'POST',
      path: `${PATH}/${id}/finish`,
      body: { parentType, parentId, fileName, ...checksum, ...timesOf(attachment, now()) },
      signal,
      expects: ({ remoteId, row }) => remoteId === id && isRecord(row),
    });
  }

  /** How many bytes of an unfinished upload the server holds. Null if it knows of none. */
  async received(id: string, signal: AbortSignal): Promise<number | null> {
    const reply = await this.ask('HEAD', `${PATH}/${id}`, {}, signal);
    return reply.status === 404 || reply.status === 410 ? null : offsetIn(reply);
  }

  private async create({ id, mime, sizeBytes }: Attachment, signal: AbortSignal): Promise<0> {
    const metadata = `id ${btoa(id)},filetype ${btoa(mime)}`;
    const headers = { 'Upload-Length': String(sizeBytes), 'Upload-Metadata': metadata, 'Content-Type': 'text/plain' };
    const reply = await this.ask('POST', PATH, headers, signal);
    if (reply.status !== 201) throw errorFor(reply);
    return 0;
  }

  private async sendPiece(id: string, name: string, piece: Piece, transfer: Transfer): Promise<number> {
    const request = {
      url: `${this.http.baseUrl}${PATH}/${id}`,
      headers: this.headers({
        'Upload-Offset': String(piece.start),
        'Content-Type': 'application/offset+octet-stream',
      }),
      ...piece,
    };
    const reply = await untilStalled(transfer, this.stallMs, (watched) =>
      this.folder.upload(name, { ...request, ...watched }),
    );
    // A copy that is shorter than its entry says would otherwise be sent for ever.
    if (offsetIn(reply) <= piece.start) throw new MissingFileError();
    return offsetIn(reply);
  }

  private ask(method: string, path: string, headers: Record<string, string>, signal: AbortSignal): Promise<RawReply> {
    return untilStalled({ signal, onProgress: () => undefined }, this.stallMs, (watched) =>
      rawRequest({ method, url: this.http.baseUrl + path, headers: this.headers(headers), signal: watched.signal }),
    );
  }

  private headers(more: Record<string, string>): Record<string, string> {
    return { ...this.http.authHeaders(), 'Tus-Resumable': '1.0.0', ...more };
  }
}
