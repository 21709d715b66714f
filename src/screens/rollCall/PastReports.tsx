import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons';
import { StatusCard } from '../../components/cards';
import { Section } from '../../components/layout';
import { QueryState } from '../../components/queries';
import { Icon, Text } from '../../components/text';
import { usePagedEndpoint } from '../../hooks/api';
import { dotted } from '../../utils/dotted';
import { useRollCallWords } from './useRollCallWords';

export function PastReports() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useRollCallWords();
  const reports = usePagedEndpoint(
    'listRollCalls',
    { query: { limit: 10 } },
    { persist: false },
  );

  return (
    <Section title={t('rollCall.report.past')}>
      <QueryState query={reports}>
        {items =>
          items.length === 0 ? (
            <Text color="muted">{t('rollCall.report.none')}</Text>
          ) : (
            items.map(({ id, location, started_at, safe, total }) => (
              <StatusCard
                key={id}
                tone={safe === total ? 'success' : 'danger'}
                leading={<Icon icon={FileText} color="muted" />}
                title={t('rollCall.count', { safe, total })}
                subtitle={dotted(
                  location.name,
                  words.moment(started_at, location.timezone),
                )}
                onPress={() => navigation.navigate('RollCall', { id })}
              />
            ))
          )
        }
      </QueryState>
      {reports.hasNextPage && (
        <Button
          variant="outline"
          label={t('rollCall.report.more')}
          busy={reports.isFetchingNextPage}
          onPress={reports.loadMore}
        />
      )}
    </Section>
  );
}
