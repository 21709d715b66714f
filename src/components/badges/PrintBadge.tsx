import { badgeCode, runsDesk, type Visit } from '@anteroom/contract';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../hooks/dates';
import { useDevice } from '../../hooks/services';
import { useUser } from '../../hooks/session';
import { useToast } from '../../hooks/toast';
import { Button } from '../buttons';
import { badgeLabel } from './Badge';

interface PrintBadgeProps {
  visit: Visit;
}

/** Draws nothing unless the visitor is on site at one of this user's desks. */
export function PrintBadge({ visit }: PrintBadgeProps) {
  const { t } = useTranslation();
  const { print } = useDevice();
  const user = useUser();
  const dates = useDates();
  const toast = useToast();
  const [busy, setBusy] = useState(false);
  const { visitor, checked_in_at: arrival } = visit;

  if (
    !visitor ||
    !arrival ||
    visit.status !== 'checked_in' ||
    !runsDesk(user, visit.location_id)
  ) {
    return null;
  }

  const words = {
    heading: t('rollCall.badge.heading'),
    name: visitor.full_name,
    company: visitor.company,
    host: t('rollCall.person.hostedBy', { name: visit.host.full_name }),
    date: dates.fullDay(arrival, visit.location.timezone),
    code: badgeCode(visit.id),
    hint: t('rollCall.badge.hint'),
  };

  function printBadge() {
    setBusy(true);
    print
      .label(badgeLabel(words))
      .catch(() => toast(t('rollCall.printFailed'), { tone: 'danger' }))
      .finally(() => setBusy(false));
  }

  return (
    <Button
      variant="outline"
      icon={Printer}
      label={t('rollCall.badge.print')}
      busy={busy}
      onPress={printBadge}
    />
  );
}
