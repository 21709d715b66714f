import {
  checkSchedule,
  localWindow,
  windowSchema,
  type LocalWindow,
  type Visit,
} from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/forms';
import { FormSheet } from '../sheets';
import { Text } from '../text';
import { WindowFields } from './WindowFields';

interface RescheduleSheetProps {
  visit: Visit;
  /** Says whom the change reaches. */
  message: string;
  onSave: (window: LocalWindow) => Promise<unknown>;
  onClose: () => void;
}

export function RescheduleSheet({
  visit: { scheduled_start, scheduled_end, created_at, location },
  message,
  onSave,
  onClose,
}: RescheduleSheetProps) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: windowSchema,
    initialValues: localWindow(
      scheduled_start ?? created_at,
      scheduled_end ?? created_at,
      location.timezone,
    ),
    validate: window =>
      checkSchedule(window, location.timezone, new Date()).problems,
    onSubmit: window => onSave(window).then(onClose),
  });
  return (
    <FormSheet
      title={t('invites.detail.reschedule')}
      submitLabel={t('invites.detail.saveAndSend')}
      disabled={!form.dirty}
      form={form}
      onClose={onClose}
    >
      <Text color="muted">{message}</Text>
      <WindowFields form={form} location={location} />
    </FormSheet>
  );
}
