import { endpoints } from '@anteroom/contract';
import type { CodeLink } from '../../types/routes/auth';
import { useSchemaForm } from '../forms';
import { useDevice } from '../services';
import { usePreferences } from '../session';
import { useSignInAction } from './useSignInAction';

export type CodeFormName =
  'confirmSignUp' | 'resetPassword' | 'acceptInvitation';

/** The form that trades a mailed code and a new password for a sign-in. */
export function useCodeForm(name: CodeFormName, link: CodeLink) {
  const { traits } = useDevice();
  const { language } = usePreferences();
  const signIn = useSignInAction(name);

  return useSchemaForm({
    schema: endpoints[name].body,
    initialValues: {
      email: link?.email ?? '',
      code: link?.code ?? '',
      full_name: '',
      password: '',
      keep_signed_in: !traits.isShared,
      language,
    },
    onSubmit: body => signIn({ body }),
  });
}
