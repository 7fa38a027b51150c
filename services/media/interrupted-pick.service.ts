import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Parent, PickedFile } from './media.types';
import { pickFiles, takeUndeliveredFiles, type FileSource } from './pickers.adapter';

/* Android may end the app while the camera is in front, and then hands the photo over at the next start. */

function keyOf(storageName: string): string {
  return `picking-for-${storageName}`;
}

/** As `pickFiles`, and notes meanwhile what the files are for. */
export function pickFilesFor(storageName: string, parent: Parent, source: FileSource): Promise<PickedFile[]> {
  // Not awaited: a browser opens its picker only during the tap.
  const noted = AsyncStorage.setItem(keyOf(storageName), JSON.stringify(parent));
  const forget = (): Promise<void> => AsyncStorage.removeItem(keyOf(storageName));
  noted.catch(() => undefined);
  return pickFiles(source).finally(() => noted.then(forget).catch(() => undefined));
}

/** The files of a pick that the app did not live to receive, or null. */
export async function resumeInterruptedPick(
  storageName: string,
): Promise<{ parent: Parent; files: PickedFile[] } | null> {
  const noted = await AsyncStorage.getItem(keyOf(storageName));
  if (noted === null) return null;
  const files = await takeUndeliveredFiles();
  await AsyncStorage.removeItem(keyOf(storageName));
  return { parent: JSON.parse(noted) as Parent, files };
}
