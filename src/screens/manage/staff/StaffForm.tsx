import {
  ROLES,
  endpoints,
  type CheckedInput,
  type Role,
} from '@anteroom/contract';
import Flame from 'lucide-react-native/icons/flame';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from '../../../components/choices';
import { FormScreen } from '../../../components/frames';
import { FieldFrame, SwitchRow, TextField } from '../../../components/inputs';
import { useEditForm, type SubmitEdit } from '../useEditForm';
import { LocationsField } from './LocationsField';

interface StaffFormProps {
  title: string;
  submitLabel: string;
  initialValues: {
    full_name: string;
    email: string;
    /** From then on they sign in with the address, so it can't be changed. */
    joined?: boolean;
    phone: string;
    role: Role;
    location_ids: string[];
    fire_warden: boolean;
  };
  onSubmit: SubmitEdit<CheckedInput<'inviteStaff'>['body']>;
}

export function StaffForm({
  initialValues,
  onSubmit,
  ...screen
}: StaffFormProps) {
  const { t } = useTranslation();
  const form = useEditForm(endpoints.inviteStaff.body, initialValues, onSubmit);
  const { role, location_ids, fire_warden } = form.values;
  const { joined } = initialValues;
  const isNew = !initialValues.email;

  return (
    <FormScreen {...screen} form={form}>
      <TextField
        {...form.field(
          'full_name',
          t('manage.member.name'),
          joined ? 'phone' : 'email',
        )}
        required
        kind="name"
        icon={UserRound}
        autoComplete="off"
        autoFocus={isNew}
      />
      <TextField
        {...form.field('email', t('manage.member.email'), 'phone')}
        required={!joined}
        readOnly={joined}
        kind="email"
        icon={Mail}
        autoComplete="off"
      />
      <TextField
        {...form.field('phone', t('manage.member.phone'))}
        kind="phone"
        icon={Phone}
        autoComplete="off"
        help={t('manage.member.phoneHelp')}
      />
      <FieldFrame label={t('manage.member.role')}>
        <View role="radiogroup" aria-label={t('manage.member.role')}>
          {[...ROLES].reverse().map(each => (
            <ChoiceRow
              key={each}
              label={t(`common.roles.${each}`)}
              detail={t(`manage.roleHelp.${each}`)}
              selected={each === role}
              onPress={() => form.setValue('role', each)}
            />
          ))}
        </View>
      </FieldFrame>
      <LocationsField
        role={role}
        value={location_ids}
        onChange={ids => form.setValue('location_ids', ids)}
      />
      <SwitchRow
        icon={Flame}
        label={t('manage.member.fireWarden')}
        detail={t('manage.member.fireWardenHelp')}
        value={fire_warden}
        onChange={isWarden => form.setValue('fire_warden', isWarden)}
      />
    </FormScreen>
  );
}
