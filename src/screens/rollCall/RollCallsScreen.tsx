import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback';
import { InnerHeader } from '../../components/headers';
import { Screen } from '../../components/layout';
import { QueryState } from '../../components/queries';
import { Text } from '../../components/text';
import { useRollCalls, useRunsRollCalls } from '../../hooks/roll-call';
import { LocationCard } from './LocationCard';
import { PastReports } from './PastReports';
import { UnsentNotice } from './UnsentNotice';

export function RollCallsScreen() {
  const { t } = useTranslation();
  const { rosters, inProgress } = useRollCalls();
  const runsNone = !useRunsRollCalls() || rosters.data?.items.length === 0;

  return (
    <Screen
      header={<InnerHeader title={t('rollCall.title')} />}
      offlineMessage={t('rollCall.offline')}
    >
      <UnsentNotice />
      {runsNone ? (
        <EmptyState
          icon={Siren}
          title={t('rollCall.start.nowhere')}
          message={t('rollCall.start.nowhereHelp')}
        />
      ) : (
        <QueryState query={rosters}>
          {({ items }) => (
            <>
              <Text color="muted">{t('rollCall.start.help')}</Text>
              {items.map(roster => (
                <LocationCard
                  key={roster.location.id}
                  roster={roster}
                  inProgress={inProgress.find(
                    ({ location }) => location.id === roster.location.id,
                  )}
                />
              ))}
              <PastReports />
            </>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
