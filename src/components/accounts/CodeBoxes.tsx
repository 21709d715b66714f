import { CODE_LENGTH } from '@anteroom/contract';
import { useImperativeHandle, useLayoutEffect, useRef, type Ref } from 'react';
import { StyleSheet } from 'react-native';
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
  useImperativeHandle(ref, () => ({ focus: () => boxes.current?.focus() }));
  useLayoutEffect(() => boxes.current?.setValue(value), [value]);

  // Left to itself the library ignores a pasted code that has a space around it.
  function take(typed: string) {
    const code = typed.replace(/[^a-z\d]/gi, '').slice(0, CODE_LENGTH);
    onChangeText(code);
    if (code.length === CODE_LENGTH && code !== value) onSubmitEditing();
  }

  return (
    <FieldFrame label={label} error={error}>
      <OtpInput
        ref={boxes}
        type="alphanumeric"
        numberOfDigits={CODE_LENGTH}
        autoFocus={autoFocus}
        focusColor={colors.success}
        textProps={{ 'aria-hidden': true, maxFontSizeMultiplier: 1.4 }}
        textInputProps={{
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
          pinCodeTextStyle: { ...styles.character, color: colors.text },
        }}
      />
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
  character: { ...typography.name, textTransform: 'uppercase' },
});
