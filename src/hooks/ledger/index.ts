export { useExport } from './useExport';
export { logSearch, useLogSearch } from './useLogSearch';
