import type { User } from '@anteroom/contract';
import { useMemo } from 'react';
import { useOptionalUser } from '../hooks/session';
import type { Audience } from '../types/routes';
import { siteMap } from './site-map';

function audienceOf(user: User | null): Audience {
  if (!user) {
    return 'signedOut';
  }
  return user.org_id ? user.role : 'noOrganisation';
}

/** A new map, with a new key, for each person and role. */
export function useSiteMap() {
  const user = useOptionalUser();
  const audience = audienceOf(user);
  const key = `${audience}:${user?.id}`;
  return useMemo(() => ({ ...siteMap(audience), key }), [audience, key]);
}
