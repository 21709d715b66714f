export * from './endpoints';
export * from './roll-call';
