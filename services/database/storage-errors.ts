/** A browser lets only one tab hold the database. */
export class SecondTabError extends Error {
  constructor() {
    super('The app is already open in another tab.');
  }
}

/** A browser can add database files only while the page loads. */
export class NoSpareFileError extends Error {
  constructor() {
    super('Reload this page to make room for another account. Nothing is lost.');
  }
}

/** The edit was refused before anything was written. */
export class InvalidEditError extends Error {}
