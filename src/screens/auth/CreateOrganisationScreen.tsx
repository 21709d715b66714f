import { check, endpoints, timezoneSchema } from '@anteroom/contract';
import Building from 'lucide-react-native/icons/building';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { TimezoneField } from '../../components/accounts';
import { Button, LinkButton } from '../../components/buttons';
import { Notice } from '../../components/feedback';
import { TextField } from '../../components/inputs';
import { useAction } from '../../hooks/api';
import { useSchemaForm } from '../../hooks/forms';
import { useIsWide } from '../../hooks/layout';
import { useServices } from '../../hooks/services';
import { AuthPage } from './AuthPage';

export function CreateOrganisationScreen() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { device, session } = useServices();
  const create = useAction('createOrganisation', {
    onSuccess: ({ user }) => session.updateProfile(user),
  });
  const form = useSchemaForm({
    schema: endpoints.createOrganisation.body,
    initialValues: {
      name: '',
      location: {
        name: '',
        timezone: check(timezoneSchema, device.locale.timezone()).value ?? '',
      },
    },
    onSubmit: body => create.mutateAsync({ body }),
  });

  return (
    <AuthPage
      first
      title={t('auth.organisation.title')}
      message={t('auth.organisation.message')}
    >
      <TextField
        {...form.field('name', t('auth.organisation.name'), 'location.name')}
        autoFocus={isWide}
        kind="name"
        icon={Building}
        autoComplete="organization"
      />
      <TextField
        {...form.field('location.name', t('auth.organisation.location'))}
        kind="name"
        icon={MapPin}
        autoComplete="off"
        placeholder={t('auth.organisation.locationExample')}
      />
      <TimezoneField
        value={form.values.location.timezone}
        error={form.errorAt(
          'location.timezone',
          t('auth.organisation.timezone'),
        )}
        onChange={timezone => form.setValue('location.timezone', timezone)}
      />
      <Notice tone="danger" message={form.failure} />
      <Button
        label={t('auth.organisation.submit')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
      <LinkButton
        color="muted"
        label={t('settings.signOut.title')}
        onPress={session.signOut}
      />
    </AuthPage>
  );
}
