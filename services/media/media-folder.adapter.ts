import { Directory, File, FileMode, Paths, UploadType } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';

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

function bytesOf(file: File, start: number, end: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    // A file from Android's gallery may be a stream that cannot seek, and only its head is read.
    if (start > 0) handle.offset = start;
    return handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}

/** Holds the pieces and downloads that are under way. What a killed app left there goes at the next start. */
function scratchFolder(): Directory {
  return new Directory(Paths.cache, 'transfers');
}

function partialFile(name: string): File {
  // The system may empty the cache at any time.
  scratchFolder().create({ idempotent: true });
  return new File(scratchFolder(), name);
}

/** In the documents folder, which the system never empties, as it does the cache. */
export async function openMediaFolder(storageName: string): Promise<MediaFolder> {
  const folder = new Directory(Paths.document, 'media', storageName);
  folder.create({ intermediates: true, idempotent: true });
  if (scratchFolder().exists) scratchFolder().delete();
  const fileAt = (name: string): File => new File(folder, name);

  return {
    list: async () => folder.list().map(({ name }) => name),
    async measure({ uri }) {
      const file = new File(uri);
      return { sizeBytes: file.size, head: bytesOf(file, 0, Math.min(HEAD_BYTES, file.size)) };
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
    async checksumOf(name) {
      // Unlike `File.md5`, this reads a large video off the thread that answers taps.
      const info = await getInfoAsync(fileAt(name).uri, { md5: true });
      return info.exists ? { md5: info.md5 } : {};
    },
    remove: async (name) => deleteIfThere(fileAt(name)),

    async upload(name, { url, headers, start, end, signal, onProgress }) {
      // The native upload sends only whole files.
      const piece = partialFile(`piece-${name}`);
      try {
        piece.write(bytesOf(fileAt(name), start, end));
        const reply = await piece.upload(url, {
          httpMethod: 'PATCH',
          uploadType: UploadType.BINARY_CONTENT,
          // A background session waits for a network without a word, and may start days later.
          sessionType: 'foreground',
          headers,
          signal,
          onProgress: ({ bytesSent }) => onProgress(bytesSent),
        });
        const named = Object.entries(reply.headers).map(([header, value]) => [header.toLowerCase(), value]);
        return { status: reply.status, body: reply.body, headers: Object.fromEntries(named) };
      } finally {
        deleteIfThere(piece);
      }
    },

    async download(name, sizeBytes, { url, headers, signal, onProgress }) {
      await checkRoomFor(sizeBytes);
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
        await checkRoomFor(0);
        throw error;
      } finally {
        deleteIfThere(partialFile(name));
      }
    },
  };
}
