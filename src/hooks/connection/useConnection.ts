import type { ConnectionState } from '../../services/live';
import { useServices, useWatched } from '../services';

export const useConnection = (): ConnectionState =>
  useWatched(useServices().connection);
