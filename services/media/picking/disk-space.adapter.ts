import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';

import { MEGABYTE } from '@/domain/rows';
import { NoRoomError } from '@/services/media/media-errors';

/** Files never take the room that edits need. */
const SPARE_BYTES = 20 * MEGABYTE;

export async function checkRoomFor(bytes: number): Promise<void> {
  // Unlike `Paths.availableDiskSpace`, this counts what iOS can purge. It rejects when the system cannot tell.
  const lacking = bytes + SPARE_BYTES - (await getFreeDiskStorageAsync().catch(() => Infinity));
  if (lacking > 0) throw new NoRoomError(lacking);
}
