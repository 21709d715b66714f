import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback';
import { ListGap } from '../../../components/layout';
import { ConfirmDialog } from '../../../components/sheets';
import { useAction, useEndpoint } from '../../../hooks/api';
import { useToast } from '../../../hooks/toast';
import { errorText } from '../../../services/api';

/** Offers to invite the people who were imported without an invitation. */
export function UninvitedNotice() {
  const { t } = useTranslation();
  const toast = useToast();
  const [isAsking, setIsAsking] = useState(false);
  const uninvited = useEndpoint(
    'listStaff',
    { query: { state: 'not_invited', limit: 1 } },
    { live: false },
  );
  const invite = useAction('inviteRemainingStaff', {
    onSuccess({ invited }) {
      setIsAsking(false);
      toast(t('manage.uninvited.sent', { count: invited }));
    },
  });
  if (!uninvited.data?.items.length) return null;

  return (
    <>
      <Notice
        tone="info"
        icon={Mail}
        message={t('manage.uninvited.notice')}
        action={{
          label: t('manage.uninvited.inviteAll'),
          onPress: () => setIsAsking(true),
        }}
      />
      <ListGap />
      <ConfirmDialog
        visible={isAsking}
        title={t('manage.uninvited.question')}
        message={t('manage.uninvited.consequence')}
        confirmLabel={t('manage.uninvited.inviteAll')}
        busy={invite.isPending}
        error={invite.error ? errorText(invite.error) : undefined}
        onConfirm={() => invite.mutate({ options: { timeoutMs: 120_000 } })}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
