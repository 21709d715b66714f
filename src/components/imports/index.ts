export { ColumnsRow } from './ColumnsRow';
export { ColumnsSheet } from './ColumnsSheet';
