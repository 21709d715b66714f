export { useLocationNames } from './useLocationNames';
