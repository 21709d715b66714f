import type { Visit, VisitStatus } from '@anteroom/contract';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons';
import { Notice } from '../../../components/feedback';
import { ConfirmDialog } from '../../../components/sheets';
import { useAction } from '../../../hooks/api';
import { useToast } from '../../../hooks/toast';
import { errorText } from '../../../services/api';

interface EraseButtonProps {
  visits: Visit[];
}

export function EraseButton({ visits }: EraseButtonProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const [isAsking, setIsAsking] = useState(false);
  const erasure = useAction('erasePersonalData', {
    onSuccess({ count }) {
      setIsAsking(false);
      toast(t('security.erase.done', { count }));
    },
  });
  const body = { visit_ids: visits.map(visit => visit.id) };
  const anyIs = (...statuses: VisitStatus[]) =>
    visits.some(visit => statuses.includes(visit.status));

  return (
    <>
      <Button
        compact
        variant="danger"
        icon={Trash}
        label={t('security.erase.action')}
        onPress={() => {
          erasure.reset();
          setIsAsking(true);
        }}
      />
      <ConfirmDialog
        danger
        visible={isAsking}
        title={t('security.erase.question', { count: visits.length })}
        message={t('security.erase.consequence')}
        confirmLabel={t('security.erase.action')}
        busy={erasure.isPending}
        error={erasure.error ? errorText(erasure.error) : undefined}
        onConfirm={() => erasure.mutate({ body })}
        onCancel={() => setIsAsking(false)}
      >
        <Notice
          tone="warning"
          message={
            anyIs('checked_in', 'pending') && t('security.erase.present')
          }
        />
        <Notice
          tone="warning"
          message={anyIs('invited') && t('security.erase.invited')}
        />
      </ConfirmDialog>
    </>
  );
}
