import { useTheme } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { usePageTextScale } from '../../hooks/layout';
import { useColors } from '../../hooks/theme';
import { fonts, mostTextScale, space, typography } from '../../themes';
import { IconButton } from '../buttons';
import { Icon } from '../text';
import { FieldFrame, type FieldWords } from './FieldFrame';
import { useFilledBox } from './useFilledBox';

const keyboards = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  number: { inputMode: 'numeric' },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  password: { autoCapitalize: 'none', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps
  extends FieldWords, Omit<TextInputProps, 'style'> {
  /** Chooses the keyboard. A password is hidden, with an eye to show it. */
  kind?: keyof typeof keyboards;
  icon?: LucideIcon;
  right?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  required,
  hint,
  help,
  error,
  kind = 'text',
  icon,
  right,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const fontSize =
    typography.row.fontSize * usePageTextScale(mostTextScale.row);
  const box = useFilledBox(error, focused);
  return (
    <FieldFrame {...{ label, hideLabel, required, hint, help, error }}>
      <View style={box}>
        {icon && <Icon icon={icon} color="muted" />}
        <TextInput
          aria-label={label}
          aria-required={required}
          aria-invalid={!!error}
          accessibilityHint={error ?? help}
          placeholder={hideLabel ? label : undefined}
          placeholderTextColor={colors.muted}
          cursorColor={colors.success}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={mostTextScale.row}
          secureTextEntry={kind === 'password' && !revealed}
          {...keyboards[kind]}
          {...input}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            { fontSize, color: input.readOnly ? colors.muted : colors.text },
          ]}
        />
        {kind === 'password' && (
          <IconButton
            icon={revealed ? Eye : EyeOff}
            color="muted"
            label={t(revealed ? 'common.hideTyping' : 'common.showTyping')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {right}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingLeft: 0,
    paddingRight: space.md,
    paddingVertical: space.md,
    fontFamily: fonts.regular,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, maxHeight: 240, textAlignVertical: 'top' },
});
