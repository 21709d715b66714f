import { MINUTE } from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../hooks/dates';
import { useNow } from '../../hooks/time';
import { Text } from '../text';

interface SavedAtProps {
  at: number;
}

/** How old a list is that can't be refreshed. */
export function SavedAt({ at }: SavedAtProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const now = useNow();
  // Data that stands in for a query still on its way has no time of its own.
  if (at === 0) {
    return null;
  }
  return (
    <Text variant="caption" color="muted" centered>
      {now.getTime() - at < MINUTE
        ? t('common.offline.updatedNow')
        : t('common.offline.updated', { age: dates.elapsed(at, now) })}
    </Text>
  );
}
