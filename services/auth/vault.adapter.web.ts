import type { SessionVault } from './session.types';

/** A browser has no keychain. Its local storage is private to the origin and survives a restart. */
export function vaultFor(name: string): SessionVault {
  const key = `planogram-${name}`;
  return {
    read: async () => localStorage.getItem(key),
    write: async (value) => localStorage.setItem(key, value),
    clear: async () => localStorage.removeItem(key),
  };
}
