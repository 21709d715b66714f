import type { Location, Visit } from '@anteroom/contract';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedTabs } from '../../../components/choices';
import { HostField } from '../../../components/hosts';
import { SelectField } from '../../../components/inputs';
import { WindowFields } from '../../../components/invites';
import { Screen } from '../../../components/layout';
import { UnsavedGuard } from '../../../components/sheets';
import { SubmitFooter } from '../../../components/visitor-form';
import { PurposeField } from '../../../components/visits';
import { useLocations, useUser } from '../../../hooks/session';
import { languageNames, languages } from '../../../i18n';
import { GuestFields } from './GuestFields';
import { GuestListField } from './GuestListField';
import { RepeatFields } from './RepeatFields';
import { useInviteForm } from './useInviteForm';

interface InviteFormProps {
  header: ReactNode;
  firstLocation: Location;
  /** A visit whose guest is invited again. */
  earlier?: Visit;
}

export function InviteForm({
  header,
  firstLocation,
  earlier,
}: InviteFormProps) {
  const { t } = useTranslation();
  const isAdmin = useUser().role === 'admin';
  const { open } = useLocations();
  const { form, location, chooseLocation, dates, isGroup, setGroup, list } =
    useInviteForm(firstLocation, earlier);
  const count = (isGroup && list.guests.length) || 1;

  return (
    <Screen
      header={header}
      footer={
        <SubmitFooter form={form} label={t('invites.form.send', { count })} />
      }
    >
      <SegmentedTabs
        tabs={[
          { value: 'one', label: t('invites.form.oneGuest') },
          { value: 'group', label: t('groups.title') },
        ]}
        value={isGroup ? 'group' : 'one'}
        onChange={tab => setGroup(tab === 'group')}
      />
      {isGroup ? (
        <GuestListField
          ref={form.refAt('guests')}
          list={list}
          error={form.errorAt('guests')}
        />
      ) : (
        <GuestFields form={form} />
      )}
      {open.length > 1 && (
        <SelectField
          icon={MapPin}
          label={t('common.location.title')}
          choices={open.map(({ id, name }) => ({ value: id, label: name }))}
          value={location.id}
          onChange={chooseLocation}
        />
      )}
      <WindowFields form={form} location={location} />
      <RepeatFields form={form} dates={dates} />
      <PurposeField {...form.field('purpose', t('invites.form.purpose'))} />
      {isAdmin && (
        <HostField
          required
          ref={form.refAt('host')}
          label={t('invites.form.host')}
          locationId={location.id}
          value={form.values.host}
          error={form.errorAt('host', t('invites.form.host'))}
          onChange={host => form.setValue('host', host)}
        />
      )}
      <SelectField
        icon={Languages}
        label={t('invites.form.language')}
        choices={languages.map(value => ({
          value,
          label: languageNames[value],
        }))}
        value={form.values.language}
        onChange={language => form.setValue('language', language)}
      />
      <UnsavedGuard
        when={(form.dirty || !list.isEmpty) && !form.isSubmitting}
        unless={form.isSubmittingNow}
      />
    </Screen>
  );
}
