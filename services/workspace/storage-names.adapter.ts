import { Directory, Paths } from 'expo-file-system';

/** Each database has a folder of media under its name, made just before it. */
export async function listStorageNames(): Promise<string[]> {
  const media = new Directory(Paths.document, 'media');
  return media.exists ? media.list().map(({ name }) => name) : [];
}
