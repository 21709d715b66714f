import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { useReturnFocus } from '../../hooks/layout';
import { useDevice } from '../../hooks/services';
import { OnSheetContext } from '../../hooks/theme';

/** Tells a sheet whether another lies over it. */
const CoverContext = createContext<((isCovered: boolean) => void) | null>(null);

interface SheetWindowProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Lifts a sheet above its screen, or above the sheet that opened it. */
export function SheetWindow({ title, onClose, children }: SheetWindowProps) {
  const { WindowOverlay } = useDevice();
  const isOnSheet = use(OnSheetContext);
  const cover = use(CoverContext);
  const [isCovered, setIsCovered] = useState(false);
  useEffect(() => {
    cover?.(true);
    return () => cover?.(false);
  }, [cover]);
  // A browser's modal forgets its opener when a field inside takes the focus.
  useReturnFocus();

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
      aria-hidden={isCovered && !WindowOverlay}
      onRequestClose={onClose}
    >
      <CoverContext value={setIsCovered}>{children}</CoverContext>
    </Modal>
  );
}
