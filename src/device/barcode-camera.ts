import type { ComponentType } from 'react';

export interface QrViewfinderProps {
  label: string;
  /** Called for each QR code in each frame, so many times for a code that stays in view. */
  onCode: (code: string) => void;
  onFailure: () => void;
}

export interface BarcodeCamera {
  /** A live view that fills its parent. The camera is on while it is mounted. */
  Viewfinder: ComponentType<QrViewfinderProps>;
  /** Tells of typing that no field has the focus to take, as a hand scanner's may be. Returns how to stop. */
  onStrayTyping?(listener: () => void): () => void;
}
