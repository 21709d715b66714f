import type { EndpointName, Input, Reply } from '@anteroom/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { endpointKey } from '../../services/queries';
import { useServices } from '../services';
import { queryOptionsFor, type ReadOptions } from './read-options';

/** Reads an endpoint and keeps it fresh. Offline it has both `data` and `error`: show the data. */
export function useEndpoint<Name extends EndpointName>(
  name: Name,
  input: Input<Name>,
  options: ReadOptions = {},
): UseQueryResult<Reply<Name>> {
  const { api } = useServices();
  return useQuery<Reply<Name>>({
    queryKey: endpointKey(name, input),
    queryFn: ({ signal }) => api.call(name, input, { signal }),
    ...queryOptionsFor(input, options),
  });
}
