export { ToastContext, useToast, type ToastOptions } from './useToast';
