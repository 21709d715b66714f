import { createContext, useContext } from 'react';
import type { Tone } from '../../themes';
import type { Offer } from '../../types/offer';

export interface ToastOptions {
  tone?: Tone;
  action?: Offer;
}

export const ToastContext = createContext<
  (message: string, options?: ToastOptions) => void
>(() => {});

export const useToast = () => useContext(ToastContext);
