import type { User } from '@anteroom/contract';
import { useState } from 'react';
import { useStored } from '../../redux';

export const useOptionalUser = () => useStored(state => state.account.user);

/** For screens behind Sign in. One that is still leaving after a sign-out keeps its user. */
export function useUser(): User {
  const current = useOptionalUser();
  const [first] = useState(current);
  const user = current ?? first;
  if (!user) throw new Error('useUser needs someone to be signed in');
  return user;
}
