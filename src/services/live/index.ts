export {
  createConnection,
  type Connection,
  type ConnectionState,
} from './connection';
export { createLive, type Live } from './live';
