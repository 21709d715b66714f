import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../types/routes';
import { AuthPage } from './AuthPage';
import { CodeForm } from './CodeForm';

export function AcceptInvitationScreen({
  route: { params },
}: ScreenProps<'AcceptInvitation'>) {
  const { t } = useTranslation();
  return (
    <AuthPage
      title={t('auth.invitation.title')}
      message={t('auth.invitation.enterCode')}
    >
      <CodeForm
        key={params?.code}
        name="acceptInvitation"
        link={params}
        submitLabel={t('auth.invitation.submit')}
      />
    </AuthPage>
  );
}
