import Building from 'lucide-react-native/icons/building';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/buttons';
import { TextField } from '../../../components/inputs';
import type { SchemaForm } from '../../../hooks/forms';
import { useIsWide } from '../../../hooks/layout';
import type { GuestValues } from './invite-values';

type Detail = keyof GuestValues;

interface GuestFieldsProps {
  form: Pick<SchemaForm<{ visitor: GuestValues }>, 'field'>;
}

export function GuestFields({ form }: GuestFieldsProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const field = (detail: Detail, next?: Detail) => ({
    ...form.field(
      `visitor.${detail}`,
      t(`invites.form.${detail}`),
      next && `visitor.${next}`,
    ),
    autoComplete: 'off' as const,
  });
  return (
    <>
      <TextField
        required
        kind="name"
        icon={User}
        autoFocus={isWide}
        {...field('full_name', 'email')}
      />
      <TextField
        required
        kind="email"
        icon={Mail}
        {...field('email', 'company')}
      />
      <ButtonRow minWidth={160}>
        <TextField kind="name" icon={Building} {...field('company', 'phone')} />
        <TextField kind="phone" icon={Phone} {...field('phone')} />
      </ButtonRow>
    </>
  );
}
