import { isAboutGroup } from '@anteroom/contract';
import { useNavigation } from '@react-navigation/native';
import BellDot from 'lucide-react-native/icons/bell-dot';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BannerStack } from '../../components/alerts';
import { IconButton } from '../../components/buttons';
import { useIsLargeText, useIsWide } from '../../hooks/layout';
import { useServices, useWatched } from '../../hooks/services';
import { useColors, useSheetSurface } from '../../hooks/theme';
import { radius } from '../../themes';
import { useFolding } from './useFolding';

/** Opens what was tapped, on a banner or on a notification that may have launched the app. */
function useOpenTapped() {
  const navigation = useNavigation();
  const { tapped } = useServices().alerts;
  const target = useWatched(tapped);
  useEffect(() => {
    if (!target) return;
    tapped.set(null);
    const { id, kind, visitId } = target;
    if (kind === 'roll_call') navigation.navigate('RollCallGuests');
    else if (isAboutGroup(kind)) navigation.navigate('Group', { id });
    else navigation.navigate('VisitDetail', { id: visitId });
  }, [navigation, tapped, target]);
}

export function AlertBanners() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  // On a phone a second banner would cover the list below the header.
  const mostUnasked = useIsLargeText() || !isWide ? 1 : 2;
  const colors = useColors();
  const surface = useSheetSurface();
  const { banners } = useServices().alerts;
  const all = useWatched(banners.shown);
  const isDocked = useWatched(banners.isDocked);
  const { isFolded, keepOpen } = useFolding(all);
  useOpenTapped();

  if (isDocked || all.length === 0) return null;

  if (isFolded) {
    return (
      <View style={[surface, styles.bell, { right: insets.right }]}>
        <IconButton
          icon={BellDot}
          color="success"
          label={t('host.showAlerts')}
          onPress={keepOpen}
        />
      </View>
    );
  }

  return (
    <View
      // Folding would take a banner's open sheet with it.
      onTouchStart={keepOpen}
      onFocus={keepOpen}
      style={[
        styles.stage,
        { top: insets.top, right: insets.right },
        // Several share one ground, so that the screen does not show between them.
        all.length > 1 && [
          surface,
          styles.tray,
          { backgroundColor: colors.bar },
        ],
        isWide ? styles.corner : { left: insets.left },
      ]}
    >
      <BannerStack alerts={all} mostUnasked={mostUnasked} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', maxHeight: '75%' },
  corner: { width: 420 },
  tray: {
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  // On the edge, clear of headers above and of buttons and bars below.
  bell: {
    position: 'absolute',
    top: '60%',
    borderTopLeftRadius: radius.pill,
    borderBottomLeftRadius: radius.pill,
  },
  more: { alignSelf: 'center' },
});
