import { FIELD_TYPES } from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/choices';
import {
  FieldFrame,
  SelectField,
  SwitchRow,
  TextField,
} from '../../../components/inputs';
import { FormSheet } from '../../../components/sheets';
import type { DraftField } from './draft-fields';
import { useFieldForm } from './useFieldForm';

interface FieldSheetProps {
  field: DraftField;
  others: DraftField[];
  onDone: (field: DraftField) => void;
  /** Absent for a field that is not on the form yet. */
  onRemove?: () => void;
  onClose: () => void;
}

export function FieldSheet({
  field,
  others,
  onDone,
  onRemove,
  onClose,
}: FieldSheetProps) {
  const { t } = useTranslation();
  const form = useFieldForm(field, others, onDone);
  const { type, required, ocr_key } = form.values;
  const isName = ocr_key === 'full_name';
  const isFixed = field.ocr_key === 'full_name';

  return (
    <FormSheet
      title={t(onRemove ? 'manage.field.edit' : 'manage.field.add')}
      submitLabel={t('common.done')}
      secondary={
        onRemove && !isFixed
          ? { label: t('manage.remove'), onPress: onRemove }
          : undefined
      }
      unsaved={form.dirty}
      form={form}
      onClose={onClose}
    >
      <TextField
        {...form.field('label', t('manage.field.label'))}
        required
        autoComplete="off"
        autoFocus={!onRemove}
      />
      {!isFixed && (
        <FieldFrame label={t('manage.field.type')}>
          <ChipGroup
            label={t('manage.field.type')}
            choices={FIELD_TYPES.map(value => ({
              value,
              label: t(`manage.types.${value}`),
            }))}
            value={type}
            onChange={form.setType}
          />
        </FieldFrame>
      )}
      {type === 'select' && (
        <TextField
          {...form.field('options', t('manage.field.options'))}
          required
          multiline
          onSubmitEditing={undefined}
          help={t('manage.field.optionsHelp')}
          error={form.optionsError}
        />
      )}
      {type === 'signature-acknowledge' && (
        <TextField
          {...form.field('text', t('manage.field.text'))}
          multiline
          onSubmitEditing={undefined}
          help={t('manage.field.textHelp')}
        />
      )}
      {!isFixed && form.freeKeys.length > 1 && (
        <SelectField
          label={t('manage.field.ocrKey')}
          help={t('manage.field.ocrKeyHelp')}
          choices={form.freeKeys.map(value => ({
            value,
            label: t(`manage.ocrKeys.${value}`),
          }))}
          value={ocr_key}
          onChange={key => form.setValue('ocr_key', key)}
        />
      )}
      <SwitchRow
        label={t('manage.field.required')}
        detail={t(
          isName ? 'manage.field.nameRequired' : 'manage.field.requiredHelp',
        )}
        value={required || isName}
        disabled={isName}
        onChange={isRequired => form.setValue('required', isRequired)}
      />
    </FormSheet>
  );
}
