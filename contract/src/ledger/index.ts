export * from './endpoints';
export * from './periods';
