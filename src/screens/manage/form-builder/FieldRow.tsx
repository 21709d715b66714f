import type { FormField } from '@anteroom/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { IconButton, Touchable } from '../../../components/buttons';
import { Icon, Text } from '../../../components/text';
import { useCardSurface, useColors } from '../../../hooks/theme';
import { sizes, space } from '../../../themes';
import { dotted } from '../../../utils/dotted';
import { ignore } from '../../../utils/ignore';

// A browser would otherwise take a finger's drag for a scroll.
const NO_BROWSER_PANNING = { touchAction: 'none' };

interface FieldRowProps {
  field: FormField;
  isLifted: boolean;
  onGrab: () => void;
  onEdit: () => void;
  /** Absent at that end of the list. */
  onUp?: () => void;
  onDown?: () => void;
}

export function FieldRow({
  field,
  isLifted,
  onGrab,
  onEdit,
  onUp,
  onDown,
}: FieldRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const surface = useCardSurface();
  const { label, type, required, ocr_key } = field;
  const summary = dotted(
    t(`manage.types.${type}`),
    required ? t('manage.field.required') : undefined,
    ocr_key === 'none' ? undefined : t('manage.field.scanned'),
  );

  return (
    <View
      style={[
        surface,
        styles.row,
        isLifted && {
          backgroundColor: colors.selected,
          borderColor: colors.success,
        },
      ]}
    >
      {/* Keyboards and screen readers have the arrows instead. */}
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        testID="drag-handle"
        onPressIn={onGrab}
        style={styles.handle}
      >
        <Icon icon={GripVertical} color="muted" />
      </Pressable>
      <Touchable
        label={t('manage.field.editNamed', { label: `${label}, ${summary}` })}
        onPress={onEdit}
        style={styles.words}
      >
        <Text variant="title" numberOfLines={3}>
          {label}
        </Text>
        <Text variant="caption" color="muted">
          {summary}
        </Text>
      </Touchable>
      <IconButton
        icon={ChevronUp}
        label={t('manage.field.up', { label })}
        disabled={!onUp}
        onPress={onUp ?? ignore}
      />
      <IconButton
        icon={ChevronDown}
        label={t('manage.field.down', { label })}
        disabled={!onDown}
        onPress={onDown ?? ignore}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: 10 },
  handle: {
    ...NO_BROWSER_PANNING,
    width: sizes.target,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1, justifyContent: 'center', paddingVertical: space.md },
});
