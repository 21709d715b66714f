export * from './cipher';
export * from './keyring';
