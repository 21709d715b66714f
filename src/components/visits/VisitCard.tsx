import type { Visit } from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/time';
import { dotted } from '../../utils/dotted';
import { StatusCard, type StatusCardProps, type Tag } from '../cards';
import { useVisitWords } from './useVisitWords';

interface VisitCardProps extends Partial<StatusCardProps> {
  visit: Visit;
}

export function VisitCard({ visit, ...card }: VisitCardProps) {
  const { t } = useTranslation();
  const words = useVisitWords();
  const now = useNow();
  const status = words.tag(visit, now);
  const missing: Tag = {
    label: t('common.visit.detailsMissing'),
    tone: 'warning',
  };
  return (
    <StatusCard
      tone={status.tone}
      title={words.name(visit)}
      subtitle={dotted(visit.visitor?.company, visit.host.full_name)}
      tags={
        visit.details_missing && visit.status === 'checked_in'
          ? [status, missing]
          : [status]
      }
      note={words.time(visit, now)}
      {...card}
    />
  );
}
