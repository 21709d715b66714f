export * from './connect';
export * from './migrate';
export * from './silence';
export * from './sql';
export type * from './tables';
