import { cityOf } from '@anteroom/contract';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/services';
import { useToast } from '../../hooks/toast';
import { wordError } from '../../i18n';
import type { Choice } from '../choices';
import { ChoiceSheet, PickerField } from '../inputs';
import { offsetOf } from './timezone-offset';

interface TimezoneFieldProps {
  /** An IANA name, or empty. */
  value: string;
  onChange: (timezone: string) => void;
  error?: string;
  help?: string;
}

export function TimezoneField({
  value,
  onChange,
  ...remarks
}: TimezoneFieldProps) {
  const { t } = useTranslation();
  const { locale } = useDevice();
  const toast = useToast();
  const [choices, setChoices] = useState<Choice<string>[]>();
  const label = t('auth.organisation.timezone');

  // The list of 400 zones and their countries would slow the form's first draw.
  const open = () =>
    import('./timezone-choices').then(
      ({ timezoneChoices }) =>
        setChoices(timezoneChoices([value, locale.timezone()])),
      () => toast(wordError('offline'), { tone: 'danger' }),
    );

  return (
    <>
      <PickerField
        label={label}
        icon={Globe}
        {...remarks}
        value={value ? `${cityOf(value)} (${offsetOf(value)})` : undefined}
        onPress={open}
      />
      {choices && (
        <ChoiceSheet
          visible
          title={label}
          choices={choices}
          value={value}
          onChoose={onChange}
          onClose={() => setChoices(undefined)}
        />
      )}
    </>
  );
}
