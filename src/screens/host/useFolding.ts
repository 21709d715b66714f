import type { Alert } from '@anteroom/contract';
import { useEffect, useState } from 'react';
import { isPressing, roundKey } from '../../services/alerts';

const READ_MS = 6_000;

/** Banners cover the header, so those that no one is waiting on fold away, and stay a tap from view. */
export function useFolding(alerts: Alert[]) {
  const news = alerts.some(isPressing) ? '' : alerts.map(roundKey).join();
  const [folded, setFolded] = useState<string>();
  const [isKept, setIsKept] = useState(false);
  if (isKept && !news) setIsKept(false);

  useEffect(() => {
    if (!news) return;
    const timer = setTimeout(() => setFolded(news), READ_MS);
    return () => clearTimeout(timer);
  }, [news]);

  return {
    isFolded: folded === news && !isKept,
    keepOpen: () => setIsKept(true),
  };
}
