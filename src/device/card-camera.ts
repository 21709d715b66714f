import type { ComponentType, Ref } from 'react';

export interface CardPhoto {
  /** An address on this device. */
  uri: string;
  /** Deletes the photo and every copy made of it. */
  discard(): Promise<void>;
}

export interface Shutter {
  capture(): Promise<CardPhoto>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  label: string;
  onReady: () => void;
  onFailure: () => void;
}

export interface CardCamera {
  /** Opens a phone's own camera, or a browser's file chooser. Undefined if cancelled. */
  pick(): Promise<CardPhoto | undefined>;
  /** A live view that fills its parent, where the system has no camera screen of its own. */
  Viewfinder?: ComponentType<ViewfinderProps>;
}
