import { useEffect, useEffectEvent, useRef } from 'react';
import type { QrViewfinderProps } from '../../src/device/barcode-camera';
import { decodeBarcodes } from './barcode-decoder';
import { CameraVideo } from './CameraVideo';

const LONGEST_SIDE = 960;
const REST_MS = 40;

/** The present frame, small enough to decode quickly. Until the camera plays, a dot, which loads the decoder. */
function frameOf(video: HTMLVideoElement, canvas: OffscreenCanvas) {
  const { videoWidth, videoHeight } = video;
  const scale = Math.min(1, LONGEST_SIDE / Math.max(videoWidth, videoHeight));
  canvas.width = Math.max(1, videoWidth * scale);
  canvas.height = Math.max(1, videoHeight * scale);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.drawImage(video, 0, 0, canvas.width, canvas.height);
  return context.getImageData(0, 0, canvas.width, canvas.height);
}

export function QrViewfinder({ label, onCode, onFailure }: QrViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);
  const report = useEffectEvent(onCode);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    const canvas = new OffscreenCanvas(1, 1);
    let isMounted = true;
    async function watch() {
      while (isMounted && video.current) {
        const frame = frameOf(video.current, canvas);
        const codes = await decodeBarcodes(frame, ['QRCode']);
        // No one is checked in from a tab that the desk can't see.
        if (isMounted && !document.hidden) codes.forEach(code => report(code));
        await new Promise(done => setTimeout(done, REST_MS));
      }
    }
    watch().catch(() => fail());
    return () => {
      isMounted = false;
    };
  }, []);

  return <CameraVideo video={video} label={label} onFailure={onFailure} />;
}
