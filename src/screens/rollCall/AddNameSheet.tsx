import { markSchema, type RollCall } from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Checkbox, TextField } from '../../components/inputs';
import { FormSheet } from '../../components/sheets';
import { useSchemaForm } from '../../hooks/forms';
import { useRollCallActions } from '../../hooks/roll-call';
import { useDevice } from '../../hooks/services';

const schema = v.pick(markSchema, ['full_name', 'safe']);

interface AddNameSheetProps {
  rollCall: RollCall;
  onClose: () => void;
}

export function AddNameSheet({ rollCall, onClose }: AddNameSheetProps) {
  const { t } = useTranslation();
  const { random } = useDevice();
  const { mark } = useRollCallActions();
  const form = useSchemaForm({
    schema,
    // No one counts as safe unless someone says so.
    initialValues: { full_name: '', safe: false },
    onSubmit(person) {
      mark(rollCall, { ...person, person_id: random.uuid() });
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('rollCall.add.title')}
      submitLabel={t('rollCall.add.action')}
      unsaved={form.dirty}
      form={form}
      onClose={onClose}
    >
      <TextField
        {...form.field('full_name', t('rollCall.add.name'))}
        kind="name"
        autoComplete="off"
        autoFocus
      />
      <Checkbox
        label={t('rollCall.add.safe')}
        value={form.values.safe}
        onChange={safe => form.setValue('safe', safe)}
      />
    </FormSheet>
  );
}
