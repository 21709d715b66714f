import { useTranslation } from 'react-i18next';
import { InnerHeader } from '../../../components/headers';
import { Screen } from '../../../components/layout';
import type { ScreenProps } from '../../../types/routes';
import { StaffPane } from './StaffPane';

export function StaffMemberScreen({
  route,
  navigation,
}: ScreenProps<'StaffMember'>) {
  const { t } = useTranslation();
  return (
    <Screen header={<InnerHeader title={t('manage.member.title')} />}>
      <StaffPane id={route.params.id} onWithdrawn={() => navigation.goBack()} />
    </Screen>
  );
}
