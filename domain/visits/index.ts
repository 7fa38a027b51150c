export * from './differences-text';
export * from './findings';
export * from './forms';
export * from './progress';
export * from './reset';
export * from './visit';
