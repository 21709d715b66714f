import type { VisitorKey } from '@anteroom/contract';

export type ScannedDetails = Partial<Record<VisitorKey, string>>;

/** All that is kept of a document. */
export interface Reading {
  details: ScannedDetails;
  /** The last day on which the document is valid, as YYYY-MM-DD. */
  expiresOn?: string;
}
