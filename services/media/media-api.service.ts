import type { LostFilesReply } from '@/domain/media/lost-files';
import { errorForReply } from '@/services/http/call-error';
import type { HttpClient } from '@/services/http/http-client.service';
import { ResumableUploader } from '@/services/media/uploads/resumable.service';

import type { MediaApi, MediaFolder } from './media.types';
import { untilStalled } from './until-stalled';

/** A video may take an hour, so only a transfer that stands still times out. */
export const STALL_MS = 60_000;

export function createMediaApi(http: HttpClient, folder: MediaFolder, stallMs = STALL_MS): MediaApi {
  const url = `${http.baseUrl}/attachments`;
  const uploader = new ResumableUploader(http, folder, stallMs);
  return {
    upload: (attachment, name, transfer) => uploader.upload(attachment, name, transfer),
    received: (id, signal) => uploader.received(id, signal),

    async lostAmong(ids, signal) {
      const reply = await http.request<LostFilesReply>({
        method: 'POST',
        path: '/attachments/check',
        body: { ids },
        signal,
        expects: ({ lost }) => Array.isArray(lost),
      });
      return reply.lost;
    },

    async download({ id, sizeBytes }, name, transfer) {
      const outcome = await untilStalled(transfer, stallMs, (watched) =>
        folder.download(name, sizeBytes, { url: `${url}/${id}`, headers: http.authHeaders(), ...watched }),
      );
      // A 200 of another size is a Wi-Fi portal's page or a broken transfer, and counts as being offline.
      if (outcome !== 'kept') throw errorForReply(outcome, null);
    },
  };
}
