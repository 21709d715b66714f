export { useConnection } from './useConnection';
