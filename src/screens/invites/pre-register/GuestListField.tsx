import type { GuestList } from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/inputs';
import { GuestPreview } from './GuestPreview';

interface GuestListFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  /** What the text reads as. */
  list: GuestList;
  error?: string;
}

export function GuestListField({
  text,
  onChangeText,
  list,
  error,
}: GuestListFieldProps) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        required
        multiline
        numberOfLines={5}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        label={t('groups.list.label')}
        placeholder={t('groups.list.example')}
        help={t('groups.list.help')}
        value={text}
        error={error}
        onChangeText={onChangeText}
      />
      <GuestPreview list={list} />
    </>
  );
}
