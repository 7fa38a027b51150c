export * from './findings';
export * from './progress';
export * from './reset';
export * from './visit';
