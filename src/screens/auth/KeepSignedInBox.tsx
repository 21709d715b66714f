import { useTranslation } from 'react-i18next';
import { Checkbox } from '../../components/inputs';
import { useDevice } from '../../hooks/services';

interface KeepSignedInBoxProps {
  form: {
    values: { keep_signed_in: boolean };
    setValue(path: 'keep_signed_in', keep: boolean): void;
  };
}

/** Asked only where others may sit down at the device. A phone stays signed in. */
export function KeepSignedInBox({ form }: KeepSignedInBoxProps) {
  const { t } = useTranslation();
  if (!useDevice().traits.isShared) return null;
  return (
    <Checkbox
      label={t('auth.fields.keepSignedIn')}
      value={form.values.keep_signed_in}
      onChange={keep => form.setValue('keep_signed_in', keep)}
    />
  );
}
