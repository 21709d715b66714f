export * from './letter';
export * from './mailer';
