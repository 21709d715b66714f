import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDates } from '../../hooks/dates';
import { useDevice } from '../../hooks/services';
import { usePreferences } from '../../hooks/session';
import { FieldFrame, useFilledBox, type FieldWords } from '../inputs';
import { Icon, Text } from '../text';

interface DateTimeFieldProps extends FieldWords {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`; empty while nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  minimum?: string;
  maximum?: string;
}

export function DateTimeField({
  mode,
  value,
  onChange,
  minimum,
  maximum,
  ...words
}: DateTimeFieldProps) {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = useDevice().pickers;
  const { theme } = usePreferences();
  const dates = useDates();
  const [focused, setFocused] = useState(false);
  const box = useFilledBox(words.error, focused);
  const shown = value && mode === 'date' ? dates.calendarDate(value) : value;
  return (
    <FieldFrame {...words}>
      <DateTimePicker
        {...{ mode, value, onChange, minimum, maximum }}
        label={words.label}
        confirmLabel={t('common.done')}
        cancelLabel={t('common.cancel')}
        language={i18n.language}
        colorScheme={theme}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      >
        <View style={box}>
          <Icon icon={mode === 'date' ? Calendar : Clock} color="muted" />
          <Text variant="row" color={value ? 'text' : 'muted'}>
            {shown || t('common.choose')}
          </Text>
        </View>
      </DateTimePicker>
    </FieldFrame>
  );
}
