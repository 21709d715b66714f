import type { Visit } from '@anteroom/contract';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { Button, LinkButton } from '../../../components/buttons';
import { useCheckout } from '../../../components/checkout';
import { useVisitWords } from '../../../components/visits';
import { Verdict } from './Verdict';

interface DepartureProps {
  visit: Visit;
  onDone: () => void;
}

/** Offers to check out someone whose code was shown while they are on site. */
export function Departure({ visit, onDone }: DepartureProps) {
  const { t } = useTranslation();
  const words = useVisitWords();
  const { checkOut, isPending, sheet } = useCheckout(onDone);
  return (
    <Verdict
      tone="info"
      icon={LogOut}
      title={t('invites.errors.already_checked_in')}
      name={words.name(visit)}
      detail={t('invites.scan.since', { time: words.time(visit, new Date()) })}
    >
      <Button
        label={t('invites.scan.checkOut')}
        busy={isPending}
        onPress={() => checkOut(visit)}
      />
      <LinkButton label={t('invites.scan.staying')} onPress={onDone} />
      {sheet}
    </Verdict>
  );
}
