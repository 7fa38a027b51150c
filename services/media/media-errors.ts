import { MEGABYTE } from '@/domain/rows';

/** Nothing was kept, and the connection is not at fault. */
export class NoRoomError extends Error {
  constructor(lackingBytes?: number) {
    const advice = lackingBytes ? ` Free ${Math.ceil(lackingBytes / MEGABYTE)} MB and try again.` : '';
    super(`This device has no room for this file.${advice}`);
  }
}

export class MissingFileError extends Error {
  constructor() {
    super('The file is not on this device.');
  }
}

/** The file is in lasting storage, but its entry could not be written. The next start queues it. */
export class NotQueuedError extends Error {}
