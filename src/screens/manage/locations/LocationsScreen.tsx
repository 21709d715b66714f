import { cityOf, type Location } from '@anteroom/contract';
import Archive from 'lucide-react-native/icons/archive';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons';
import { StatusCard } from '../../../components/cards';
import { EmptyState } from '../../../components/feedback';
import { InnerHeader } from '../../../components/headers';
import { Screen, Section } from '../../../components/layout';
import { QueryState } from '../../../components/queries';
import { Icon } from '../../../components/text';
import { useDates } from '../../../hooks/dates';
import { useIsWide } from '../../../hooks/layout';
import { useLocations } from '../../../hooks/session';
import { useNow } from '../../../hooks/time';
import type { ScreenProps } from '../../../types/routes';
import { dotted } from '../../../utils/dotted';

export function LocationsScreen({ navigation }: ScreenProps<'Locations'>) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const dates = useDates();
  const now = useNow();
  const { all, open, query } = useLocations();
  const archived = all.filter(location => location.archived);

  const addButton = (
    <Button
      compact={isWide}
      icon={Plus}
      label={t('manage.locations.add')}
      onPress={() => navigation.navigate('NewLocation')}
    />
  );
  function linesOf({ address, timezone }: Location) {
    const clock = dotted(cityOf(timezone), dates.time(now, timezone));
    return address
      ? { subtitle: address.replace(/\s*\n\s*/g, ', '), note: clock }
      : { subtitle: clock };
  }
  const cardOf = (location: Location) => (
    <StatusCard
      key={location.id}
      tone={location.archived ? 'neutral' : 'success'}
      leading={
        <Icon
          icon={location.archived ? Archive : MapPin}
          color="muted"
          size={24}
        />
      }
      title={location.name}
      {...linesOf(location)}
      onPress={() => navigation.navigate('EditLocation', { id: location.id })}
    />
  );

  return (
    <Screen
      width="list"
      header={
        <InnerHeader
          title={t('manage.locations.title')}
          right={isWide && addButton}
        />
      }
      footer={!isWide && addButton}
    >
      <QueryState query={query}>
        {() => (
          <>
            {open.map(cardOf)}
            {open.length === 0 && (
              <EmptyState
                icon={MapPin}
                title={t('manage.locations.none')}
                message={t('manage.locations.noneHelp')}
              />
            )}
            {archived.length > 0 && (
              <Section title={t('manage.locations.archived')}>
                {archived.map(cardOf)}
              </Section>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
