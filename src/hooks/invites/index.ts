export { useGroup } from './useGroup';
