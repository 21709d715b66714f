export { useDates } from './useDates';
