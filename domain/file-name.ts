/** Of up to four bytes each, they leave room for an ending within a file system's 255 bytes. */
const MOST_LETTERS = 60;

/** What a file system refuses or misreads, and what a file URL leaves as it is, so that Android's URI parser rejects it. */
const UNSAFE = /[\u0000-\u001f\u007f/\\:*?"<>|%#^`[\]{}\s]+/g;

/** Any text as a file name that every system takes. It may be empty. */
export function plainFileName(text: string): string {
  return [...text.replace(UNSAFE, ' ')]
    .slice(0, MOST_LETTERS)
    .join('')
    .replace(/^[\s.]+|[\s.]+$/g, '');
}
