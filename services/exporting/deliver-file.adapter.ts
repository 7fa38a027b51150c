import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { OutFile } from './out-file';

/** Opens the share sheet. The file stays in the cache, since the receiving app may read it later. */
export async function deliverFile({ name, bytes, mimeType, UTI }: OutFile): Promise<void> {
  const folder = new Directory(Paths.cache, 'exports');
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, UTI, dialogTitle: name });
}
