import type { PushMessage } from '@anteroom/contract';
import type { PushChannel } from '../../src/device/push-channel';

type Handler<Name extends 'onMessage' | 'onAction'> = Parameters<
  PushChannel[Name]
>[0];

/** A push channel with nothing behind it: it records its registration, and emits what it is told to. */
export function createLocalPushChannel(address: string) {
  let isRegistered = false;
  let onMessage: Handler<'onMessage'> | undefined;
  let onAction: Handler<'onAction'> | undefined;

  const channel: PushChannel = {
    async register() {
      isRegistered = true;
      return address;
    },
    async unregister() {
      isRegistered = false;
    },
    onMessage(handler) {
      onMessage = handler;
      return () => (onMessage = undefined);
    },
    onAction(handler) {
      onAction = handler;
      return () => (onAction = undefined);
    },
  };

  return {
    ...channel,
    isRegistered: () => isRegistered,
    /** As a gateway would: only what is addressed to this device arrives. */
    async deliver(message: PushMessage) {
      if (message.devices.includes(address)) await onMessage?.(message);
    },
    press: async (...pressed: Parameters<Handler<'onAction'>>) =>
      onAction?.(...pressed),
  };
}
