import { Directory, File, FileMode, Paths, UploadType } from 'expo-file-system';

import { HEAD_BYTES } from '@/domain/media/content-type';
import { checkRoomFor } from '@/services/media/picking/disk-space.adapter';
import { toJpeg } from '@/services/media/picking/to-jpeg.adapter';

import type { MediaFolder } from './media.types';

/** Both platforms reject a download that is not a 2xx, and give the status only in these words. */
const REFUSED_DOWNLOAD = /response has status:? (\d{3})/;

/** Android's gallery hands out the user's original, as a `content:` URI, when it cannot tell a file's type. */
function isAppCopy(uri: string): boolean {
  return uri.startsWith('file:');
}

function deleteIfThere(file: File): void {
  if (file.exists) file.delete();
}

function partialFile(name: string): File {
  return new File(Paths.cache, `partial-${name}`);
}

function headOf(file: File): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(Math.min(HEAD_BYTES, file.size));
  } finally {
    handle.close();
  }
}

/** In the documents folder, which the system never empties, as it does the cache. */
export async function openMediaFolder(storageName: string): Promise<MediaFolder> {
  const folder = new Directory(Paths.document, 'media', storageName);
  folder.create({ intermediates: true, idempotent: true });
  const fileAt = (name: string): File => new File(folder, name);

  return {
    list: async () => folder.list().map(({ name }) => name),
    async measure({ uri }) {
      const file = new File(uri);
      return { sizeBytes: file.size, head: headOf(file) };
    },
    toJpeg,
    async keep(name, { uri }) {
      if (isAppCopy(uri)) return new File(uri).move(fileAt(name));
      // A part of a file must never be found under a lasting name.
      await new File(uri).copy(partialFile(name));
      await partialFile(name).move(fileAt(name));
    },
    release({ uri }) {
      if (isAppCopy(uri)) deleteIfThere(new File(uri));
    },
    uriOf: async (name) => fileAt(name).uri,
    remove: async (name) => deleteIfThere(fileAt(name)),

    async upload(name, { url, headers, fields, mime, signal, onProgress }) {
      const reply = await fileAt(name).upload(url, {
        uploadType: UploadType.MULTIPART,
        // A background session waits for a network without a word, and may start days later.
        sessionType: 'foreground',
        fieldName: 'file',
        mimeType: mime,
        parameters: fields,
        headers,
        signal,
        onProgress: ({ bytesSent }) => onProgress(bytesSent),
      });
      const retryAfter = Object.entries(reply.headers).find(([header]) => /^retry-after$/i.test(header))?.[1];
      return { status: reply.status, body: reply.body, retryAfter };
    },

    async download(name, sizeBytes, { url, headers, signal, onProgress }) {
      checkRoomFor(sizeBytes);
      // Android writes straight to the destination, and leaves a part of the file there if the download fails.
      try {
        await File.downloadFileAsync(url, partialFile(name), {
          headers,
          idempotent: true,
          signal,
          onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
        });
        if (partialFile(name).size !== sizeBytes) return 200;
        await partialFile(name).move(fileAt(name), { overwrite: true });
        return 'kept';
      } catch (error) {
        const status = REFUSED_DOWNLOAD.exec(String(error))?.[1];
        if (status) return Number(status);
        // A failed write reads just like a lost connection.
        checkRoomFor(0);
        throw error;
      } finally {
        deleteIfThere(partialFile(name));
      }
    },
  };
}
