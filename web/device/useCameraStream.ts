import { type RefObject, useEffect, useEffectEvent } from 'react';

const stop = (stream: MediaStream) =>
  stream.getTracks().forEach(track => track.stop());

/** Plays the rear camera in a video element while mounted, and turns it off afterwards. */
export function useCameraStream(
  video: RefObject<HTMLVideoElement | null>,
  onFailure: () => void,
) {
  const fail = useEffectEvent(onFailure);
  useEffect(() => {
    const element = video.current;
    let isMounted = true;
    const opening = navigator.mediaDevices
      .getUserMedia({
        video: { facingMode: 'environment', width: 1920, height: 1080 },
      })
      .then(
        stream => {
          if (element && isMounted) {
            element.srcObject = stream;
            stream.getVideoTracks()[0]?.addEventListener('ended', () => fail());
          }
          return stream;
        },
        () => (isMounted ? fail() : undefined),
      );
    return () => {
      isMounted = false;
      void opening.then(stream => stream && stop(stream));
    };
  }, [video]);
}
