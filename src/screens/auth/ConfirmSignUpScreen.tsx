import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../types/routes';
import { AuthPage } from './AuthPage';
import { CodeForm } from './CodeForm';

export function ConfirmSignUpScreen({
  route: { params },
}: ScreenProps<'ConfirmSignUp'>) {
  const { t } = useTranslation();
  return (
    <AuthPage
      title={t('auth.signUp.title')}
      message={t('auth.signUp.enterCode')}
    >
      <CodeForm
        key={params?.code}
        name="confirmSignUp"
        link={params}
        submitLabel={t('auth.signUp.title')}
      />
    </AuthPage>
  );
}
