import type { PushChannel } from '../../device';
import { ignore } from '../../utils/ignore';
import type { Unsubscribe } from '../../utils/signal';
import type { AlertParts } from './parts';

/** Registers once for each launch or sign-in. A failure is tried again when the profile is next read. */
export function keepRegistered(
  { api, session }: AlertParts,
  channel: PushChannel,
): Unsubscribe[] {
  let registration: Promise<void> | undefined;

  const register = () =>
    channel
      .register()
      .then(address => api.call('registerPushDevice', { body: { address } }))
      .catch(() => (registration = undefined));

  return [
    session.onProfile(user => {
      if (user.org_id) registration ??= register();
    }),
    session.userId.subscribe(userId => {
      registration = undefined;
      if (!userId) channel.unregister().catch(ignore);
    }),
  ];
}
