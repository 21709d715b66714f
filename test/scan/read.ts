import { readDocument } from '../../src/services/scan';

export const readLines = (...texts: string[]) =>
  readDocument({ lines: texts.map(text => ({ text })), barcodes: [] });

export const readCode = (code: string) =>
  readDocument({ lines: [], barcodes: [code] });
