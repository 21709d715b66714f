export * from './design';
export * from './endpoints';
export * from './entry';
export * from './field';
