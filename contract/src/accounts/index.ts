export * from './endpoints';
export * from './user';
export * from './rules';
