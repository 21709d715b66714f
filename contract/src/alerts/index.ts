export * from './alert';
export * from './endpoints';
export type * from './push-message';
