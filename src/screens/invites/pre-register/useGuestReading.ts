import type { ListColumn, Reply } from '@anteroom/contract';
import { useState } from 'react';
import type { PickedFile } from '../../../device';
import { useAction } from '../../../hooks/api';
import { usePickedFile } from '../../../hooks/imports';
import { errorText } from '../../../services/api';
import type { GuestList } from './useGuestList';

/** Pasted text, or a file. */
type Source = string | PickedFile;

/** Has the server read guests into `list`, and read the latest again if their columns are corrected. */
export function useGuestReading(list: GuestList) {
  const [last, setLast] = useState<{ source: Source; columns: ListColumn[] }>();
  const pasted = useAction('readGuestText', { refresh: false });
  const uploaded = useAction('readGuestFile', { refresh: false });

  function read(source: Source, columns?: string) {
    const isCorrection = columns !== undefined;
    function onSuccess(reply: Reply<'readGuestFile'>) {
      list.add(reply.rows, isCorrection ? list.latest : []);
      setLast({ source, columns: reply.columns });
      // What was typed while the server read stays.
      if (typeof source === 'string' && !isCorrection)
        list.setText(now => now.replace(source, '').trimStart());
    }
    if (typeof source === 'string') {
      pasted.mutate({ body: { text: source, columns } }, { onSuccess });
    } else {
      const options = { upload: source.asUpload() };
      uploaded.mutate({ query: { columns }, options }, { onSuccess });
    }
  }

  const picked = usePickedFile(file => {
    setLast(undefined);
    read(file);
  });

  return {
    text: {
      add: () => read(list.text),
      change(typed: string) {
        if (pasted.error) pasted.reset();
        list.setText(typed);
      },
      isReading: pasted.isPending,
      failure: pasted.error && errorText(pasted.error),
    },
    file: {
      add: picked.pick,
      isReading: uploaded.isPending,
      failure: picked.failure ?? (uploaded.error && errorText(uploaded.error)),
    },
    columns: list.latest.length > 0 ? last?.columns : undefined,
    chooseColumns: (keys: ListColumn['key'][]) =>
      last && read(last.source, keys.join()),
  };
}
