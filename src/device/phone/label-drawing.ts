import { createWatched } from '../../utils/signal';
import type { Label } from '../print';

interface Drawing {
  label: Label;
  finish(pngInBase64: Promise<string>): void;
}

/** The label that `LabelEasel` is drawing. */
export const drawing = createWatched<Drawing | null>(null);

export const drawAsPng = (label: Label) =>
  new Promise<string>(finish => drawing.set({ label, finish })).finally(() =>
    drawing.set(null),
  );
