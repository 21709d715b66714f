import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Shutter } from '../../device';
import type { CardCapture } from '../../hooks/scan';
import { Button, ButtonRow } from '../buttons';
import { PermissionExplainer } from '../feedback';
import { Sheet } from '../sheets';
import { CardFraming } from './CardFraming';

interface CaptureSheetProps {
  capture: CardCapture;
}

export function CaptureSheet({ capture }: CaptureSheetProps) {
  const { t } = useTranslation();
  const { status, Viewfinder } = capture;
  const shutter = useRef<Shutter>(null);
  const [isReady, setReady] = useState(false);
  const situation =
    status === 'blocked' || status === 'unavailable' ? status : 'askable';
  return (
    <Sheet
      visible
      title={t('scan.button')}
      onClose={capture.close}
      footer={
        Viewfinder && (
          <ButtonRow minWidth={240}>
            {status === 'granted' && (
              <Button
                icon={Camera}
                label={t('scan.takePhoto')}
                disabled={!isReady}
                onPress={() =>
                  shutter.current && capture.take(shutter.current.capture)
                }
              />
            )}
            <Button
              variant="outline"
              icon={ImageIcon}
              label={t('scan.choosePicture')}
              onPress={capture.pick}
            />
          </ButtonRow>
        )
      }
    >
      {status === 'granted' && Viewfinder ? (
        <CardFraming
          Viewfinder={Viewfinder}
          ref={shutter}
          onReady={() => setReady(true)}
          onFailure={() => {
            setReady(false);
            capture.reportCameraFailure();
          }}
        />
      ) : (
        <PermissionExplainer
          icon={situation === 'askable' ? Camera : CameraOff}
          title={t(`scan.camera.${situation}.title`)}
          message={t(`scan.camera.${situation}.message`)}
          denied={situation === 'blocked'}
          unavailable={situation === 'unavailable'}
          onAllow={capture.allow}
          onOpenSettings={capture.openSettings}
          skip={{ label: t('scan.enterManually'), onPress: capture.close }}
        />
      )}
    </Sheet>
  );
}
