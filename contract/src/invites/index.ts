export * from './codes';
export * from './endpoints';
export * from './scan';
export * from './series';
export * from './window';
