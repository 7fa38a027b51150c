import type { Checkpoint } from './queue.types';

/** For this long, a device can give a restored server its user's work back. */
const RECENT_MS = 30 * 86_400_000;

/** The stamp from which work counts as recent. It goes by the server's stamps, since the device's clock may be a year ahead. */
export function recentSince({ cursor }: Checkpoint): string {
  return new Date((Date.parse(cursor ?? '') || 0) - RECENT_MS).toISOString();
}
