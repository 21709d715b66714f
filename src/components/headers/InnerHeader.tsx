import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText, usePlacement } from '../../hooks/layout';
import { mostTextScale, sizes, space } from '../../themes';
import { Text } from '../text';
import { BackButton } from './BackButton';

interface InnerHeaderProps {
  title: string;
  right?: ReactNode;
  /** In place of leaving the screen, as when it has steps. */
  onBack?: () => void;
}

/** A back arrow and a centred title; a plain large title in the bar or rail. */
export function InnerHeader({ title, right, onBack }: InnerHeaderProps) {
  const { isTopLevel } = usePlacement();
  const isLargeText = useIsLargeText();

  if (isTopLevel && !onBack) {
    return (
      <View
        style={[styles.header, styles.topLevel, isLargeText && styles.wrapped]}
      >
        <Text
          variant="name"
          heading={1}
          maxFontSizeMultiplier={mostTextScale.header}
        >
          {title}
        </Text>
        <View style={[styles.side, styles.right]}>{right}</View>
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <View style={[styles.side, styles.left]}>
        <BackButton onPress={onBack} />
      </View>
      {title !== '' && (
        <Text
          variant="title"
          weight="bold"
          heading={1}
          centered
          maxFontSizeMultiplier={mostTextScale.header}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.right]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 56,
    paddingTop: space.sm,
  },
  topLevel: { minHeight: 64, paddingTop: space.lg },
  wrapped: { flexWrap: 'wrap' },
  side: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  // The arrow, not its wider target, lines up with the content below.
  left: { marginLeft: -10 },
  right: {
    justifyContent: 'flex-end',
    gap: space.sm,
    minWidth: sizes.target - 10,
  },
});
