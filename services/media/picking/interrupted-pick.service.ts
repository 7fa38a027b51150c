import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Parent, PickedFile } from '@/services/media/media.types';

import { cameraFiles } from './camera.adapter';
import { isCamera, nameForCapture, pickFiles, takeUndeliveredFiles, type FileSource } from './pickers.adapter';

/* Android may end the app while the camera is in front. A note lets the next start finish the pick. */

interface PickNote {
  parent: Parent;
  source: FileSource;
  /** What the camera's folder held before. */
  olderUris: string[];
}

export interface FilePick extends Omit<PickNote, 'olderUris'> {
  files: PickedFile[];
}

type Store<Result> = (pick: FilePick) => Promise<Result>;

function keyOf(storageName: string): string {
  return `picking-for-${storageName}`;
}

/** Lets the user pick files, and keeps a note of it until `keep` is done with them. */
export function pickAndStore<Result>(
  storageName: string,
  purpose: Omit<FilePick, 'files'>,
  keep: Store<Result>,
): Promise<Result> {
  const note: PickNote = { ...purpose, olderUris: cameraFiles().map(({ uri }) => uri) };
  // Not awaited: a browser opens its picker only during the tap.
  const noted = AsyncStorage.setItem(keyOf(storageName), JSON.stringify(note));
  const forget = (): Promise<void> => AsyncStorage.removeItem(keyOf(storageName));
  noted.catch(() => undefined);
  return pickFiles(purpose.source)
    .then((files) => keep({ ...purpose, files }))
    .finally(() => noted.then(forget).catch(() => undefined));
}

/** The picker forgets a request when its process is killed, but the camera has still written the file. */
function leftByCamera({ source, olderUris }: PickNote): PickedFile[] {
  if (!isCamera(source)) return [];
  // The largest, since the picker's unfinished copy may lie beside it. A cancelled capture is empty.
  const [whole] = cameraFiles()
    .filter(({ uri, size }) => size > 0 && !olderUris.includes(uri))
    .sort((one, other) => other.size - one.size);
  return whole ? [{ uri: whole.uri, name: nameForCapture(source) }] : [];
}

/** Gives `keep` the files of a pick that the app did not live to finish, if there are any. */
export async function resumeInterruptedPick(storageName: string, keep: Store<void>): Promise<void> {
  const note = JSON.parse((await AsyncStorage.getItem(keyOf(storageName))) ?? 'null') as PickNote | null;
  if (!note) return;
  const delivered = await takeUndeliveredFiles();
  const files = delivered.length > 0 ? delivered : leftByCamera(note);
  if (files.length > 0) await keep({ ...note, files });
  await AsyncStorage.removeItem(keyOf(storageName));
}
