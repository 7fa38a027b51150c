export * from './fixture-shapes';
export * from './pack-face';
export * from './stock-detail';
