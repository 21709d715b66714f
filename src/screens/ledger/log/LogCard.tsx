import { VisitCard } from '../../../components/visits';
import { useNow } from '../../../hooks/time';
import type { LogRowProps } from './LogRow';
import { useStayTimes } from './useStayTimes';

export function LogCard(props: LogRowProps) {
  const { came, left } = useStayTimes(props.visit, useNow());
  return <VisitCard {...props} {...(left && { note: `${came}–${left}` })} />;
}
