import type { ComponentType, ReactNode } from 'react';

export interface WindowOverlayProps {
  children: ReactNode;
}

/** Fills the window, above any modal, without being a modal itself. */
export type WindowOverlay = ComponentType<WindowOverlayProps>;
