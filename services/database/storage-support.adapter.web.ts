import type { StorageNeed } from './storage-support.adapter';

/** Some browsers have the call, and refuse it in a private window or when site data is blocked. */
async function opensFiles(): Promise<boolean> {
  try {
    await navigator.storage.getDirectory();
    return true;
  } catch {
    return false;
  }
}

/** What the app stores with and this browser lacks. */
export async function missingStorage(): Promise<StorageNeed[]> {
  if (!window.isSecureContext) return ['secureAddress'];
  const needs: [StorageNeed, unknown][] = [
    ['files', await opensFiles()],
    ['locks', navigator.locks],
    ['indexedDb', window.indexedDB],
    ['webAssembly', window.WebAssembly],
  ];
  return needs.filter(([, isThere]) => !isThere).map(([need]) => need);
}
