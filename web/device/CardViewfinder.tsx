import { useImperativeHandle, useRef } from 'react';
import type { ViewfinderProps } from '../../src/device';
import { CameraVideo } from './CameraVideo';
import { photoOf } from './card-photo';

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

export function CardViewfinder({ ref, ...camera }: ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);
  useImperativeHandle(ref, () => ({ capture: () => capture(video.current) }));
  return <CameraVideo video={video} {...camera} />;
}
