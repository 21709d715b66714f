import { useState } from 'react';
import type { CardPhoto, PermissionStatus } from '../../device';
import { ignore } from '../../utils/ignore';
import { usePermission } from '../permissions';
import { useDevice } from '../services';

export type CardCapture = ReturnType<typeof useCardCapture>;

/** The way from a press of the button to a photo: the permission, then the camera or a file. */
export function useCardCapture(
  onPhoto: (photo: CardPhoto) => void,
  onFailure: () => void,
) {
  const { cardCamera, textRecognition } = useDevice();
  const permission = usePermission('camera');
  const [isSheetOpen, setSheetOpen] = useState(false);
  const [hasCameraFailed, setCameraFailed] = useState(false);

  // The sheet closes afterwards: iOS drops a camera that opens while a modal is closing.
  async function take(source: () => Promise<CardPhoto | undefined>) {
    const photo = await source().catch(onFailure);
    if (photo || !cardCamera.Viewfinder) setSheetOpen(false);
    if (photo) onPhoto(photo);
  }

  function proceed(status: PermissionStatus) {
    setCameraFailed(false);
    if (status === 'granted' && !cardCamera.Viewfinder)
      return take(cardCamera.pick);
    setSheetOpen(true);
  }

  return {
    isSheetOpen,
    status: hasCameraFailed ? 'unavailable' : permission.status,
    Viewfinder: cardCamera.Viewfinder,
    openSettings: permission.openSettings,
    take,
    async start() {
      // The engine loads while the card is framed; reading reports a failure to load.
      textRecognition.prepare?.().catch(ignore);
      await proceed(await permission.refresh());
    },
    allow: async () => proceed(await permission.request()),
    pick: () => take(cardCamera.pick),
    close: () => setSheetOpen(false),
    reportCameraFailure: () => setCameraFailed(true),
  };
}
