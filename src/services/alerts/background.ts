import type { User } from '@anteroom/contract';
import { i18n } from '../../i18n';
import { ignore } from '../../utils/ignore';
import {
  createWatched,
  type Unsubscribe,
  type Watched,
} from '../../utils/signal';
import type { AlertParts } from './parts';

const keyOf = (user: User) => `alerts.background.${user.id}`;

/** Keeps the socket open once the app is closed, on a device that allows it. */
export function createBackground({ device, live, session }: AlertParts) {
  const { backgroundService: service, preferences } = device;
  const isWanted = createWatched(false);
  let user: User | undefined;
  let release: Unsubscribe | undefined;
  let lastChange = Promise.resolve();

  async function readWish() {
    const chosen = user && (await preferences.getItem(keyOf(user)));
    isWanted.set(chosen ? chosen === 'on' : user?.role === 'host');
  }

  async function startOrStop() {
    if (!service) return;
    await readWish();
    const shouldRun =
      isWanted.get() &&
      (await device.permissions.status('notifications')) === 'granted';
    if (shouldRun && !release && device.attention.isInUse()) {
      await service.start({
        title: i18n.t('host.background.running'),
        body: i18n.t('host.background.runningDetail'),
      });
      release = live.hold();
    } else if (!shouldRun && release) {
      release();
      release = undefined;
      await service.stop();
    }
  }

  // A failure is made up for by the next profile, which comes with each return to the app.
  function applyFor(latest: User | undefined) {
    user = latest;
    return (lastChange = lastChange.then(startOrStop).catch(ignore));
  }

  return {
    isWanted: isWanted as Watched<boolean>,

    async choose(wanted: boolean) {
      if (user) await preferences.setItem(keyOf(user), wanted ? 'on' : 'off');
      await applyFor(user);
    },

    follow(): Unsubscribe[] {
      return [
        session.onProfile(applyFor),
        session.userId.subscribe(userId => userId ?? applyFor(undefined)),
      ];
    },
  };
}
