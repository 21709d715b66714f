export * from './browser-app';
export * from './create-http';
export * from './mount-endpoint';
export * from './openapi';
export * from './refusal';
