import type { Location } from '@anteroom/contract';
import Archive from 'lucide-react-native/icons/archive';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusCard } from '../../../components/cards';
import { InnerHeader } from '../../../components/headers';
import { Screen } from '../../../components/layout';
import { QueryState } from '../../../components/queries';
import { Icon, Text } from '../../../components/text';
import { useLocations } from '../../../hooks/session';
import { RetentionSheet } from './RetentionSheet';

export function RetentionScreen() {
  const { t } = useTranslation();
  const { all, query } = useLocations();
  const [chosen, setChosen] = useState<Location>();

  function cardOf(location: Location) {
    const count = location.retention_days;
    const icon = location.archived ? Archive : MapPin;
    return (
      <StatusCard
        key={location.id}
        tone={count ? 'success' : 'neutral'}
        leading={<Icon icon={icon} color="muted" size={24} />}
        title={location.name}
        subtitle={
          count
            ? t('security.retention.on', { count })
            : t('security.retention.off')
        }
        onPress={() => setChosen(location)}
      />
    );
  }

  return (
    <Screen
      width="list"
      header={<InnerHeader title={t('security.retention.title')} />}
    >
      <Text color="muted">{t('security.retention.help')}</Text>
      <QueryState query={query}>{() => all.map(cardOf)}</QueryState>
      {chosen && (
        <RetentionSheet
          location={chosen}
          onClose={() => setChosen(undefined)}
        />
      )}
    </Screen>
  );
}
