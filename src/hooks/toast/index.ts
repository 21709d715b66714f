export { ToastContext, useToast, type ToastOptions } from './useToast';
export { useFailureToast } from './useFailureToast';
export { useLeaveWith } from './useLeaveWith';
