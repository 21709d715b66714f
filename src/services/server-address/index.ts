export { createServerAddress, type ServerAddress } from './server-address';
export { serverAddressSchema } from './address-schema';
