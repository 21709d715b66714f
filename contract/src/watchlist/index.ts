export * from './endpoints';
export * from './entry';
