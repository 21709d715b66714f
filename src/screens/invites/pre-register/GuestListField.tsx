import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../../components/buttons';
import { Notice } from '../../../components/feedback';
import { TextField } from '../../../components/inputs';
import { useAction } from '../../../hooks/api';
import { usePickedFile } from '../../../hooks/imports';
import { errorText } from '../../../services/api';
import { GuestRoster } from './GuestRoster';
import type { GuestList } from './useGuestList';

interface GuestListFieldProps {
  list: GuestList;
  error?: string;
}

export function GuestListField({ list, error }: GuestListFieldProps) {
  const { t } = useTranslation();
  const { text, setText, unreadDetails } = list;
  const readText = useAction('readGuestText', {
    refresh: false,
    onSuccess({ rows }, { body }) {
      list.add(rows);
      // What was typed while the server read stays.
      setText(now => now.replace(body.text, '').trimStart());
    },
  });
  const readFile = useAction('readGuestFile', {
    refresh: false,
    onSuccess: ({ rows }) => list.add(rows),
  });
  const { pick, failure } = usePickedFile(file =>
    readFile.mutate({ query: {}, options: { upload: file.asUpload() } }),
  );

  return (
    <>
      <TextField
        required
        multiline
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        label={t('groups.list.label')}
        placeholder={t('groups.list.example')}
        help={t('groups.list.help')}
        value={text}
        error={readText.error ? errorText(readText.error) : error}
        onChangeText={typed => {
          if (readText.error) readText.reset();
          setText(typed);
        }}
      />
      <ButtonRow>
        <Button
          compact
          variant="accent"
          icon={UserPlus}
          label={t('groups.list.add')}
          disabled={!text.trim()}
          busy={readText.isPending}
          onPress={() => readText.mutate({ body: { text } })}
        />
        <Button
          compact
          variant="outline"
          icon={FileSpreadsheet}
          label={t('groups.list.fromFile')}
          busy={readFile.isPending}
          onPress={pick}
        />
      </ButtonRow>
      <Notice
        tone="danger"
        message={failure ?? (readFile.error && errorText(readFile.error))}
      />
      <Notice
        tone="warning"
        message={
          unreadDetails > 0 &&
          t('groups.list.unreadDetails', { count: unreadDetails })
        }
      />
      {list.guests.length > 0 && <GuestRoster list={list} />}
    </>
  );
}
