import Mail from 'lucide-react-native/icons/mail';
import { TextField, type TextFieldProps } from '../../components/inputs';

/** Marked as the user name, so that a password manager files the password under it. */
export function EmailField(field: TextFieldProps) {
  return (
    <TextField kind="email" icon={Mail} autoComplete="username" {...field} />
  );
}
