import type { Visit } from '@anteroom/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EmptyState, Notice } from '../../../components/feedback';
import { Checkbox } from '../../../components/inputs';
import { ListGap, listStyles } from '../../../components/layout';
import { LongList } from '../../../components/lists';
import { FoundVisit } from './FoundVisit';

interface FoundVisitsProps {
  visits: Visit[];
  tickedIds: ReadonlySet<string>;
  onTick: (ids: ReadonlySet<string>) => void;
  /** Given while more visits match than are listed. */
  onMore?: () => void;
}

export function FoundVisits({
  visits,
  tickedIds,
  onTick,
  onMore,
}: FoundVisitsProps) {
  const { t } = useTranslation();
  if (visits.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('common.noMatches.title')}
        message={t('security.person.noMatches')}
      />
    );
  }

  function toggle(id: string) {
    const ids = new Set(tickedIds);
    if (!ids.delete(id)) ids.add(id);
    onTick(ids);
  }

  return (
    <>
      {onMore && (
        <Notice
          message={t('security.person.more')}
          action={{ label: t('security.person.showMore'), onPress: onMore }}
        />
      )}
      <Checkbox
        label={t('security.person.all', { total: visits.length })}
        value={visits.every(visit => tickedIds.has(visit.id))}
        onChange={all => onTick(new Set(all ? visits.map(({ id }) => id) : []))}
      />
      <LongList
        data={visits}
        keyExtractor={visit => visit.id}
        renderItem={({ item }) => (
          <FoundVisit
            visit={item}
            ticked={tickedIds.has(item.id)}
            onToggle={() => toggle(item.id)}
          />
        )}
        ItemSeparatorComponent={ListGap}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={listStyles.content}
      />
    </>
  );
}
