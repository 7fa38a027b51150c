import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { plainFileName } from '@/domain/file-name';
import type { SourceFile } from '@/domain/importing';
import type { PickedFile } from '@/services/media/media.types';

export type FileChoice = 'one' | 'many' | 'folder';

function sourceOf(file: File, path: string): SourceFile {
  return { path, size: file.size, read: () => file.bytes() };
}

function filesIn(folder: Directory, prefix: string): SourceFile[] {
  return folder
    .list()
    .flatMap((entry) =>
      entry instanceof Directory ? filesIn(entry, `${prefix}${entry.name}/`) : sourceOf(entry, prefix + entry.name),
    );
}

/** Empty if the user cancels. Any type may be picked, since providers label CSV files in many ways. */
export async function pickSourceFiles(choice: FileChoice): Promise<SourceFile[]> {
  if (choice === 'folder') {
    const folder = await Directory.pickDirectoryAsync().catch((error: Error) => {
      if (!/cancel/i.test(error.message)) throw error;
    });
    return folder ? filesIn(folder, '') : [];
  }
  const { assets } = await getDocumentAsync({ multiple: choice === 'many' });
  return (assets ?? []).map(({ uri, name }) => sourceOf(new File(uri), name));
}

/** The file is freed by whoever takes it. */
export function asPickedFile(name: string, bytes: Uint8Array): PickedFile {
  const file = new File(Paths.cache, plainFileName(`import-${name}`));
  file.write(bytes);
  return { uri: file.uri, name };
}
