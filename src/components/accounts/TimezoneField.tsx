import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/services';
import type { Choice } from '../choices';
import { ChoiceSheet, PickerField } from '../inputs';
import { timezoneChoices, timezoneLabel } from './timezone-choices';

interface TimezoneFieldProps {
  /** An IANA name, or empty. */
  value: string;
  onChange: (timezone: string) => void;
  error?: string;
}

export function TimezoneField({ value, onChange, error }: TimezoneFieldProps) {
  const { t } = useTranslation();
  const { locale } = useDevice();
  // Worked out on opening: the offsets of 400 zones would slow the form's first draw.
  const [choices, setChoices] = useState<Choice<string>[]>();
  const label = t('auth.organisation.timezone');

  return (
    <>
      <PickerField
        label={label}
        icon={Globe}
        error={error}
        value={value ? timezoneLabel(value) : undefined}
        onPress={() => setChoices(timezoneChoices([value, locale.timezone()]))}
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
