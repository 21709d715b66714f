export * from './endpoint';
export * from './errors';
export * from './limits';
export * from './local-time';
export * from './problems';
export * from './roles';
export * from './search-text';
export * from './values';
