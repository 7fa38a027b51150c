/** SQLite's own files have random names here, but each database has a store of media under its name. */
export async function listStorageNames(): Promise<string[]> {
  // Firefox before version 126 cannot list them.
  const stores = (await indexedDB.databases?.()) ?? [];
  return stores.flatMap(({ name = '' }) => /^media-([0-9a-f]+)$/.exec(name)?.[1] ?? []);
}
