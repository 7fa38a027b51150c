import type { UploadReply } from '@/domain/protocol/wire';
import { CallError, errorForReply, isRecord } from '@/services/http/call-error';
import type { HttpClient } from '@/services/http/http-client.service';

import { NoRoomError } from './media-errors';
import type { MediaApi, MediaFolder, Transfer } from './media.types';

/** A video may take an hour, so only a transfer that stands still times out. */
export const STALL_MS = 60_000;

async function untilStalled<Result>(
  { signal, onProgress }: Transfer,
  stallMs: number,
  start: (transfer: Transfer) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, stallMs);
  signal.addEventListener('abort', abort);
  if (signal.aborted) abort();
  try {
    return await start({
      signal: controller.signal,
      onProgress(bytes) {
        if (controller.signal.aborted) return;
        clearTimeout(timer);
        timer = setTimeout(abort, stallMs);
        onProgress(bytes);
      },
    });
  } catch (error) {
    if (error instanceof NoRoomError) throw error;
    throw new CallError(controller.signal.aborted && !signal.aborted ? 'timeout' : 'offline');
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abort);
    abort();
  }
}

function parsed(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

export function createMediaApi(http: HttpClient, folder: MediaFolder, stallMs = STALL_MS): MediaApi {
  const url = `${http.baseUrl}/attachments`;
  return {
    async upload({ id, parentType, parentId, fileName, mime }, name, transfer) {
      const request = { url, headers: http.authHeaders(), fields: { id, parentType, parentId, fileName }, mime };
      const { status, body, retryAfter } = await untilStalled(transfer, stallMs, (watched) =>
        folder.upload(name, { ...request, ...watched }),
      );
      const reply = parsed(body);
      const isStored = status < 300 && isRecord(reply) && reply.remoteId === id && isRecord(reply.row);
      if (!isStored) throw errorForReply(status, reply, retryAfter);
      return reply as unknown as UploadReply;
    },

    async download({ id, sizeBytes }, name, transfer) {
      const outcome = await untilStalled(transfer, stallMs, (watched) =>
        folder.download(name, sizeBytes, { url: `${url}/${id}`, headers: http.authHeaders(), ...watched }),
      );
      // A 200 of another size is a Wi-Fi portal's page or a cut-off file, and counts as being offline.
      if (outcome !== 'kept') throw errorForReply(outcome, null);
    },
  };
}
