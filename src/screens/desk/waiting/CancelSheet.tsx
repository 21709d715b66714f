import { endpoints, type Visit } from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { PhraseField } from '../../../components/inputs';
import { FormSheet } from '../../../components/sheets';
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
    <FormSheet
      danger
      title={t('desk.cancel.question')}
      submitLabel={t('desk.cancel.title')}
      form={form}
      onClose={onClose}
    >
      <PhraseField
        {...form.field(
          'note',
          t(visit.held ? 'desk.cancel.plainNote' : 'desk.cancel.note'),
        )}
        phrases={[t('desk.cancel.left'), t('desk.cancel.parcel')]}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
