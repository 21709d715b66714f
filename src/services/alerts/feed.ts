import { ALERTS_SIGNAL, type Alert } from '@anteroom/contract';
import type { Unsubscribe } from '../../utils/signal';
import type { AlertParts } from './parts';

// After a failure, while the socket is down, and while there are alerts that may lapse.
const LOOK_AGAIN_MS = 30_000;

/**
 * The signed-in user's alerts. The socket and the push channel only say "look", and the server's list is the
 * truth, so news that comes twice or never does no harm.
 */
export function createFeed(
  { api, device, live, session }: AlertParts,
  present: (alerts?: Alert[]) => Promise<void>,
) {
  let alerts: Alert[] = [];
  let isBehind = false;
  // The server refuses the list to someone who has no organisation yet.
  let isNewcomer = false;
  let current = Promise.resolve();
  let next: Promise<void> | undefined;

  const readUserId = async () => session.userId.get() ?? session.restore();

  async function read() {
    const userId = await readUserId().finally(() => (next = undefined));
    const list =
      userId && !isNewcomer ? await api.call('listAlerts', {}) : undefined;
    if (userId !== session.userId.get()) return;
    alerts = list?.items ?? [];
    await present(list?.items);
  }

  /** Calls that come during a reading are all served by one more. */
  function refresh() {
    next ??= current = current.then(read).then(
      () => void (isBehind = false),
      () => void (isBehind = true),
    );
    return next;
  }

  const mayMissNews = () =>
    isBehind ||
    alerts.length > 0 ||
    (!live.connected.get() && device.attention.isInUse());

  // The last person's alerts go at once, whatever the network does.
  function followUser(userId: string | null) {
    if (!userId || alerts.length > 0) void present();
    alerts = [];
    if (userId) void refresh();
  }

  function follow(): Unsubscribe[] {
    const timer = setInterval(
      () => session.userId.get() && mayMissNews() && refresh(),
      LOOK_AGAIN_MS,
    );
    return [
      () => clearInterval(timer),
      session.userId.subscribe(followUser),
      session.onProfile(user => void (isNewcomer = !user.org_id)),
      device.attention.onReturn(refresh),
      live.connected.subscribe(connected => connected && refresh()),
      live.onEvent(({ name }) => name === ALERTS_SIGNAL && refresh()),
      live.onVisit((_name, { host_id, visit_id, status }) => {
        const mayRaise =
          host_id === session.userId.get() && status !== 'invited';
        if (mayRaise || alerts.some(({ visit }) => visit.id === visit_id)) {
          void refresh();
        }
      }),
    ];
  }

  return {
    refresh,
    follow,
    about: (subjectId: string) =>
      alerts.find(alert => alert.subject_id === subjectId),
  };
}
