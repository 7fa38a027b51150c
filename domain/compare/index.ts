export * from './difference';
export * from './differences';
export * from './make-equal';
export * from './steps';
