import type { ReactElement } from 'react';

export interface LabelCanvas {
  pointsPerMm: number;
  /** Called once the drawing has settled. */
  onReady: () => void;
}

export interface Label {
  name: string;
  widthMm: number;
  heightMm: number;
  /** It is drawn outside the app, so it can use none of the app's providers. */
  draw(canvas: LabelCanvas): ReactElement;
}

export interface PrintedDocument {
  name: string;
  /** A whole page that loads nothing and runs nothing. */
  html: string;
}

/** The system's print dialog, or its share sheet where printers are found there. */
export interface Print {
  label(label: Label): Promise<void>;
  document(document: PrintedDocument): Promise<void>;
}
