export * from './endpoints';
export * from './setup-changed';
