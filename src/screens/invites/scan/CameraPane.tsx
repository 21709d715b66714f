import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { EmptyState, PermissionExplainer } from '../../../components/feedback';
import { usePermission } from '../../../hooks/permissions';
import { useDevice } from '../../../hooks/services';
import { useColors } from '../../../hooks/theme';
import { radius } from '../../../themes';

const CORNERS =
  'M16 30v-9a5 5 0 0 1 5-5h9M70 16h9a5 5 0 0 1 5 5v9M84 70v9a5 5 0 0 1-5 5h-9M30 84h-9a5 5 0 0 1-5-5v-9';

interface CameraPaneProps {
  onCode: (code: string) => void;
}

export function CameraPane({ onCode }: CameraPaneProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { Viewfinder } = useDevice().barcodeCamera;
  const { status, request, refresh, openSettings } = usePermission('camera');
  const [hasFailed, setFailed] = useState(false);

  // A camera may stop because its permission was taken away.
  function recheck(failed: boolean) {
    setFailed(failed);
    void refresh();
  }

  if (status === 'askable' || status === 'blocked') {
    return (
      <PermissionExplainer
        icon={status === 'blocked' ? CameraOff : Camera}
        title={t(`invites.camera.${status}.title`)}
        message={t(`invites.camera.${status}.message`)}
        denied={status === 'blocked'}
        onAllow={() => void request().then(() => setFailed(false))}
        onOpenSettings={openSettings}
      />
    );
  }
  if (status === 'unavailable' || hasFailed) {
    return (
      <EmptyState
        icon={CameraOff}
        title={t('invites.camera.unavailable.title')}
        message={t('invites.camera.unavailable.message')}
        action={{ label: t('common.retry'), onPress: () => recheck(false) }}
      />
    );
  }
  return (
    <View style={[styles.view, { backgroundColor: colors.ink }]}>
      {status === 'granted' && (
        <Viewfinder
          label={t('invites.camera.view')}
          onCode={onCode}
          onFailure={() => recheck(true)}
        />
      )}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.guide]}>
        <Svg viewBox="0 0 100 100" width="100%" height="100%">
          <Path
            d={CORNERS}
            fill="none"
            stroke={colors.primary}
            strokeWidth={1.2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    minHeight: 160,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  guide: { pointerEvents: 'none' },
});
