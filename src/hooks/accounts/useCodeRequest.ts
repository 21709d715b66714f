import { useAction } from '../api';
import { usePreferences } from '../session';

export type CodeRequestName = 'signUp' | 'forgotPassword';

/** Asks the server to mail a code. */
export function useCodeRequest(name: CodeRequestName) {
  const { language } = usePreferences();
  const { mutateAsync } = useAction(name, { refresh: false });
  return (email: string) => mutateAsync({ body: { email, language } });
}
