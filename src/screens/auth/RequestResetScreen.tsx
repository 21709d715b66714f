import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../types/routes';
import { AuthPage } from './AuthPage';
import { CodeRequestForm } from './CodeRequestForm';

export function RequestResetScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  return (
    <AuthPage title={t('auth.reset.title')} message={t('auth.reset.message')}>
      <CodeRequestForm
        request="forgotPassword"
        initialEmail={route.params?.email}
        onSent={email => navigation.navigate('ResetPassword', { email })}
      />
    </AuthPage>
  );
}
