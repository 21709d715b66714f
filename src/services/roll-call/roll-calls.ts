import type { Mark, Reply, RollCall } from '@anteroom/contract';
import type { Device } from '../../device';
import type { Unsubscribe } from '../../utils/signal';
import type { Api } from '../api';
import type { Connection } from '../live';
import { endpointKey, type Queries } from '../queries';
import type { Session } from '../session';
import { createOutbox } from './outbox';
import { createSender, isRefusal } from './sender';
import type { Step } from './steps';

const RETRY_EVERY_MS = 5_000;

interface Parts {
  device: Device;
  session: Session;
  api: Api;
  connection: Connection;
  queries: Queries;
}

const now = () => new Date().toISOString();

/** The one kind of change that is made offline, and merged when the network returns. */
export function createRollCalls({
  device,
  session,
  api,
  connection,
  queries,
}: Parts) {
  const outbox = createOutbox(device.preferences, session.userId);

  // Shown before its steps leave the outbox, so that no mark flickers.
  async function showSynced(rollCall: RollCall) {
    const queryKey = endpointKey('listOpenRollCalls', {});
    await queries.client.cancelQueries({ queryKey });
    queries.client.setQueryData<Reply<'listOpenRollCalls'>>(queryKey, open => ({
      items: [
        ...(rollCall.ended_at ? [] : [rollCall]),
        ...(open?.items.filter(other => other.id !== rollCall.id) ?? []),
      ],
      next_cursor: null,
    }));
    for (const id of [rollCall.id, ...rollCall.start_ids]) {
      queries.client.setQueryData(
        endpointKey('getRollCall', { params: { id } }),
        rollCall,
      );
    }
    queries.refreshLive();
  }

  const { send, failure, discardRefused } = createSender(
    outbox,
    api,
    async rollCall => {
      if (session.userId.get()) await showSynced(rollCall);
    },
  );

  /** Rejects if the device could not store the step. It is still sent. */
  function record(step: Omit<Step, 'key'>) {
    const stored = outbox.add({ ...step, key: device.random.uuid() });
    void send();
    return stored;
  }

  const within = (rollCall: RollCall) => ({
    rollCallId: rollCall.id,
    locationId: rollCall.location.id,
    startedAt: rollCall.started_at,
  });

  return {
    steps: outbox.steps,
    failure,
    send,
    discardRefused,

    start: (rollCallId: string, locationId: string) =>
      record({ rollCallId, locationId, startedAt: now() }),
    mark: (rollCall: RollCall, mark: Omit<Mark, 'at'>) =>
      record({ ...within(rollCall), mark: { ...mark, at: now() } }),
    end: (rollCall: RollCall) =>
      record({ ...within(rollCall), endedAt: now() }),

    keepSending(): Unsubscribe {
      const retries = setInterval(() => {
        if (failure.get() && !isRefusal(failure.get())) void send();
      }, RETRY_EVERY_MS);
      const stopFollowing = connection.subscribe(send);
      void send();
      return () => {
        clearInterval(retries);
        stopFollowing();
      };
    },
  };
}
