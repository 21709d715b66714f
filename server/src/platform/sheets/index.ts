export * from './download';
export * from './sheet';
