export { detailsToFill } from './details-to-fill';
export { readDocument } from './read-document';
export type { Reading, ScannedDetails } from './reading';
export { scanPhoto } from './scan-photo';
