import { notFound } from '../../platform/http';
import type { Context, Member } from '../context';
import type { Handler } from '../feature';
import { shownTo } from '../visits/read';
import { recordDelivery } from './delivery';
import { countGroup } from './groups';
import { KINDS } from './kinds';
import { closeRound } from './push';
import { announceCleared } from './raise';
import { addressTo, lapsesAt, stands } from './read';

const MOST_READ = 200;
/** How long someone who has seen an alert has to answer before it is mailed as well. */
const ANSWER_WITHIN_MS = 30_000;

const selectOwn = (ctx: Context, member: Member) =>
  ctx.db.selectFrom('alerts').selectAll().where('user_id', '=', member.id);

const findOwn = (ctx: Context, member: Member, id: string) =>
  selectOwn(ctx, member).where('id', '=', id).executeTakeFirstOrThrow(notFound);

export const listAlerts: Handler<'listAlerts'> = async (ctx, { caller }) => {
  const now = ctx.clock.now();
  const rows = await selectOwn(ctx, caller)
    .where('closed', '=', false)
    .orderBy('raised_at', 'desc')
    .limit(MOST_READ)
    .execute();
  const recent = rows.filter(row => lapsesAt(row) > now.getTime());
  const newestOfEach = (await addressTo(ctx, caller, recent))
    .filter(alert => stands(alert, now))
    .filter(
      (alert, at, all) =>
        all.findIndex(other => other.subject_id === alert.subject_id) === at,
    );
  const items = await Promise.all(
    newestOfEach.map(async alert => ({
      id: alert.id,
      kind: alert.kind,
      subject_id: alert.subject_id,
      round: alert.round,
      raised_at: alert.raised_at.toISOString(),
      shown: alert.shown,
      visit: shownTo(caller, alert.visit),
      group: await countGroup(ctx, alert),
    })),
  );
  return { items, next_cursor: null };
};

export const confirmAlertShown: Handler<'confirmAlertShown'> = async (
  ctx,
  { caller, params, body },
) => {
  const { id, kind, raised_at } = await findOwn(ctx, caller, params.id);
  const later = new Date(raised_at.getTime() + ANSWER_WITHIN_MS);
  const shown = await ctx.db
    .updateTable('alerts')
    .set(row => ({
      shown: true,
      mail_due_at: KINDS[kind].needsAnswer
        ? row
            .case()
            .when('mail_due_at', 'is not', null)
            .then(row.cast<Date>(row.val(later), 'timestamptz'))
            .end()
        : null,
    }))
    .where('id', '=', id)
    .where('round', '=', body.round)
    .where('shown', '=', false)
    .returningAll()
    .executeTakeFirst();
  if (shown) await recordDelivery(ctx, shown, 'app');
};

export const dismissAlert: Handler<'dismissAlert'> = async (
  ctx,
  { caller, params, body },
) => {
  const { id } = await findOwn(ctx, caller, params.id);
  await ctx.db.transaction().execute(async trx => {
    await announceCleared(ctx, trx, await closeRound(trx, id, body.round));
  });
};
