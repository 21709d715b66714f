import type { CardPhoto } from './card-camera';

export interface TextBox {
  top: number;
  left: number;
  width: number;
  height: number;
}

export interface RecognisedLine {
  text: string;
  box?: TextBox;
}

/** The lines of text and the barcodes found in a photo. */
export interface Recognition {
  lines: RecognisedLine[];
  barcodes: string[];
}

export interface TextRecognition {
  /** Loads the engine ahead of its first use. Absent where it is part of the app. */
  prepare?(): Promise<void>;
  /** Reads a photo on the device. An engine that knows its progress reports it, from 0 to 1. */
  recognise(
    photo: CardPhoto,
    onProgress: (share: number) => void,
  ): Promise<Recognition>;
}
