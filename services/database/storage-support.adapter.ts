/** `secureAddress`: a browser withholds the others from a page that came over plain HTTP. */
export type StorageNeed = 'secureAddress' | 'files' | 'locks' | 'indexedDb' | 'webAssembly';

/** A phone has all that the app stores with. */
export async function missingStorage(): Promise<StorageNeed[]> {
  return [];
}
