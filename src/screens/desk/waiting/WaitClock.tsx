import { HOUR, needsCallToHost, type Visit } from '@anteroom/contract';
import moment from 'moment-timezone';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback';
import { Text } from '../../../components/text';
import { useDates } from '../../../hooks/dates';
import { useNow } from '../../../hooks/time';

interface WaitClockProps {
  visit: Visit;
}

export function WaitClock({ visit }: WaitClockProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const now = useNow(1_000);
  // This device's clock may be behind the server's.
  const waited = Math.max(0, now.getTime() - Date.parse(visit.created_at));
  const reason = visit.unreachable ? 'unreached' : 'unanswered';
  return (
    <>
      <Text role="timer" variant="figure" color="warning" centered>
        {waited < HOUR
          ? moment.utc(waited).format('m:ss')
          : dates.elapsed(visit.created_at, now)}
      </Text>
      <Notice
        tone="warning"
        message={
          needsCallToHost(visit, now) &&
          t(`desk.call.${reason}`, { name: visit.host.full_name })
        }
      />
    </>
  );
}
