import { type CSSProperties, useImperativeHandle, useRef } from 'react';
import type { ViewfinderProps } from '../../src/device';
import { photoOf } from './card-photo';
import { useCameraStream } from './useCameraStream';

async function capture(video: HTMLVideoElement | null) {
  if (!video) {
    throw new Error('The camera is closed');
  }
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return photoOf(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 }),
  );
}

export function CardViewfinder({
  ref,
  label,
  onReady,
  onFailure,
}: ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);
  useCameraStream(video, onFailure);
  useImperativeHandle(ref, () => ({ capture: () => capture(video.current) }));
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
