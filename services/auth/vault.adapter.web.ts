import type { SessionVault } from './session.types';

const KEY = 'planogram-session';

/** A browser has no keychain. Its local storage is private to the origin and survives a restart. */
export const vault: SessionVault = {
  read: async () => localStorage.getItem(KEY),
  write: async (value) => localStorage.setItem(KEY, value),
  clear: async () => localStorage.removeItem(KEY),
};
