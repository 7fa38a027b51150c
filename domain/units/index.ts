export * from './format-length';
export * from './typed-length';
export * from './units';
