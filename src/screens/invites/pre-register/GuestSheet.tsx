import { guestSchema } from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Button, ButtonRow } from '../../../components/buttons';
import { Sheet } from '../../../components/sheets';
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
    <Sheet
      visible
      title={t('groups.list.guest')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            label={t('groups.list.remove')}
            onPress={() => finish()}
          />
          <Button label={t('common.done')} onPress={form.submit} />
        </ButtonRow>
      }
    >
      <GuestFields form={form} />
    </Sheet>
  );
}
