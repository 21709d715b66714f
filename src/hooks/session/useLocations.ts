import { useMemo } from 'react';
import { useEndpoint } from '../api';

/** The organisation's locations: `all` of them, and the `open` ones that are not archived. */
export function useLocations() {
  const query = useEndpoint('listLocations', {}, { live: false });
  const lists = useMemo(() => {
    const all = query.data?.items ?? [];
    return { all, open: all.filter(location => !location.archived) };
  }, [query.data]);

  return { ...lists, query };
}
