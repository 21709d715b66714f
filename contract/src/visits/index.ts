export * from './actions';
export * from './endpoints';
export * from './live-events';
export * from './timing';
export * from './visibility';
export * from './visit';
