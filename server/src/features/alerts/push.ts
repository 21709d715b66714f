import type { PushMessage, VisitEventType } from '@anteroom/contract';
import { anyOf, type Db } from '../../platform/database';
import type { Context, Happening } from '../context';
import { queueJobs, type Job } from '../feature';
import { recordDelivery } from './delivery';
import { pushAddressesOf } from './push-devices';
import { readRound } from './read';
import type { AlertRow } from './tables';

// The last try comes after about an hour.
const RETRIES = 85;

type Post = Omit<PushMessage, 'devices'> & { org_id: string };

export const postToGateway: Job<Post> = {
  name: 'push alert',
  queue: 'gateway',
  retries: RETRIES,
  async run(ctx, { org_id, ...message }) {
    if (!ctx.push) return;
    const alert = await readRound(ctx, message.alert_id, message.round);
    if (message.type === 'raised' && !alert) return;
    const devices = await pushAddressesOf(ctx, org_id, message.user_id);
    await ctx.push.send({ ...message, devices });
    if (message.type === 'raised' && alert && devices.length > 0) {
      await recordDelivery(ctx, alert, 'push');
    }
  },
};

export async function queuePushes(
  ctx: Context,
  trx: Db,
  type: PushMessage['type'],
  rows: AlertRow[],
) {
  if (!ctx.push) return;
  const posts = rows.map(row => ({
    type,
    kind: row.kind,
    alert_id: row.id,
    round: row.round,
    org_id: row.org_id,
    user_id: row.user_id,
    visit_id: row.visit_id,
    subject_id: row.subject_id,
  }));
  await queueJobs(ctx, trx, postToGateway, posts);
}

/** Returns the alert if this call closed it, and nothing if it was closed, or raised again, before. */
export const closeRound = (trx: Db, id: string, round: number) =>
  trx
    .updateTable('alerts')
    .set({ closed: true })
    .where('id', '=', id)
    .where('round', '=', round)
    .where('closed', '=', false)
    .returningAll()
    .execute();

/** A closed app has no socket, so the gateway is told which notifications to take down. */
export const clearAnswered: Job<{ ids: string[] }> = {
  name: 'clear answered alerts',
  queue: 'gateway',
  async run(ctx, { ids }) {
    const open = await ctx.db
      .selectFrom('alerts')
      .select(['id', 'round'])
      .where(is =>
        is('visit_id', '=', anyOf(ids)).or('subject_id', '=', anyOf(ids)),
      )
      .where('closed', '=', false)
      .execute();
    for (const { id, round } of open) {
      if (await readRound(ctx, id, round)) continue;
      await ctx.db.transaction().execute(async trx => {
        const closed = await closeRound(trx, id, round);
        await queuePushes(ctx, trx, 'cleared', closed);
      });
    }
  },
};

const ANSWERING_EVENTS: VisitEventType[] = [
  'accepted',
  'rejected',
  'cancelled',
  'expired',
  'host_changed',
  'checked_out',
  'held',
  'cleared',
  'refused',
];

export async function queueClearing(
  ctx: Context,
  trx: Db,
  happenings: Happening[],
) {
  if (!ctx.push) return;
  const ids = happenings
    .filter(({ type }) => ANSWERING_EVENTS.includes(type))
    .flatMap(({ visit }) => [visit.id, visit.group_id ?? []].flat());
  if (ids.length > 0) {
    await queueJobs(ctx, trx, clearAnswered, [{ ids }]);
  }
}
