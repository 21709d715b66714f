import { useAction } from '../api';
import { useServices } from '../services';

type SignInName =
  'signIn' | 'confirmSignUp' | 'resetPassword' | 'acceptInvitation';

/** Calls an endpoint that answers with tokens, and signs in with them. */
export function useSignInAction(name: SignInName) {
  const { session } = useServices();
  return useAction(name, {
    refresh: false,
    onSuccess: (tokens, { body }) =>
      session.begin(tokens, body.keep_signed_in !== false),
  }).mutateAsync;
}
