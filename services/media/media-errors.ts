/** Nothing was kept, and the connection is not at fault. */
export class NoRoomError extends Error {
  constructor() {
    super('This device has no room for this file.');
  }
}

/** The file is in lasting storage, but its entry could not be written. The next start queues it. */
export class NotQueuedError extends Error {}
