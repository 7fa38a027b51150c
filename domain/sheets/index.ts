export * from './faults';
export * from './headers';
export * from './lengths';
export * from './pace';
export * from './rows';
export * from './table';
export * from './writer';
export * from './zip';
