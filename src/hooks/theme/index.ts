export { useColors } from './useColors';
