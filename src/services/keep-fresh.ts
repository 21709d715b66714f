import { RECORDS_DELETED, SETUP_CHANGED } from '@anteroom/contract';
import { AppState } from 'react-native';
import { ignore } from '../utils/ignore';
import type { Unsubscribe } from '../utils/signal';
import type { Services } from './services';

const HEALING_INTERVAL_MS = 60_000;
const UNSEEN_CATCH_UP_WITHIN_MS = 30_000;

/** Keeps what the screens show up to date, and heals after a lost event, until stopped. */
export function keepFresh({
  session,
  live,
  connection,
  queries,
  refreshProfile,
}: Services): Unsubscribe {
  async function catchUp() {
    await session.restore().catch(ignore);
    if (session.userId.get()) void refreshProfile();
    queries.refreshAll();
  }

  function resume() {
    live.retryNow();
    void catchUp();
  }

  // After a server's restart every device returns at once, so those that no one is looking at let the desks go first.
  let unseenCatchUp: ReturnType<typeof setTimeout> | undefined;
  function followConnection(connected: boolean) {
    clearTimeout(unseenCatchUp);
    if (!connected) return;
    if (AppState.currentState === 'background') {
      unseenCatchUp = setTimeout(
        catchUp,
        Math.random() * UNSEEN_CATCH_UP_WITHIN_MS,
      );
    } else {
      void catchUp();
    }
  }

  function followEvent({ name }: { name: string }) {
    if (name === RECORDS_DELETED) queries.dropUnshown();
    if (name === SETUP_CHANGED) void catchUp();
    else queries.refreshLive();
  }

  async function followOtherTab() {
    const before = session.userId.get();
    const after = await session.restore().catch(ignore);
    if (after && after !== before) await refreshProfile();
  }

  const healing = setInterval(() => {
    if (AppState.currentState !== 'background') void catchUp();
  }, HEALING_INTERVAL_MS);
  const appState = AppState.addEventListener(
    'change',
    state => state === 'active' && resume(),
  );

  const stops = [
    () => clearInterval(healing),
    () => clearTimeout(unseenCatchUp),
    () => appState.remove(),
    session.onChangeElsewhere(followOtherTab),
    live.onEvent(followEvent),
    live.connected.subscribe(followConnection),
    connection.onReachableChange(reachable => reachable && resume()),
    connection.watch(),
    live.hold(),
    queries.keepSaving(),
  ];
  if (session.userId.get()) void refreshProfile();

  return () => stops.forEach(stop => stop());
}
