import type { CSSProperties, RefObject } from 'react';
import { useCameraStream } from './useCameraStream';

interface CameraVideoProps {
  video: RefObject<HTMLVideoElement | null>;
  label: string;
  onReady?: () => void;
  onFailure: () => void;
}

export function CameraVideo({
  video,
  label,
  onReady,
  onFailure,
}: CameraVideoProps) {
  useCameraStream(video, onFailure);
  return (
    <video
      ref={video}
      aria-label={label}
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
      style={style}
    />
  );
}

const style: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
