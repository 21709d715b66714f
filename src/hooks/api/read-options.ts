import { keepPreviousData } from '@tanstack/react-query';
import { cachingFor, type CachingOptions } from '../../services/queries';

export interface ReadOptions extends CachingOptions {
  enabled?: boolean;
  refetchInterval?: number | false;
  staleTime?: number;
  /** Shows the last reply while a new search or filter loads. */
  keepPrevious?: boolean;
}

export const queryOptionsFor = (
  input: object,
  { persist, live, keepPrevious, ...passedOn }: ReadOptions,
) => ({
  ...passedOn,
  ...cachingFor(input, { persist, live }),
  placeholderData: keepPrevious ? keepPreviousData : undefined,
});
