export * from './columns';
export * from './endpoints';
export * from './rows';
