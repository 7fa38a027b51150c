export * from './fixture-shapes';
export * from './pack-face';
