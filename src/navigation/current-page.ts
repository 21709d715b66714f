import { Platform } from 'react-native';

/** Marks the entry of the open screen. A browser's button can't be "selected". */
export const currentPage = (isCurrent: boolean) =>
  Platform.OS === 'web'
    ? { 'aria-current': isCurrent && 'page' }
    : { 'aria-selected': isCurrent };
