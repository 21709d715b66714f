import { useTranslation } from 'react-i18next';
import { NoDesk } from '../../../components/frames';
import { MainHeader } from '../../../components/headers';
import { Screen } from '../../../components/layout';
import { useLocationForm } from '../../../hooks/desk';
import { useDeskLocation } from '../../../hooks/session';
import { DeskBoard } from './DeskBoard';

export function DeskScreen() {
  const { t } = useTranslation();
  const { location, choices, choose } = useDeskLocation();
  // Fetched ahead, so that a walk-in opens at once and can be typed offline.
  useLocationForm(location?.id);
  return (
    <Screen
      width="full"
      scroll={false}
      offlineMessage={t('common.offline.desk')}
      header={
        <MainHeader
          title={location?.name ?? t('common.tabs.Desk')}
          timezone={location?.timezone}
          picker={
            location && {
              value: location.id,
              choices: choices.map(({ id, name }) => ({
                value: id,
                label: name,
              })),
              onChoose: choose,
            }
          }
        />
      }
    >
      {location ? (
        <DeskBoard key={location.id} locationId={location.id} />
      ) : (
        <NoDesk />
      )}
    </Screen>
  );
}
