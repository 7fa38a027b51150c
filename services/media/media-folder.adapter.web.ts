import { toHex } from '@exodus/bytes/hex.js';
import axios from 'axios';
import { openDB } from 'idb';

import { HEAD_BYTES } from '@/domain/media/content-type';
import { ATTACHMENT_TYPES } from '@/domain/rows';
import { toJpeg } from '@/services/media/picking/to-jpeg.adapter';

import { MissingFileError, NoRoomError } from './media-errors';
import type { MediaFolder, PickedFile } from './media.types';
import { rawRequest } from './raw-request';

const FILES = 'files';

async function blobOf({ blob, uri }: PickedFile): Promise<Blob> {
  return blob ?? (await fetch(uri)).blob();
}

/** A picked blob only points to the user's file, and in a private window IndexedDB stores just that pointer. */
function copyOf(blob: Blob): Promise<Blob> {
  return new Response(blob.stream()).blob();
}

/** A blob opens as the type that it carries, so that type comes from the checked name and never from the sender. */
function typedByName(name: string, blob: Blob): Blob {
  const [type] = Object.entries(ATTACHMENT_TYPES).find(([, { extension }]) => name.endsWith(`.${extension}`)) ?? [];
  return new Blob([blob], { type: type ?? 'application/octet-stream' });
}

/** In IndexedDB, since a picker's blob dies with the page. */
export async function openMediaFolder(storageName: string): Promise<MediaFolder> {
  const database = await openDB<{ [FILES]: { key: string; value: Blob } }>(`media-${storageName}`, 1, {
    upgrade: (created) => created.createObjectStore(FILES),
  });
  const urls = new Map<string, string>();

  async function read(name: string): Promise<Blob> {
    const blob = await database.get(FILES, name);
    if (!blob) throw new MissingFileError();
    return blob;
  }

  async function write(name: string, blob: Blob, durability: 'strict' | 'relaxed'): Promise<void> {
    const transaction = database.transaction(FILES, 'readwrite', { durability });
    await Promise.all([transaction.store.put(typedByName(name, blob), name), transaction.done]).catch(
      (error: Error) => {
        throw [error, transaction.error].some((cause) => cause?.name === 'QuotaExceededError')
          ? new NoRoomError()
          : error;
      },
    );
  }

  return {
    list: () => database.getAllKeys(FILES),
    async measure(file) {
      const blob = await blobOf(file);
      return { sizeBytes: blob.size, head: new Uint8Array(await blob.slice(0, HEAD_BYTES).arrayBuffer()) };
    },
    toJpeg,
    keep: async (name, file) => write(name, await copyOf(await blobOf(file)), 'strict'),
    release: ({ uri }) => URL.revokeObjectURL(uri),
    async uriOf(name) {
      const blob = await read(name);
      const url = urls.get(name) ?? URL.createObjectURL(blob);
      urls.set(name, url);
      return url;
    },
    blobOf: read,
    async checksumOf(name) {
      const digest = await crypto.subtle.digest('SHA-256', await (await read(name)).arrayBuffer());
      return { sha256: toHex(new Uint8Array(digest)) };
    },
    async remove(name) {
      await database.delete(FILES, name);
      URL.revokeObjectURL(urls.get(name) ?? '');
      urls.delete(name);
    },

    async upload(name, { url, headers, start, end, signal, onProgress }) {
      const data = (await read(name)).slice(start, end);
      return rawRequest({
        method: 'PATCH',
        url,
        data,
        headers,
        signal,
        onUploadProgress: ({ loaded }) => onProgress(loaded),
      });
    },

    async download(name, sizeBytes, { url, headers, signal, onProgress }) {
      const { status, data } = await axios.get<Blob>(url, {
        headers,
        signal,
        responseType: 'blob',
        validateStatus: null,
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      });
      if (status !== 200 || data.size !== sizeBytes) return status;
      // A copy can be fetched again, so it does not wait for the disk.
      await write(name, data, 'relaxed');
      return 'kept';
    },

    // The database stays open for a file that is still being saved.
    close: () => urls.forEach((url) => URL.revokeObjectURL(url)),
  };
}
