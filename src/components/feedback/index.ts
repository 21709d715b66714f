export { EmptyState } from './EmptyState';
export { LoadingState } from './LoadingState';
export { Notice } from './Notice';
export { PermissionExplainer } from './PermissionExplainer';
export { ToastProvider } from './ToastProvider';
export { useAnnouncement } from './useAnnouncement';
