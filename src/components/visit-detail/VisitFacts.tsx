import type { VisitDetail } from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../hooks/dates';
import { DetailRows } from '../cards';
import { IdNumber } from './IdNumber';

interface VisitFactsProps {
  visit: VisitDetail;
}

export function VisitFacts({ visit }: VisitFactsProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const {
    visitor,
    location,
    scheduled_start: start,
    scheduled_end: end,
  } = visit;

  const answers = visit.fields
    .filter(field => field.type !== 'signature-acknowledge')
    .map(({ id, label }) => {
      const answer = visit.answers[id];
      const isTick = typeof answer === 'boolean';
      return {
        label,
        value: isTick
          ? t(answer ? 'ledger.visit.yes' : 'ledger.visit.no')
          : typeof answer === 'string' && answer,
      };
    });

  return (
    <DetailRows
      rows={[
        { label: t('ledger.facts.company'), value: visitor?.company },
        { label: t('ledger.facts.host'), value: visit.host.full_name },
        { label: t('ledger.facts.purpose'), value: visit.purpose },
        { label: t('common.location.title'), value: location.name },
        {
          label: t('ledger.facts.scheduled'),
          value: start && end && dates.span(start, end, location.timezone),
        },
        { label: t('ledger.facts.email'), value: visitor?.email },
        { label: t('ledger.facts.phone'), value: visitor?.phone },
        {
          label: t('ledger.facts.idNumber'),
          value: visitor?.id_number && (
            <IdNumber key={visitor.id} visit={visit} />
          ),
        },
        ...answers,
        { label: t('ledger.facts.reason'), value: visit.rejected_reason },
        { label: t('ledger.facts.note'), value: visit.cancel_note },
      ]}
    />
  );
}
