import { GUEST_COLUMNS } from '@anteroom/contract';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type RefCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../../components/buttons';
import { Notice } from '../../../components/feedback';
import { ColumnsRow, ColumnsSheet } from '../../../components/imports';
import { TextField } from '../../../components/inputs';
import type { Focusable } from '../../../hooks/forms';
import { GuestRoster } from './GuestRoster';
import type { GuestList } from './useGuestList';
import { useGuestReading } from './useGuestReading';

interface GuestListFieldProps {
  list: GuestList;
  error?: string;
  ref: RefCallback<Focusable>;
}

export function GuestListField({ list, error, ref }: GuestListFieldProps) {
  const { t } = useTranslation();
  const { unreadDetails } = list;
  const { text, file, columns, chooseColumns } = useGuestReading(list);
  const [isMatching, setIsMatching] = useState(false);

  return (
    <>
      <TextField
        ref={ref}
        required
        multiline
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        label={t('groups.list.label')}
        placeholder={t('groups.list.example')}
        help={t('groups.list.help')}
        value={list.text}
        error={text.failure ?? error}
        onChangeText={text.change}
      />
      <ButtonRow>
        <Button
          compact
          variant="accent"
          icon={UserPlus}
          label={t('groups.list.add')}
          disabled={!list.text.trim()}
          busy={text.isReading}
          onPress={text.add}
        />
        <Button
          compact
          variant="outline"
          icon={FileSpreadsheet}
          label={t('groups.list.fromFile')}
          busy={file.isReading}
          onPress={file.add}
        />
      </ButtonRow>
      <Notice tone="danger" message={file.failure} />
      <Notice
        tone="warning"
        message={
          unreadDetails > 0 &&
          t('groups.list.unreadDetails', { count: unreadDetails })
        }
      />
      {list.guests.length > 0 && <GuestRoster list={list} />}
      {columns && (
        <ColumnsRow columns={columns} onPress={() => setIsMatching(true)} />
      )}
      {columns && isMatching && (
        <ColumnsSheet
          columns={columns}
          meanings={GUEST_COLUMNS}
          onChoose={chooseColumns}
          onClose={() => setIsMatching(false)}
        />
      )}
    </>
  );
}
