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
    offline: 'Offline. Changes are saved on this device',
    busy: 'Sync is delayed. Changes are saved here',
    signIn: 'Sign in again to sync your changes',
    refused: 'Sync was refused. Changes are saved here',
    outdated: 'Server needs an update. Changes are saved here',
    device: 'Sync has stopped. See Sync status',
  },
  synced: 'Synced',
} as const;
