export const navigation = { stores: 'Stores', products: 'Products', sync: 'Sync', account: 'Account' } as const;

export const badge = {
  conflicts_one: '{{count}} conflict',
  conflicts_other: '{{count}} conflicts',
  downloading: 'Downloading',
  offline: 'Offline. Edits are saved on this device',
  pending: '{{count}} pending',
  signInAgain: 'Sign in again to sync your edits',
  synced: 'Synced',
} as const;
