import type { Input } from '@anteroom/contract';
import { usePagedEndpoint, type PagedOptions } from './usePagedEndpoint';

/** Visits without their answers, which no list shows and which may hold signatures. */
export const useVisitList = (
  query: Input<'listVisits'>['query'],
  options?: PagedOptions,
) =>
  usePagedEndpoint(
    'listVisits',
    { query: { ...query, omit: 'answers' } },
    options,
  );
