import * as SecureStore from 'expo-secure-store';

import type { SessionVault } from './session.types';

// With the default, iOS refuses to read while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function vaultFor(key: string): SessionVault {
  return {
    // iOS keeps an app's keychain items when it is deleted.
    outlivesApp: true,
    read: () => SecureStore.getItemAsync(key, OPTIONS),
    write: (value) => SecureStore.setItemAsync(key, value, OPTIONS),
    clear: () => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}
