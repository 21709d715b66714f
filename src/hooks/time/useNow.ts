import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The present time, renewed on each multiple of `everyMs`, so that clocks and midnight turn on time. */
export function useNow(everyMs = 60_000): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const tick = () => setNow(new Date());
    const timer = setTimeout(tick, everyMs - (Date.now() % everyMs));
    // Timers stand still while a phone app is in the background.
    const appState = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      appState.remove();
    };
  }, [everyMs, now]);

  return now;
}
