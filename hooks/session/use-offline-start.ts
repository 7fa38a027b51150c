/** A phone app carries its own code, so it starts offline as it is. */
export function useOfflineStart(): void {}
