import type { BarcodeCamera } from '../../src/device/barcode-camera';
import { QrViewfinder } from './QrViewfinder';

export const barcodeCamera: BarcodeCamera = {
  Viewfinder: QrViewfinder,
  onStrayTyping(listener) {
    function onKey({ key, ctrlKey, metaKey, target }: KeyboardEvent) {
      const isTaken =
        target instanceof Element && target.closest('input, [aria-modal]');
      if (/^\w$/.test(key) && !ctrlKey && !metaKey && !isTaken) listener();
    }
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  },
};
