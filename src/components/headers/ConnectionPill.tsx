import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useConnection } from '../../hooks/connection';
import { useIsLargeText, useIsWide } from '../../hooks/layout';
import { useColors } from '../../hooks/theme';
import { mostTextScale, radius } from '../../themes';
import { Text } from '../text';

const CRAMPED_BELOW = 360;

const tones = {
  live: 'success',
  reconnecting: 'warning',
  offline: 'danger',
} as const;

export function ConnectionPill() {
  const { t } = useTranslation();
  const colors = useColors();
  const connection = useConnection();
  const isWide = useIsWide();
  const isLargeText = useIsLargeText();
  const { width } = useWindowDimensions();
  const isCramped = width < CRAMPED_BELOW || (isLargeText && !isWide);
  // The header's title needs the room, and a strip says when it is offline.
  if (isCramped && connection !== 'reconnecting') {
    return null;
  }
  return (
    <View style={[styles.pill, { borderColor: colors.barEdge }]}>
      <View
        style={[styles.dot, { backgroundColor: colors[tones[connection]] }]}
      />
      <Text variant="caption" maxFontSizeMultiplier={mostTextScale.header}>
        {t(`common.connection.${connection}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 11,
    paddingVertical: 5,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
