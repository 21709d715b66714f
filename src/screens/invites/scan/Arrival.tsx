import type { Visit } from '@anteroom/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { PrintBadge } from '../../../components/badges';
import { Verdict } from './Verdict';

interface ArrivalProps {
  visit: Visit;
}

export function Arrival({ visit }: ArrivalProps) {
  const { t } = useTranslation();
  return (
    <Verdict
      tone="success"
      icon={CircleCheck}
      title={t('common.events.checked_in')}
      name={visit.visitor?.full_name}
      detail={t('invites.scan.toSee', { host: visit.host.full_name })}
    >
      <PrintBadge visit={visit} />
    </Verdict>
  );
}
