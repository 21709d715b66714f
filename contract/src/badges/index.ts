export * from './endpoints';
export * from './code';
