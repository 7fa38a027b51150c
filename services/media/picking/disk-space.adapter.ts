import { Paths } from 'expo-file-system';

import { MEGABYTE } from '@/domain/rows';
import { NoRoomError } from '@/services/media/media-errors';

/** Files never take the room that edits need. */
const SPARE_BYTES = 20 * MEGABYTE;

export function checkRoomFor(bytes: number): void {
  // iOS gives null when it cannot tell.
  const lacking = bytes + SPARE_BYTES - (Paths.availableDiskSpace ?? Infinity);
  if (lacking > 0) throw new NoRoomError(lacking);
}
