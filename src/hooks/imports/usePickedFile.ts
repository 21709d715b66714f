import { LIMITS } from '@anteroom/contract';
import { useEffect, useState } from 'react';
import type { PickedFile } from '../../device';
import { wordError } from '../../i18n';
import { useDevice } from '../services';

/** A spreadsheet that the user has picked, kept until they pick another or leave. */
export function usePickedFile(onPick: (file: PickedFile) => void) {
  const { filePicker } = useDevice();
  const [file, setFile] = useState<PickedFile>();
  const [refusal, setRefusal] = useState<
    'file_too_large' | 'file_not_opened'
  >();
  useEffect(() => file?.discard, [file]);

  async function pick() {
    setRefusal(undefined);
    const picked = await filePicker
      .pickSpreadsheet()
      .catch(() => setRefusal('file_not_opened'));
    if (!picked) return;
    if ((picked.size ?? 0) > LIMITS.importBytes) {
      picked.discard?.();
      setRefusal('file_too_large');
      return;
    }
    setFile(picked);
    onPick(picked);
  }

  return { file, pick, failure: refusal && wordError(refusal) };
}
