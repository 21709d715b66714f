import { use, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { useDevice } from '../../hooks/services';
import { OnSheetContext } from '../../hooks/theme';

interface SheetWindowProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Lifts a sheet above its screen, or above the sheet that opened it. */
export function SheetWindow({ title, onClose, children }: SheetWindowProps) {
  const { WindowOverlay } = useDevice();
  const isOnSheet = use(OnSheetContext);
  if (isOnSheet && WindowOverlay) {
    return <WindowOverlay>{children}</WindowOverlay>;
  }
  return (
    // No system animation: iOS drops a modal that opens while another closes.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
