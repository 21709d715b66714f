import { useNavigation } from '@react-navigation/native';
import BellDot from 'lucide-react-native/icons/bell-dot';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, LinkButton } from '../../components/buttons';
import { useIsLargeText, useIsWide } from '../../hooks/layout';
import { useServices, useWatched } from '../../hooks/services';
import { useColors, useSheetSurface } from '../../hooks/theme';
import { radius, space } from '../../themes';
import { AlertBanner } from './AlertBanner';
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
    else if (kind === 'group_arrived') navigation.navigate('Group', { id });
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
  const all = useWatched(useServices().alerts.banners.shown);
  const [showsAll, setShowsAll] = useState(false);
  const { isFolded, keepOpen } = useFolding(all);
  useOpenTapped();

  if (showsAll && all.length <= mostUnasked) setShowsAll(false);
  const shown = showsAll ? all : all.slice(0, mostUnasked);
  if (shown.length === 0) return null;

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

  const banners = (
    <View style={styles.stack}>
      {shown.map(alert => (
        <AlertBanner key={alert.id} alert={alert} />
      ))}
      {all.length > shown.length && (
        <View style={styles.more}>
          <LinkButton
            label={t('host.moreAlerts', { more: all.length - shown.length })}
            onPress={() => setShowsAll(true)}
          />
        </View>
      )}
    </View>
  );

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
      {showsAll ? (
        <ScrollView keyboardShouldPersistTaps="handled">{banners}</ScrollView>
      ) : (
        banners
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', maxHeight: '75%' },
  corner: { width: 420 },
  stack: { gap: space.sm, padding: space.sm },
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
