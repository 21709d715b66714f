import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import type { CardCapture } from '../../hooks/scan';
import { Button } from '../buttons';
import { PermissionExplainer } from '../feedback';
import { Sheet } from '../sheets';
import { CardFraming } from './CardFraming';

interface CaptureSheetProps {
  capture: CardCapture;
}

export function CaptureSheet({ capture }: CaptureSheetProps) {
  const { t } = useTranslation();
  const { status, Viewfinder } = capture;
  const situation =
    status === 'blocked' || status === 'unavailable' ? status : 'askable';
  return (
    <Sheet
      visible={capture.isSheetOpen}
      title={t('scan.button')}
      onClose={capture.close}
      footer={
        Viewfinder && (
          <Button
            variant="outline"
            icon={ImageIcon}
            label={t('scan.choosePicture')}
            onPress={capture.pick}
          />
        )
      }
    >
      {status === 'granted' && Viewfinder ? (
        <CardFraming
          Viewfinder={Viewfinder}
          onTake={capture.take}
          onFailure={capture.reportCameraFailure}
        />
      ) : (
        <PermissionExplainer
          icon={situation === 'askable' ? Camera : CameraOff}
          title={t(`scan.camera.${situation}.title`)}
          message={t(`scan.camera.${situation}.message`)}
          denied={situation === 'blocked'}
          onAllow={capture.allow}
          onOpenSettings={capture.openSettings}
          skip={{ label: t('scan.enterManually'), onPress: capture.close }}
        />
      )}
    </Sheet>
  );
}
