import { OPEN_STATUSES, type Visit } from '@anteroom/contract';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/api';
import { useToast } from '../../hooks/toast';
import { errorText } from '../../services/api';
import { IconRow } from '../cards';
import { Notice } from '../feedback';
import { ConfirmDialog } from '../sheets';
import { useVisitWords } from '../visits';

interface DeleteVisitProps {
  visit: Visit;
  onDeleted: () => void;
}

export function DeleteVisit({ visit, onDeleted }: DeleteVisitProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const name = useVisitWords().name(visit);
  const [asking, setAsking] = useState(false);
  const deletion = useAction('deleteVisit', {
    onSuccess() {
      setAsking(false);
      toast(t('ledger.delete.done'));
      onDeleted();
    },
  });
  const openAs = OPEN_STATUSES.find(status => status === visit.status);

  function ask() {
    deletion.reset();
    setAsking(true);
  }

  return (
    <>
      <IconRow
        icon={Trash}
        color="danger"
        label={t('ledger.delete.action')}
        onPress={ask}
      />
      <ConfirmDialog
        danger
        visible={asking}
        title={t('ledger.delete.title')}
        message={t('ledger.delete.message')}
        confirmLabel={t('ledger.delete.confirm')}
        busy={deletion.isPending}
        error={deletion.error ? errorText(deletion.error) : undefined}
        onConfirm={() => deletion.mutate({ params: { id: visit.id } })}
        onCancel={() => setAsking(false)}
      >
        <Notice
          tone="warning"
          message={openAs && t(`ledger.delete.${openAs}`, { name })}
        />
      </ConfirmDialog>
    </>
  );
}
