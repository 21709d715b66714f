import { useEndpoint } from '../api';

export const useGroup = (id: string | null) =>
  useEndpoint('getGroup', { params: { id: id ?? '' } }, { enabled: !!id });
