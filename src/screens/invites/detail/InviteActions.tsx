import type { Visit } from '@anteroom/contract';
import AtSign from 'lucide-react-native/icons/at-sign';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../../components/buttons';
import { RescheduleSheet, useInviteWords } from '../../../components/invites';
import { useAction } from '../../../hooks/api';
import { useDevice } from '../../../hooks/services';
import { useFailureToast, useToast } from '../../../hooks/toast';
import { ReaddressSheet } from './ReaddressSheet';

// Any narrower, and a Spanish label breaks inside its word.
const BUTTON_WIDTH = 155;

interface InviteActionsProps {
  visit: Visit;
}

export function InviteActions({ visit }: InviteActionsProps) {
  const { t } = useTranslation();
  const { share } = useDevice();
  const toast = useToast();
  const onError = useFailureToast();
  const words = useInviteWords();
  const [sheet, setSheet] = useState<'window' | 'address'>();
  const close = () => setSheet(undefined);
  const params = { id: visit.id };

  const reschedule = useAction('rescheduleInvite');
  const resend = useAction('resendInvite', {
    onSuccess: () => toast(t('invites.detail.resending')),
    onError,
  });
  const sharePass = useAction('getPass', {
    refresh: false,
    async onSuccess({ url }) {
      const title = t('invites.detail.passOf', { name: words.name(visit) });
      const outcome = await share.text({ title, message: title, url });
      if (outcome === 'copied') toast(t('invites.detail.copied'));
    },
    onError,
  });

  return (
    <>
      <ButtonRow minWidth={BUTTON_WIDTH}>
        <Button
          compact
          variant="outline"
          icon={Share}
          label={t('invites.detail.share')}
          busy={sharePass.isPending}
          onPress={() => sharePass.mutate({ params })}
        />
        <Button
          compact
          variant="outline"
          icon={Send}
          label={t('invites.detail.resend')}
          busy={resend.isPending}
          onPress={() => resend.mutate({ params })}
        />
      </ButtonRow>
      <ButtonRow minWidth={BUTTON_WIDTH}>
        <Button
          compact
          variant="outline"
          icon={CalendarClock}
          label={t('invites.detail.reschedule')}
          onPress={() => setSheet('window')}
        />
        <Button
          compact
          variant="outline"
          icon={AtSign}
          label={t('invites.detail.readdress')}
          onPress={() => setSheet('address')}
        />
      </ButtonRow>
      {sheet === 'window' && (
        <RescheduleSheet
          visit={visit}
          message={t(
            visit.invite?.repeats
              ? 'groups.repeat.moveMessage'
              : 'invites.detail.moveMessage',
          )}
          onSave={body => reschedule.mutateAsync({ params, body })}
          onClose={close}
        />
      )}
      {sheet === 'address' && <ReaddressSheet visit={visit} onClose={close} />}
    </>
  );
}
