export { readDocument } from './read-document';
export type { Reading, ScannedDetails } from './reading';
