import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { plainFileName } from '@/domain/file-name';
import { nameWithExtension } from '@/domain/media/admit-file';
import { ATTACHMENT_TYPES, type Attachment } from '@/domain/rows';
import type { PickedFile } from '@/services/media/media.types';

const GRANT_READ_URI_PERMISSION = 1;

/** The viewer gets a copy, so that it shows the file's own name and cannot change an unsent original. */
async function namedCopy(uri: string, { fileName, mime }: Attachment): Promise<File> {
  const folder = new Directory(Paths.cache, 'viewed');
  // No viewer says when it is done with a copy, so each one stays until the next.
  if (folder.exists) folder.delete();
  folder.create();
  const name = nameWithExtension(plainFileName(fileName), ATTACHMENT_TYPES[mime]?.extension ?? '');
  const copy = new File(folder, name);
  await new File(uri).copy(copy, { overwrite: true });
  return copy;
}

/** The share sheet also offers to save a photo or a video to the gallery. */
export async function shareFile(uri: string, attachment: Attachment): Promise<void> {
  const copy = await namedCopy(uri, attachment);
  await shareAsync(copy.uri, { mimeType: attachment.mime, dialogTitle: attachment.fileName });
}

/** On Android it opens the app for the type. On iOS, or with no such app, it opens the share sheet. */
export async function openInSystemViewer(uri: string, attachment: Attachment): Promise<void> {
  if (Platform.OS !== 'android') return shareFile(uri, attachment);
  const { contentUri } = await namedCopy(uri, attachment);
  const intent = { data: contentUri, type: attachment.mime, flags: GRANT_READ_URI_PERMISSION };
  await startActivityAsync('android.intent.action.VIEW', intent).catch(() => shareFile(uri, attachment));
}

/** Opens the share sheet, where the user can keep a file outside the app. */
export function saveElsewhere({ uri, name }: PickedFile): Promise<void> {
  return shareAsync(uri, { dialogTitle: name });
}
