import { useVisitWords, VisitCard } from '../../../components/visits';
import { useNow } from '../../../hooks/time';
import type { LogRowProps } from './LogRow';
import { useStayTimes } from './useStayTimes';

export function LogCard(props: LogRowProps) {
  const { visit } = props;
  const now = useNow();
  const words = useVisitWords();
  const { came, left, withZone } = useStayTimes(visit, now);
  const time = left ? `${came}–${left}` : words.time(visit, now);
  return (
    <VisitCard
      {...props}
      note={visit.status === 'pending' ? time : withZone(time)}
    />
  );
}
