import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../types/routes';
import { AuthPage } from './AuthPage';
import { CodeForm } from './CodeForm';

export function ResetPasswordScreen({
  route: { params },
}: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  return (
    <AuthPage title={t('auth.reset.title')} message={t('auth.reset.enterCode')}>
      <CodeForm
        key={params?.code}
        name="resetPassword"
        link={params}
        submitLabel={t('auth.reset.submit')}
      />
    </AuthPage>
  );
}
