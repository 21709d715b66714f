import {
  endpoints,
  type CheckedInput,
  type Location,
} from '@anteroom/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TimezoneField } from '../../../components/accounts';
import { FormScreen } from '../../../components/frames';
import { TextField } from '../../../components/inputs';
import { useDevice } from '../../../hooks/services';
import { useEditForm, type SubmitEdit } from '../useEditForm';

interface LocationFormProps {
  title: string;
  /** Absent for a new one. */
  location?: Location;
  onSubmit: SubmitEdit<CheckedInput<'createLocation'>['body']>;
  children?: ReactNode;
}

export function LocationForm({
  title,
  location,
  onSubmit,
  children,
}: LocationFormProps) {
  const { t } = useTranslation();
  const { locale } = useDevice();
  const form = useEditForm(
    endpoints.createLocation.body,
    {
      name: location?.name ?? '',
      timezone: location?.timezone ?? locale.timezone(),
      address: location?.address ?? '',
      arrival_notes: location?.arrival_notes ?? '',
    },
    onSubmit,
  );

  return (
    <FormScreen title={title} submitLabel={t('common.save')} form={form}>
      <TextField
        {...form.field('name', t('manage.locations.name'), 'address')}
        required
        kind="name"
        icon={MapPin}
        autoComplete="off"
        autoFocus={!location}
      />
      <TimezoneField
        value={form.values.timezone}
        error={form.errorAt('timezone')}
        help={
          location && location.timezone !== form.values.timezone
            ? t('manage.locations.timezoneHelp')
            : undefined
        }
        onChange={timezone => form.setValue('timezone', timezone)}
      />
      <TextField
        {...form.field('address', t('manage.locations.address'))}
        multiline
        onSubmitEditing={undefined}
        help={t('manage.locations.addressHelp')}
      />
      <TextField
        {...form.field('arrival_notes', t('manage.locations.notes'))}
        multiline
        onSubmitEditing={undefined}
        help={t('manage.locations.notesHelp')}
      />
      {children}
    </FormScreen>
  );
}
