import { HOUR } from '@anteroom/contract';
import { useCallback, useEffect, useState } from 'react';
import { ignore } from '../../utils/ignore';
import { useDevice } from '../services';

/** A shift: tomorrow's receptionist should not find today's visitor. */
const DRAFT_LIFE = 12 * HOUR;

interface Stored<Values> {
  values: Values;
  subject: string;
  savedAt: number;
}

/** Keeps half-typed values in the encrypted cache, which sign-out empties. A key holds its latest subject's. */
export function useDraft<Values>(key: string, subject: string) {
  const { cache } = useDevice();
  const [found, setFound] = useState<{ values?: Values }>();

  /** Without values, forgets the draft. */
  const keep = useCallback(
    (values?: Values) => {
      const writing = values
        ? cache.setItem(
            key,
            JSON.stringify({ values, subject, savedAt: Date.now() }),
          )
        : cache.removeItem(key);
      // The form still holds the text, and must work on without storage.
      writing.catch(ignore);
    },
    [cache, key, subject],
  );

  useEffect(() => {
    async function read() {
      const stored: Stored<Values> | null = JSON.parse(
        (await cache.getItem(key)) ?? 'null',
      );
      if (stored && Date.now() - stored.savedAt >= DRAFT_LIFE) {
        await cache.removeItem(key);
        return {};
      }
      return stored?.subject === subject ? stored : {};
    }
    read().then(setFound, () => setFound({}));
  }, [cache, key, subject]);

  return { isRead: !!found, saved: found?.values, keep };
}
