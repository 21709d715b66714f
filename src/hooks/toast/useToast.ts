import { createContext, useContext } from 'react';
import type { Tone } from '../../themes';
import type { Offer } from '../../types/offer';

export interface ToastOptions {
  tone?: Tone;
  action?: Offer;
  /** Offers Undo as the action, which a keyboard's Ctrl+Z also takes. */
  onUndo?: () => void;
}

export const ToastContext = createContext<
  (message: string, options?: ToastOptions) => void
>(() => {});

export const useToast = () => useContext(ToastContext);
