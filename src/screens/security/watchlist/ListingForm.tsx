import type { Listing, WatchlistEntry } from '@anteroom/contract';
import IdCard from 'lucide-react-native/icons/id-card';
import Mail from 'lucide-react-native/icons/mail';
import User from 'lucide-react-native/icons/user';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons';
import { FormScreen } from '../../../components/frames';
import { TextField } from '../../../components/inputs';
import { useListingForm } from './useListingForm';

interface ListingFormProps {
  title: string;
  /** Absent for a new one. */
  entry?: WatchlistEntry;
  onSubmit: (listing: Listing) => Promise<unknown>;
  children?: ReactNode;
}

export function ListingForm({
  title,
  entry,
  onSubmit,
  children,
}: ListingFormProps) {
  const { t } = useTranslation();
  const form = useListingForm(entry, onSubmit);
  const field = (path: keyof Listing, next?: keyof Listing) => ({
    ...form.field(path, t(`security.entry.${path}`), next),
    autoComplete: 'off' as const,
  });
  const storedIdNumber = form.values.id_number === undefined && {
    readOnly: true,
    value: entry?.id_number ?? '',
    right: (
      <IconButton
        icon={X}
        color="muted"
        label={t('security.entry.replaceIdNumber')}
        onPress={() => form.setValue('id_number', '')}
      />
    ),
  };

  return (
    <FormScreen title={title} submitLabel={t('common.save')} form={form}>
      <TextField
        {...field('full_name', 'reason')}
        required
        kind="name"
        icon={User}
        autoFocus={!entry}
        help={t('security.entry.nameHelp')}
      />
      <TextField
        {...field('reason')}
        required
        multiline
        onSubmitEditing={undefined}
        help={t('security.entry.reasonHelp')}
      />
      <TextField
        {...field('aliases')}
        multiline
        kind="name"
        onSubmitEditing={undefined}
        help={t('security.entry.aliasesHelp')}
      />
      <TextField {...field('email', 'id_number')} kind="email" icon={Mail} />
      <TextField
        {...field('id_number')}
        {...storedIdNumber}
        icon={IdCard}
        autoCapitalize="characters"
        autoCorrect={false}
        help={t('security.entry.exactHelp')}
      />
      {children}
    </FormScreen>
  );
}
