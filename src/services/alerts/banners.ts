import { asksForDecision, type Alert } from '@anteroom/contract';
import {
  createWatched,
  type Unsubscribe,
  type Watched,
} from '../../utils/signal';
import { roundKey } from './rounds';

/** Someone is waiting for this person to act. */
export const isPressing = ({ kind }: Alert) =>
  asksForDecision(kind) ||
  kind === 'held' ||
  kind === 'held_at_desk' ||
  kind === 'roll_call';

function rankOf(alert: Alert) {
  if (alert.kind === 'roll_call') return 0;
  return isPressing(alert) ? 1 : 2;
}

// Oldest first within a rank, so that a new arrival never slides under a thumb.
const inTurn = (a: Alert, b: Alert) =>
  rankOf(a) - rankOf(b) || Date.parse(a.raised_at) - Date.parse(b.raised_at);

/** Which alerts are shown above the screens. */
export function createBanners() {
  const shown = createWatched<Alert[]>([]);
  const isDocked = createWatched(false);
  const lowered = new Set<string>();
  let standing: Alert[] = [];
  let backlog: Alert[] | undefined;

  function lower(alerts: Alert[]) {
    for (const alert of alerts) lowered.add(roundKey(alert));
    shown.set(
      standing.filter(alert => !lowered.has(roundKey(alert))).sort(inTurn),
    );
  }

  function keepLowering(pick: () => Alert[]): Unsubscribe {
    function lowerPicked() {
      const alerts = pick();
      if (alerts.length > 0) lower(alerts);
    }
    lowerPicked();
    return shown.subscribe(lowerPicked);
  }

  return {
    shown: shown as Watched<Alert[]>,
    isDocked: isDocked as Watched<boolean>,
    /** For a screen that has a place of its own for them. */
    dock(): Unsubscribe {
      isDocked.set(true);
      return () => isDocked.set(false);
    },
    /** Until they are raised again. */
    lower,
    /** For a list of who is waiting: those who came before the app was opened need no banner too. */
    lowerBacklog: () =>
      keepLowering(
        () =>
          backlog?.splice(0).filter(({ kind }) => asksForDecision(kind)) ?? [],
      ),
    /** For the screen to which a roll call's banner leads. */
    lowerRollCalls: () =>
      keepLowering(() =>
        shown.get().filter(({ kind }) => kind === 'roll_call'),
      ),
    /** Undefined while no one's alerts are known. */
    update(alerts: Alert[] | undefined) {
      standing = alerts ?? [];
      backlog = alerts && (backlog ?? [...alerts]);
      lower([]);
    },
  };
}
