export * from './dashboard';
export * from './deletion';
export * from './endpoints';
export * from './export';
export * from './filters';
export * from './periods';
