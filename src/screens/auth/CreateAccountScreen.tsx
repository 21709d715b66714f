import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../types/routes';
import { AuthPage } from './AuthPage';
import { CodeRequestForm } from './CodeRequestForm';

export function CreateAccountScreen({
  navigation,
}: ScreenProps<'CreateAccount'>) {
  const { t } = useTranslation();
  return (
    <AuthPage title={t('auth.signUp.title')} message={t('auth.signUp.message')}>
      <CodeRequestForm
        request="signUp"
        onSent={email => navigation.navigate('ConfirmSignUp', { email })}
      />
    </AuthPage>
  );
}
