import { guestSchema } from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { FormSheet } from '../../../components/sheets';
import { useSchemaForm } from '../../../hooks/forms';
import { GuestFields } from './GuestFields';
import type { GuestValues } from './invite-values';

const schema = v.object({ visitor: guestSchema });

interface GuestSheetProps {
  guest: GuestValues;
  /** Called with no one when the guest is removed. */
  onChange: (guest?: GuestValues) => void;
  onClose: () => void;
}

export function GuestSheet({ guest, onChange, onClose }: GuestSheetProps) {
  const { t } = useTranslation();
  function finish(changed?: GuestValues) {
    onChange(changed);
    onClose();
  }
  const form = useSchemaForm({
    schema,
    initialValues: { visitor: guest },
    onSubmit: (_checked, { visitor }) => finish(visitor),
  });
  return (
    <FormSheet
      title={t('groups.list.guest')}
      submitLabel={t('common.done')}
      secondary={{ label: t('groups.list.remove'), onPress: () => finish() }}
      unsaved={form.dirty}
      form={form}
      onClose={onClose}
    >
      <GuestFields form={form} />
    </FormSheet>
  );
}
