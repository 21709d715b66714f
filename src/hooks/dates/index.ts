export { useDates } from './useDates';
export { useZoneMark } from './useZoneMark';
