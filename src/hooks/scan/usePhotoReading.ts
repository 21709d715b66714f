import { useEffect, useRef, useState } from 'react';
import type { CardPhoto } from '../../device';
import { type Reading, scanPhoto } from '../../services/scan';
import { useDevice } from '../services';

export type ReadingFailure = 'unreadable' | 'noEngine';

/** Reads one photo at a time. A reading that was cancelled, or whose screen has gone, is dropped. */
export function usePhotoReading(
  onDone: (result: Reading | ReadingFailure) => void,
) {
  const { textRecognition } = useDevice();
  const [progress, setProgress] = useState<number>();
  const awaited = useRef<CardPhoto>(undefined);
  // The desk may type on while a photo is read, so the result goes to the latest callback.
  const latestOnDone = useRef<typeof onDone>(undefined);
  useEffect(() => {
    latestOnDone.current = onDone;
    return () => {
      latestOnDone.current = undefined;
    };
  });

  function stop() {
    awaited.current = undefined;
    setProgress(undefined);
  }

  async function explainFailure(): Promise<ReadingFailure> {
    try {
      await textRecognition.prepare?.();
      return 'unreadable';
    } catch {
      return 'noEngine';
    }
  }

  async function read(photo: CardPhoto) {
    awaited.current = photo;
    setProgress(0);
    const result = await scanPhoto(photo, textRecognition, share => {
      if (awaited.current === photo) setProgress(share);
    }).catch(explainFailure);
    if (awaited.current === photo) {
      stop();
      latestOnDone.current?.(result);
    }
  }

  return {
    /** From 0 to 1, while a photo is being read. */
    progress,
    read,
    cancel: stop,
  };
}
