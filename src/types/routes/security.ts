export type SecurityParams = {
  Security: undefined;
  Watchlist: undefined;
  NewWatchlistEntry: undefined;
  EditWatchlistEntry: { id: string };
  AuditTrail: undefined;
  Retention: undefined;
  PersonalData: undefined;
};
