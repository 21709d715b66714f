import { useTranslation } from 'react-i18next';
import { NoDesk } from '../../../components/frames';
import { InnerHeader } from '../../../components/headers';
import { Screen } from '../../../components/layout';
import { useDeskLocation } from '../../../hooks/session';
import { DeskList } from './DeskList';

export function CheckOutScreen() {
  const { t } = useTranslation();
  const { location } = useDeskLocation();
  return (
    <Screen
      width="list"
      scroll={false}
      header={<InnerHeader title={t('desk.checkout.title')} />}
    >
      {location ? (
        <DeskList searchable list="onSite" locationId={location.id} />
      ) : (
        <NoDesk />
      )}
    </Screen>
  );
}
