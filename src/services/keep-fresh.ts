import { RECORDS_DELETED, SETUP_CHANGED } from '@anteroom/contract';
import { AppState } from 'react-native';
import { ignore } from '../utils/ignore';
import type { Unsubscribe } from '../utils/signal';
import type { Services } from './services';

const HEALING_INTERVAL_MS = 60_000;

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
    () => appState.remove(),
    session.onChangeElsewhere(followOtherTab),
    live.onEvent(followEvent),
    live.connected.subscribe(connected => connected && catchUp()),
    connection.onReachableChange(reachable => reachable && resume()),
    connection.watch(),
    live.hold(),
    queries.keepSaving(),
  ];
  if (session.userId.get()) void refreshProfile();

  return () => stops.forEach(stop => stop());
}
