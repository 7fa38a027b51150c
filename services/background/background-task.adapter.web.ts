/** A closed tab runs nothing. */
export async function setBackgroundSync(): Promise<void> {}
