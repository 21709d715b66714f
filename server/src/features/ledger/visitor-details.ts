import type { Cipher } from '../../platform/crypto';
import type { VisitRow } from '../visits/read';
import type { StoredDetails } from '../visits/visitors';

/** A row's visitor alone, for reads that need no whole visit. Undefined once purged. */
export const detailsOf = (
  cipher: Cipher,
  row: Pick<VisitRow, 'visitor_id' | 'details_encrypted'>,
) =>
  row.visitor_id && row.details_encrypted
    ? cipher.open<StoredDetails>(row.visitor_id, row.details_encrypted)
    : undefined;
