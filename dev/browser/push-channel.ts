import type { PushMessage } from '@anteroom/contract';
import { ignore } from '../../src/utils/ignore';
import { createLocalPushChannel } from '../push/local-push-channel';

const COLLECT_EVERY_MS = 1_000;

/** The local push channel, fed with what the dev server's gateway is sent from now on. */
export function joinLocalGateway() {
  const channel = createLocalPushChannel(`tab-${crypto.randomUUID()}`);
  let collected = Infinity;

  async function collect() {
    const response = await fetch('/push/messages');
    const messages: PushMessage[] = await response.json();
    const fresh = messages.slice(collected);
    collected = messages.length;
    for (const message of fresh) await channel.deliver(message);
  }

  setInterval(
    () => channel.isRegistered() && collect().catch(ignore),
    COLLECT_EVERY_MS,
  );
  return channel;
}
