import { View } from 'react-native';
import type { DateTimePickerProps } from '../../src/device';
import { darkPalette, lightPalette, radius } from '../../src/themes';

export function DateTimePicker({
  mode,
  value,
  onChange,
  minimum,
  maximum,
  label,
  language,
  colorScheme,
  disabled,
  onFocus,
  onBlur,
  children,
}: DateTimePickerProps) {
  const colors = colorScheme === 'dark' ? darkPalette : lightPalette;
  return (
    <View>
      <View aria-hidden>{children}</View>
      <input
        className="date-time-input"
        style={{
          colorScheme,
          color: colors.text,
          background: colors.input,
          borderColor: colors.success,
          borderRadius: radius.card,
        }}
        type={mode}
        lang={language}
        aria-label={label}
        value={value}
        min={minimum}
        max={maximum}
        disabled={disabled}
        onChange={event => onChange(event.target.value)}
        onClick={event => event.currentTarget.showPicker()}
        onFocus={onFocus}
        onBlur={onBlur}
      />
    </View>
  );
}
