import type { ComponentType, ReactNode } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, in no timezone. Empty while nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  /** The first and last dates on offer. */
  minimum?: string;
  maximum?: string;
  label: string;
  confirmLabel: string;
  cancelLabel: string;
  language: string;
  colorScheme: 'light' | 'dark';
  disabled?: boolean;
  onFocus?: () => void;
  onBlur?: () => void;
  /** The field as the app draws it. Pressing it opens the system's picker. */
  children: ReactNode;
}

export interface Pickers {
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
