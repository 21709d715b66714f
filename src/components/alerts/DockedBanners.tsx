import type { Alert } from '@anteroom/contract';
import { StyleSheet, View } from 'react-native';
import { usePlacement } from '../../hooks/layout';
import { useServices, useWatched } from '../../hooks/services';
import { useColors } from '../../hooks/theme';
import { space } from '../../themes';
import { BannerStack } from './BannerStack';
import { useWhileInView } from './useWhileInView';

interface DockedBannersProps {
  /** The others wait for another screen. */
  only?: (alert: Alert) => boolean;
}

/** The banners, below a screen's list. Above it they would hide its header, or move its buttons under a thumb. */
export function DockedBanners({ only }: DockedBannersProps) {
  const colors = useColors();
  const { barHeight } = usePlacement();
  const { banners } = useServices().alerts;
  const all = useWatched(banners.shown);
  const alerts = only ? all.filter(only) : all;
  const isDocked = useWhileInView(banners.dock);
  if (!isDocked || alerts.length === 0) return null;

  return (
    <View
      style={[
        styles.dock,
        { borderColor: colors.border },
        barHeight > 0 && styles.aboveBar,
      ]}
    >
      <BannerStack alerts={alerts} mostUnasked={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    flexShrink: 1,
    maxHeight: '60%',
    marginTop: 'auto',
    marginHorizontal: -space.gutter,
    borderTopWidth: 1,
  },
  // Clear of the raised button.
  aboveBar: { paddingBottom: space.xxl },
});
