export { ConfirmDialog } from './ConfirmDialog';
export { DiscardDialog } from './DiscardDialog';
export { Sheet } from './Sheet';
export { UnsavedGuard } from './UnsavedGuard';
