import type { Group, Visit } from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../hooks/dates';
import type { Tag } from '../cards';
import { useVisitWords } from '../visits';

/** How an invitation reads, the same on every screen. */
export function useInviteWords() {
  const { t } = useTranslation();
  const dates = useDates();
  const words = useVisitWords();
  return {
    name: words.name,

    window: ({
      scheduled_start: start,
      scheduled_end: end,
      location,
    }: Visit) =>
      start && end ? dates.span(start, end, location.timezone) : '',

    /** For a guest who is expected, what there is to know beyond that. */
    tag(visit: Visit, now: Date): Tag {
      const isExpected = visit.status === 'invited' && !visit.held;
      if (isExpected && visit.invite?.send_status === 'failed') {
        return { label: t('invites.mail.notSent'), tone: 'danger' };
      }
      return isExpected && visit.invite?.filled_ahead
        ? { label: t('invites.ready'), tone: 'success' }
        : words.tag(visit, now);
    },

    arrivals: ({ arrived, guests }: Group) =>
      t('groups.arrived', { arrived, guests }),
  };
}
