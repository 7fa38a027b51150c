export const navigation = {
  stores: 'Stores',
  review: 'Review',
  products: 'Products',
  sync: 'Sync',
  account: 'Account',
  columns: {
    store: 'Store',
    code: 'Code',
    city: 'City',
    planograms: 'Planograms',
    offline: 'Offline',
    actions: 'Actions',
    product: 'Product',
    brand: 'Brand',
    category: 'Category',
    upc: 'UPC',
    sku: 'Article number',
    size: 'Size',
  },
} as const;

export const badge = {
  conflicts_one: '{{count}} conflict',
  conflicts_other: '{{count}} conflicts',
  downloading: 'Downloading',
  pending: '{{count}} pending',
  strip: {
    download: 'Downloading {{percent}}%. You can work meanwhile',
    offline: 'Offline. Edits are saved on this device',
    busy: 'Sync is delayed. Edits are saved on this device',
    signIn: 'Sign in again to sync your edits',
    refused: 'Sync was refused. Edits are saved on this device',
    outdated: 'The server needs an update. Edits are saved here',
    device: 'Sync has stopped. See Sync status',
  },
  synced: 'Synced',
} as const;
