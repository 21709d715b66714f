import {
  isOverdue,
  OPEN_STATUSES,
  type Visit,
  type VisitStatus,
} from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../hooks/dates';
import type { Tone } from '../../themes';
import type { Tag } from '../cards';

const tones: Record<VisitStatus, Tone> = {
  invited: 'info',
  pending: 'warning',
  accepted: 'success',
  rejected: 'danger',
  checked_in: 'success',
  checked_out: 'neutral',
  cancelled: 'neutral',
  expired: 'neutral',
};

/** How a visit reads, the same on every screen. */
export function useVisitWords() {
  const { t } = useTranslation();
  const dates = useDates();
  return {
    name: (visit: Pick<Visit, 'visitor'>) =>
      visit.visitor?.full_name ?? t('common.visit.removed'),

    tag(visit: Visit, now: Date): Tag {
      if (visit.held && OPEN_STATUSES.some(status => status === visit.status)) {
        const label = t(
          visit.refused ? 'common.events.refused' : 'common.visit.held',
        );
        return { label, tone: 'danger' };
      }
      return isOverdue(visit, now)
        ? { label: t('common.visit.overdue'), tone: 'danger' }
        : {
            label: t(`common.status.${visit.status}`),
            tone: tones[visit.status],
          };
    },

    /** How long a pending visitor has waited; for the rest, the visit's time. */
    time: (visit: Visit, now: Date) =>
      visit.status === 'pending'
        ? dates.elapsed(visit.created_at, now)
        : dates.when(
            visit.checked_in_at ?? visit.scheduled_start ?? visit.created_at,
            visit.location.timezone,
            now,
          ),
  };
}
