export type LedgerParams = {
  Dashboard: undefined;
  Log:
    | {
        status?: string;
        location_id?: string;
        host_id?: string;
        from?: string;
        to?: string;
      }
    | undefined;
  VisitDetail: { id: string };
};
