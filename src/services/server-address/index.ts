export { createServerAddress, type ServerAddress } from './server-address';
