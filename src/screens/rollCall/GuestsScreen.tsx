import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useWhileInView } from '../../components/alerts';
import { EmptyState, Notice } from '../../components/feedback';
import { InnerHeader } from '../../components/headers';
import { Screen, Section } from '../../components/layout';
import { QueryState } from '../../components/queries';
import { useEndpoint } from '../../hooks/api';
import { useServices } from '../../hooks/services';
import { GuestCard } from './GuestCard';

export function GuestsScreen() {
  const { t } = useTranslation();
  const guests = useEndpoint('listGuestsOnRollCall', {});
  useWhileInView(useServices().alerts.banners.lowerRollCalls);
  return (
    <Screen header={<InnerHeader title={t('rollCall.guests.title')} />}>
      <QueryState query={guests}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={ShieldCheck}
              title={t('rollCall.guests.none')}
              message={t('rollCall.guests.noneHelp')}
            />
          ) : (
            <>
              <Notice tone="warning" message={t('rollCall.guests.help')} />
              {items.map(({ location, people }) => (
                <Section
                  key={location.id}
                  title={t('rollCall.at', { location: location.name })}
                >
                  {people.map(guest => (
                    <GuestCard key={guest.id} guest={guest} />
                  ))}
                </Section>
              ))}
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
