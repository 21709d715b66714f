export { PrintBadge } from './PrintBadge';
