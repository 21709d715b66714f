import { LIMITS } from '@anteroom/contract';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback';
import { InnerHeader } from '../../../components/headers';
import { SearchBox } from '../../../components/inputs';
import { Screen } from '../../../components/layout';
import { QueryState } from '../../../components/queries';
import { usePagedEndpoint } from '../../../hooks/api';
import { useDebounced } from '../../../hooks/time';
import { FoundVisits } from './FoundVisits';
import { TickedActions } from './TickedActions';

export function PersonalDataScreen() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [tickedIds, setTickedIds] = useState<ReadonlySet<string>>(new Set());
  const q = useDebounced(text.trim(), 400);
  const found = usePagedEndpoint(
    'findPersonalData',
    { query: { q, limit: LIMITS.page } },
    { enabled: q !== '', live: false, persist: false },
  );
  // A tick counts only while its visit is in the list, so nothing is erased unseen.
  const ticked = found.data?.filter(visit => tickedIds.has(visit.id)) ?? [];

  return (
    <Screen
      width="list"
      scroll={false}
      header={<InnerHeader title={t('security.person.title')} />}
      footer={ticked.length > 0 && <TickedActions visits={ticked} />}
    >
      <SearchBox
        autoFocus
        label={t('security.person.search')}
        maxLength={LIMITS.email}
        value={text}
        onChangeText={setText}
      />
      {q ? (
        <QueryState query={found}>
          {visits => (
            <FoundVisits
              visits={visits}
              tickedIds={tickedIds}
              onTick={setTickedIds}
              onMore={found.hasNextPage ? found.loadMore : undefined}
            />
          )}
        </QueryState>
      ) : (
        <EmptyState
          icon={UserSearch}
          title={t('security.person.start')}
          message={t('security.person.startHelp')}
        />
      )}
    </Screen>
  );
}
