/** Sent on the socket beside `visit.changed`, so that devices also forget the lists that they keep for offline. */
export const RECORDS_DELETED = 'records.deleted';
