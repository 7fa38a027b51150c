/** A browser lets only one tab hold the database. */
export class SecondTabError extends Error {
  constructor() {
    super('The app is already open in another tab.');
  }
}

/** The edit was refused before anything was written. */
export class InvalidEditError extends Error {}
