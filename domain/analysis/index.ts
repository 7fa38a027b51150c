export * from './highlight';
export * from './space';
export * from './warnings';
