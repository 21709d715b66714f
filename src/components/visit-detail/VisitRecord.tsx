import { may, type VisitDetail } from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../hooks/dates';
import { useUser } from '../../hooks/session';
import { useNow } from '../../hooks/time';
import { dotted } from '../../utils/dotted';
import { StatusTag } from '../cards';
import { Portrait } from '../identity';
import { Section } from '../layout';
import { ReviewMatches } from '../reviews';
import { Timeline, useVisitWords } from '../visits';
import { MoreActions } from './MoreActions';
import { SignedText } from './SignedText';
import { VisitFacts } from './VisitFacts';

interface VisitRecordProps {
  visit: VisitDetail;
  onDeleted: () => void;
}

export function VisitRecord({ visit, onDeleted }: VisitRecordProps) {
  const { t } = useTranslation();
  const user = useUser();
  const words = useVisitWords();
  const dates = useDates();
  const now = useNow();
  const { label, tone } = words.tag(visit, now);
  const isHere = visit.status === 'checked_in' || visit.status === 'pending';
  const stay = isHere
    ? dates.elapsed(visit.checked_in_at ?? visit.created_at, now)
    : undefined;

  return (
    <>
      <Portrait
        name={words.name(visit)}
        ring={tone === 'success' ? 'primary' : tone}
      >
        <StatusTag tone={tone} label={dotted(label, stay)} />
        {isHere && visit.details_missing && (
          <StatusTag tone="warning" label={t('common.visit.detailsMissing')} />
        )}
      </Portrait>
      {may(user, 'review', visit, now) && <ReviewMatches visitId={visit.id} />}
      <VisitFacts visit={visit} />
      {visit.fields.map(field => {
        const answer = visit.answers[field.id];
        return (
          field.type === 'signature-acknowledge' &&
          !!answer && (
            <SignedText key={field.id} field={field} answer={answer} />
          )
        );
      })}
      <Section title={t('ledger.visit.timeline')}>
        <Timeline visit={visit} />
      </Section>
      <MoreActions visit={visit} onDeleted={onDeleted} />
    </>
  );
}
