import { PASSWORD_LENGTH } from '@anteroom/contract';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../inputs';

export function NewPasswordField(field: TextFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      kind="password"
      icon={Lock}
      autoComplete="new-password"
      enterKeyHint="go"
      help={t('auth.fields.passwordHelp', { least: PASSWORD_LENGTH.least })}
      {...field}
    />
  );
}
