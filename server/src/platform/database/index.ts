export * from './connect';
export * from './migrate';
export * from './sql';
export type * from './tables';
