export * from './clipboard';
export * from './copy-fixtures';
export * from './fill-depth';
export * from './replace-product';
export * from './shelves';
