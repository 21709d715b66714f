export * from './actions';
export * from './endpoints';
