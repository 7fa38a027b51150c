export * from './codes';
export * from './key-burst';
export * from './places';
