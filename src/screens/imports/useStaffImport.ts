import type { ListColumn, Reply } from '@anteroom/contract';
import { useState } from 'react';
import type { PickedFile } from '../../device';
import { useAction } from '../../hooks/api';
import { usePickedFile } from '../../hooks/imports';
import { useDeskLocation } from '../../hooks/session';
import { errorText } from '../../services/api';

const UPLOAD_TIMEOUT_MS = 120_000;

/** How a file is read. */
interface Choices {
  columns?: string;
  location_id?: string;
}

/** A preview with the choices that it was made under. Only that is ever imported. */
export type Plan = Reply<'previewStaffImport'> & { choices: Choices };

export type StaffImport = ReturnType<typeof useStaffImport>;

export function useStaffImport() {
  const { location } = useDeskLocation();
  const [plan, setPlan] = useState<Plan>();
  const [invitesNow, setInvitesNow] = useState(false);
  const [sent, setSent] = useState(0);
  const reading = useAction('previewStaffImport', { refresh: false });
  const saving = useAction('importStaff');

  function sending(file: PickedFile) {
    setSent(0);
    return {
      upload: file.asUpload(),
      timeoutMs: UPLOAD_TIMEOUT_MS,
      onUploadProgress: setSent,
    };
  }

  function preview(file: PickedFile, choices: Choices) {
    saving.reset();
    reading.mutate(
      { query: choices, options: sending(file) },
      { onSuccess: reply => setPlan({ ...reply, choices }) },
    );
  }

  const picked = usePickedFile(file => {
    setPlan(undefined);
    preview(file, { location_id: location?.id });
  });
  const choose = (choices: Choices) =>
    picked.file && preview(picked.file, { ...plan?.choices, ...choices });

  function save() {
    if (!picked.file || !plan) return;
    reading.reset();
    saving.mutate({
      query: { ...plan.choices, invitations: invitesNow ? 'now' : 'later' },
      options: sending(picked.file),
    });
  }

  const error = reading.error ?? saving.error;
  return {
    fileName: picked.file?.name ?? '',
    pick: picked.pick,
    plan,
    chooseLocation: (location_id?: string) => choose({ location_id }),
    chooseColumns: (keys: ListColumn['key'][]) =>
      choose({ columns: keys.join() }),
    invitesNow,
    setInvitesNow,
    save,
    isReading: reading.isPending,
    isSaving: saving.isPending,
    /** The part of the file that has been sent, from 0 to 1. */
    sent,
    failure: picked.failure ?? (error && errorText(error)),
    result: saving.data,
  };
}
