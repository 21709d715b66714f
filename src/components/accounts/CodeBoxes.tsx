import { CODE_LENGTH } from '@anteroom/contract';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { useColors } from '../../hooks/theme';
import { radius, sizes, space, typography } from '../../themes';
import { FieldFrame } from '../inputs';

interface CodeBoxesProps {
  label: string;
  value: string;
  error?: string;
  autoFocus: boolean;
  onChangeText: (code: string) => void;
  /** Also called when the last box is filled. */
  onSubmitEditing: () => void;
  ref?: Ref<Pick<OtpInputRef, 'focus'>>;
}

export function CodeBoxes({
  label,
  value,
  error,
  autoFocus,
  onChangeText,
  onSubmitEditing,
  ref,
}: CodeBoxesProps) {
  const colors = useColors();
  const boxes = useRef<OtpInputRef>(null);
  const [hasFocus, setHasFocus] = useState(false);
  const next = Math.min(value.length, CODE_LENGTH - 1);
  useImperativeHandle(ref, () => ({ focus: () => boxes.current?.focus() }));

  // Left to itself the library ignores a pasted code that has a space around it.
  function take(typed: string) {
    const code = typed.replace(/[^a-z\d]/gi, '').slice(0, CODE_LENGTH);
    onChangeText(code);
    if (code.length === CODE_LENGTH && code !== value) onSubmitEditing();
  }

  return (
    <FieldFrame label={label} error={error}>
      <View>
        {/* Its boxes are buttons, each a Tab stop. Switched off, they only show what the input over them holds. */}
        <OtpInput
          disabled
          placeholder={value.padEnd(CODE_LENGTH)}
          ref={boxes}
          type="alphanumeric"
          numberOfDigits={CODE_LENGTH}
          autoFocus={autoFocus}
          textProps={{ 'aria-hidden': true, maxFontSizeMultiplier: 1.4 }}
          textInputProps={{
            editable: true,
            'aria-disabled': false,
            onFocus: () => setHasFocus(true),
            onBlur: () => setHasFocus(false),
            value,
            onChangeText: take,
            onSubmitEditing,
            maxLength: undefined,
            'aria-label': label,
            accessibilityHint: error,
            autoCapitalize: 'characters',
            autoCorrect: false,
            enterKeyHint: 'next',
            submitBehavior: 'submit',
          }}
          theme={{
            containerStyle: styles.row,
            pinCodeContainerStyle: {
              ...styles.box,
              backgroundColor: colors.input,
              borderColor: error ? colors.danger : colors.input,
            },
            placeholderTextStyle: styles.solid,
            pinCodeTextStyle: { ...styles.character, color: colors.text },
          }}
        />
        {hasFocus && (
          <View style={[StyleSheet.absoluteFill, styles.row, styles.rings]}>
            {Array.from({ length: CODE_LENGTH }, (_, at) => (
              <View
                key={at}
                style={[
                  styles.box,
                  at === next
                    ? { borderColor: colors.success }
                    : styles.unringed,
                ]}
              />
            ))}
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm },
  box: {
    flex: 1,
    height: sizes.control + space.xs,
    borderRadius: radius.card,
    borderWidth: 2,
  },
  rings: { flexDirection: 'row', pointerEvents: 'none' },
  unringed: { opacity: 0 },
  solid: { opacity: 1 },
  character: { ...typography.name, textTransform: 'uppercase' },
});
