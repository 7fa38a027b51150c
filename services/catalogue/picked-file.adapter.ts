import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Hands over the picked file, then deletes the copy that the picker made in the cache. */
export async function withPickedFile<Result>(
  { uri }: DocumentPickerAsset,
  handle: (file: Pick<Blob, 'size' | 'arrayBuffer'>) => Promise<Result>,
): Promise<Result> {
  const copy = new File(uri);
  try {
    return await handle(copy);
  } finally {
    if (copy.exists) copy.delete();
  }
}
