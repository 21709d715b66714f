export { ConfirmDialog } from './ConfirmDialog';
export { Sheet } from './Sheet';
export { UnsavedGuard } from './UnsavedGuard';
