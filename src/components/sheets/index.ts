export { ConfirmDialog } from './ConfirmDialog';
export { DiscardDialog } from './DiscardDialog';
export { FormSheet } from './FormSheet';
export { Sheet } from './Sheet';
export { UnsavedGuard } from './UnsavedGuard';
export { ConfirmedRow } from './ConfirmedRow';
