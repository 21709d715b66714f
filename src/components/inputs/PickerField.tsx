import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../themes';
import { Touchable } from '../buttons';
import { Icon, Text } from '../text';
import { FieldFrame, type FieldWords } from './FieldFrame';
import { useFilledBox } from './useFilledBox';

export interface PickerFieldProps extends FieldWords {
  /** What is chosen, in words. */
  value: string | undefined;
  placeholder?: string;
  icon?: LucideIcon;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a text field, and opens whatever makes the choice. */
export function PickerField({
  value,
  placeholder,
  icon,
  disabled,
  onPress,
  ...words
}: PickerFieldProps) {
  const { t } = useTranslation();
  const box = useFilledBox(words.error);
  const shown = value || (placeholder ?? t('common.choose'));
  return (
    <FieldFrame {...words}>
      <Touchable
        label={`${words.label}: ${shown}`}
        accessibilityHint={words.error}
        disabled={disabled}
        onPress={onPress}
        style={[box, styles.box]}
      >
        {icon && <Icon icon={icon} color="muted" />}
        <Text
          variant="row"
          color={value && !disabled ? 'text' : 'muted'}
          style={styles.value}
        >
          {shown}
        </Text>
        {!disabled && <Icon icon={ChevronDown} color="muted" />}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: space.md, paddingVertical: space.sm },
  value: { flex: 1 },
});
