import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/theme';
import { space } from '../../themes';
import { Touchable } from '../buttons';
import { Icon, Text } from '../text';
import { FieldFrame, type FieldWords } from './FieldFrame';

interface CheckboxProps extends Pick<
  FieldWords,
  'label' | 'required' | 'help' | 'error'
> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({
  value,
  onChange,
  disabled,
  ...words
}: CheckboxProps) {
  const colors = useColors();
  return (
    <FieldFrame {...words} hideLabel>
      <Touchable
        role="checkbox"
        label={words.label}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <View
          style={[
            styles.box,
            { borderColor: words.error ? colors.danger : colors.outline },
            value && {
              backgroundColor: colors.primary,
              borderColor: colors.primary,
            },
          ]}
        >
          {value && <Icon icon={Check} color="onPrimary" size={18} />}
        </View>
        <Text color={disabled ? 'muted' : 'text'}>
          {words.required ? `${words.label} *` : words.label}
        </Text>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
  },
});
