import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, View } from 'react-native';
import { darkPalette, lightPalette } from '../../themes';
import type { DateTimePickerProps } from '../pickers';
import { PickerSheet } from './PickerSheet';

// The pickers deal in instants. Noon on a date, or a time on a day when no
// clocks changed, exists in every timezone that the phone may be set to.
const noonOn = (date: string) => moment(`${date}T12:00`).toDate();
const atTime = (time: string) => moment(`2020-01-15T${time}`).toDate();

// iOS shows the nearest date on offer, and reports no change for it.
function nearestOffered(date: Date, first = date, last = date) {
  if (date < first) return first;
  return date > last ? last : date;
}

const MODES = {
  date: { read: noonOn, format: 'YYYY-MM-DD', display: 'inline' },
  time: { read: atTime, format: 'HH:mm', display: 'spinner' },
} as const;

export function DateTimePicker({
  mode,
  value,
  onChange,
  minimum,
  maximum,
  label,
  confirmLabel,
  cancelLabel,
  language,
  colorScheme,
  disabled,
  onFocus,
  onBlur,
  children,
}: DateTimePickerProps) {
  const [draft, setDraft] = useState<Date | null>(null);
  const { read, format, display } = MODES[mode];
  const colors = colorScheme === 'dark' ? darkPalette : lightPalette;
  const limits = {
    minimumDate: minimum ? noonOn(minimum) : undefined,
    maximumDate: maximum ? noonOn(maximum) : undefined,
  };

  function close() {
    setDraft(null);
    onBlur?.();
  }

  function choose(chosen: Date) {
    // Hindi and Bengali would write their own digits.
    onChange(moment(chosen).locale('en').format(format));
    close();
  }

  function open() {
    Keyboard.dismiss();
    onFocus?.();
    const current = value ? read(value) : new Date();
    if (Platform.OS === 'ios') {
      setDraft(nearestOffered(current, limits.minimumDate, limits.maximumDate));
      return;
    }
    DateTimePickerAndroid.open({
      ...limits,
      mode,
      value: current,
      is24Hour: true,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, chosen) => choose(chosen),
      onDismiss: close,
    });
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value}
        disabled={disabled}
        onPress={open}
      >
        <View pointerEvents="none">{children}</View>
      </Pressable>
      {draft && (
        <PickerSheet
          colors={colors}
          cancel={{ label: cancelLabel, onPress: close }}
          confirm={{ label: confirmLabel, onPress: () => choose(draft) }}
        >
          <NativePicker
            {...limits}
            mode={mode}
            display={display}
            value={draft}
            locale={language}
            themeVariant={colorScheme}
            accentColor={colors.success}
            onValueChange={(_event, chosen) => setDraft(chosen)}
          />
        </PickerSheet>
      )}
    </>
  );
}
