import { endpoints, type Visit } from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons';
import { Notice } from '../../../components/feedback';
import { PhraseField } from '../../../components/inputs';
import { Sheet } from '../../../components/sheets';
import { useAction } from '../../../hooks/api';
import { useSchemaForm } from '../../../hooks/forms';

interface CancelSheetProps {
  visit: Visit;
  onClose: () => void;
}

export function CancelSheet({ visit, onClose }: CancelSheetProps) {
  const { t } = useTranslation();
  const cancel = useAction('cancelVisit', { onSuccess: onClose });
  const form = useSchemaForm({
    schema: endpoints.cancelVisit.body,
    initialValues: { note: '' },
    onSubmit: body => cancel.mutateAsync({ params: { id: visit.id }, body }),
  });
  return (
    <Sheet
      visible
      title={t('desk.cancel.question')}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={t('desk.cancel.title')}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <PhraseField
        {...form.field(
          'note',
          t(visit.held ? 'desk.cancel.plainNote' : 'desk.cancel.note'),
        )}
        phrases={[t('desk.cancel.left'), t('desk.cancel.parcel')]}
        onSubmitEditing={form.submit}
      />
      <Notice tone="danger" message={form.failure} />
    </Sheet>
  );
}
