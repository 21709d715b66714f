import { MARKS_PER_SYNC, type RollCall } from '@anteroom/contract';
import { ignore } from '../../utils/ignore';
import { createWatched, type Watched } from '../../utils/signal';
import { failedWith, type Api } from '../api';
import type { Outbox } from './outbox';
import type { Step } from './steps';

export const isRefusal = (error: unknown) =>
  failedWith(error, 'forbidden', 'not_found', 'invalid_input');

/** Sends the outbox in order, one request at a time. A step leaves it once the server has it, or its owner discards it. */
export function createSender(
  outbox: Outbox,
  api: Api,
  onSynced: (rollCall: RollCall) => Promise<void>,
) {
  const failure = createWatched<unknown>(null);
  let refusedIds: string[] = [];
  let sending = false;

  async function sendFrom({ rollCallId, locationId, startedAt }: Step) {
    const batch = outbox.steps
      .get()
      .filter(step => step.rollCallId === rollCallId)
      .slice(0, MARKS_PER_SYNC);
    const rollCall = await api.call('syncRollCall', {
      params: { id: locationId },
      body: {
        id: rollCallId,
        started_at: startedAt,
        ended_at: batch.find(step => step.endedAt)?.endedAt,
        marks: batch.flatMap(step => step.mark ?? []),
        sent_at: new Date().toISOString(),
      },
    });
    await onSynced(rollCall);
    await outbox.remove(batch);
  }

  /** A roll call that is refused holds up no other. Returns the refusal, if there was one. */
  async function sendAll() {
    const refusals = new Map<string, unknown>();
    const next = () =>
      outbox.steps.get().find(step => !refusals.has(step.rollCallId));
    for (let step = next(); step; step = next()) {
      try {
        await sendFrom(step);
      } catch (error) {
        if (!isRefusal(error)) throw error;
        refusals.set(step.rollCallId, error);
      }
    }
    refusedIds = [...refusals.keys()];
    return [...refusals.values()][0] ?? null;
  }

  return {
    failure: failure as Watched<unknown>,
    async send() {
      if (sending) return;
      sending = true;
      const outcome = await outbox
        .load()
        .catch(ignore)
        .then(sendAll)
        .catch((error: unknown) => error);
      sending = false;
      failure.set(outcome);
    },
    /** Gives up the roll calls that the server last refused, and no others. */
    async discardRefused() {
      await outbox.remove(
        outbox.steps.get().filter(step => refusedIds.includes(step.rollCallId)),
      );
      if (isRefusal(failure.get())) failure.set(null);
    },
  };
}
