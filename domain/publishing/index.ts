export * from './layout-text';
export * from './numbers';
export * from './publish';
export * from './standing';
export * from './target';
export * from './to-do';
