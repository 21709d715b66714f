export { useDebounced } from './useDebounced';
export { useNow } from './useNow';
