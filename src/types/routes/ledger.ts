import type { Input } from '@anteroom/contract';

/** The log's four filters, as they stand in its address. Search text never does. */
export type LogFilters = Pick<
  Input<'listVisits'>['query'],
  'period' | 'from' | 'to' | 'location_id' | 'status' | 'host_id'
>;

export type LedgerParams = {
  Dashboard: Pick<LogFilters, 'location_id'> | undefined;
  Log: LogFilters | undefined;
  VisitDetail: { id: string };
  Export: LogFilters | undefined;
};
