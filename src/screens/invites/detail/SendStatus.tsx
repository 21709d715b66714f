import { SEND_FAILURES, type Visit } from '@anteroom/contract';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import MailX from 'lucide-react-native/icons/mail-x';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback';
import { useDates } from '../../../hooks/dates';
import { useDevice } from '../../../hooks/services';

interface SendStatusProps {
  visit: Visit;
}

/** What became of the last mail to the guest. */
export function SendStatus({ visit: { invite, status } }: SendStatusProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const ownZone = useDevice().locale.timezone();
  const isNews =
    status === 'invited' ||
    (status === 'cancelled' && invite?.send_status !== 'sent');
  if (!invite || !isNews) return null;

  const failure = SEND_FAILURES.find(each => each === invite.send_failure);
  if (invite.send_status === 'sent' && invite.sent_at) {
    const time = dates.when(invite.sent_at, ownZone);
    const message = t('invites.mail.sent', { time });
    return <Notice tone="success" icon={MailCheck} message={message} />;
  }
  if (invite.send_status === 'failed') {
    const reason = status === 'cancelled' ? 'cancelled' : failure;
    const message = t(`invites.mail.failed.${reason ?? 'unreachable'}`);
    return <Notice tone="danger" icon={MailX} message={message} />;
  }
  return failure ? (
    <Notice
      tone="warning"
      icon={MailWarning}
      message={t('invites.mail.retrying')}
    />
  ) : (
    <Notice icon={Mail} message={t('invites.mail.queued')} />
  );
}
