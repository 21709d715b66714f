import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconRow } from '../../components/cards';
import { ConfirmDialog } from '../../components/sheets';
import { useServices } from '../../hooks/services';

export function SignOutRow() {
  const { t } = useTranslation();
  const { session } = useServices();
  const [asking, setAsking] = useState(false);
  const signOut = useMutation({ mutationFn: session.signOut });

  return (
    <>
      <IconRow
        icon={LogOut}
        label={t('settings.signOut.title')}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        title={t('settings.signOut.question')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.title')}
        busy={signOut.isPending}
        onConfirm={signOut.mutate}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
