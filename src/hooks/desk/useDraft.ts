import { HOUR } from '@anteroom/contract';
import { useCallback, useEffect, useState } from 'react';
import { ignore } from '../../utils/ignore';
import { useDevice } from '../services';

/** A shift: tomorrow's receptionist should not find today's visitor. */
const DRAFT_LIFE = 12 * HOUR;

interface Stored<Values> {
  values: Values;
  savedAt: number;
}

/** Keeps half-typed values in the encrypted cache, which sign-out empties. */
export function useDraft<Values>(key: string) {
  const { cache } = useDevice();
  const [found, setFound] = useState<{ values?: Values }>();

  /** Without values, forgets the draft. */
  const keep = useCallback(
    (values?: Values) => {
      const writing = values
        ? cache.setItem(key, JSON.stringify({ values, savedAt: Date.now() }))
        : cache.removeItem(key);
      // The form still holds the text, and must work on without storage.
      writing.catch(ignore);
    },
    [cache, key],
  );

  useEffect(() => {
    async function read() {
      const stored: Stored<Values> | null = JSON.parse(
        (await cache.getItem(key)) ?? 'null',
      );
      return stored && Date.now() - stored.savedAt < DRAFT_LIFE ? stored : {};
    }
    read().then(setFound, () => setFound({}));
  }, [cache, key]);

  return { isRead: !!found, saved: found?.values, keep };
}
