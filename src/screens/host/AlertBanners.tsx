import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LinkButton } from '../../components/buttons';
import { useIsWide } from '../../hooks/layout';
import { useServices, useWatched } from '../../hooks/services';
import { useSheetSurface } from '../../hooks/theme';
import { radius, space } from '../../themes';
import { AlertBanner } from './AlertBanner';

const MOST_UNASKED = 2;

/** Opens what was tapped, on a banner or on a notification that may have launched the app. */
function useOpenTapped() {
  const navigation = useNavigation();
  const { tapped } = useServices().alerts;
  const target = useWatched(tapped);
  useEffect(() => {
    if (!target) return;
    tapped.set(null);
    if (target.kind === 'roll_call') navigation.navigate('RollCallGuests');
    else navigation.navigate('VisitDetail', { id: target.visitId });
  }, [navigation, tapped, target]);
}

export function AlertBanners() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const surface = useSheetSurface();
  const all = useWatched(useServices().alerts.banners.shown);
  const [showsAll, setShowsAll] = useState(false);
  useOpenTapped();

  if (showsAll && all.length <= MOST_UNASKED) setShowsAll(false);
  const shown = showsAll ? all : all.slice(0, MOST_UNASKED);
  if (shown.length === 0) return null;

  const banners = (
    <View style={styles.stack}>
      {shown.map(alert => (
        <AlertBanner key={alert.id} alert={alert} />
      ))}
      {all.length > shown.length && (
        <View style={[surface, styles.more]}>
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
      style={[
        styles.stage,
        { top: insets.top, right: insets.right },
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
  stage: { position: 'absolute', maxHeight: '75%', pointerEvents: 'box-none' },
  corner: { width: 420 },
  stack: { gap: space.sm, padding: space.sm, pointerEvents: 'box-none' },
  more: {
    alignSelf: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
  },
});
