import { useEffect } from 'react';
import { createWatched } from '../../utils/signal';
import { useWatched } from '../services';

/** Export starts from this. As a route param it would stand in the address and the browser's history. */
export const logSearch = createWatched('');

/** The log's search text, which is forgotten when the log closes, as at sign-out. */
export function useLogSearch() {
  useEffect(() => () => logSearch.set(''), []);
  return [useWatched(logSearch), logSearch.set] as const;
}
