export * from './endpoints';
export * from './repeats';
