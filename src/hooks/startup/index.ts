export { useStartup } from './useStartup';
