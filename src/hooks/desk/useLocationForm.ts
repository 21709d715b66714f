import { useEndpoint } from '../api';

/** Fetched anew for each visitor: an administrator may just have changed it. */
export const useLocationForm = (id = '') =>
  useEndpoint('getForm', { params: { id } }, { enabled: !!id, staleTime: 0 });
