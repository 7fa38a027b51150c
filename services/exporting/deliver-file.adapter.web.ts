import type { OutFile } from './out-file';

/** It stays until the next export, since the browser may still be reading it. */
let lastUrl = '';

export async function deliverFile({ name, bytes, mimeType }: OutFile): Promise<void> {
  URL.revokeObjectURL(lastUrl);
  lastUrl = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: lastUrl, download: name }).click();
}
