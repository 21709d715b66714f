import { ALERTS_SIGNAL, type AlertKind } from '@anteroom/contract';
import { sql } from 'kysely';
import { publish } from '../../platform/bus';
import type { Db } from '../../platform/database';
import { rooms } from '../../platform/live';
import type { Context } from '../context';
import { KINDS } from './kinds';
import { queuePushes } from './push';
import type { AlertRow } from './tables';

/** How long a signed-in device has to confirm an alert before it is mailed. */
const CONFIRM_WITHIN_MS = 2_500;

export interface Cause {
  visit: { id: string };
  /** Visits with one subject make one alert. By default each is its own. */
  subjectId?: string | null;
}

export function signalAlerts(trx: Db, rows: AlertRow[]) {
  const userIds = new Set(rows.map(row => row.user_id));
  return publish(
    trx,
    [...userIds].map(id => ({
      kind: 'emit',
      rooms: [rooms.user(id)],
      event: ALERTS_SIGNAL,
      payload: {},
    })),
  );
}

/** Stores the alerts and sets off their mail and push. It is one statement, as a walk-in's transaction waits for it. */
export async function storeAlerts(
  ctx: Context,
  trx: Db,
  kind: AlertKind,
  causes: Cause[],
) {
  if (causes.length === 0) return [];
  const now = ctx.clock.now();
  const soon = new Date(now.getTime() + CONFIRM_WITHIN_MS);
  const visitIds = causes.map(({ visit }) => visit.id);
  const subjectIds = causes.map(cause => cause.subjectId ?? cause.visit.id);
  const isRecipient = {
    host: sql`users.id = visits.host_id`,
    admins: sql`users.role = 'admin' and users.password_hash is not null`,
  }[KINDS[kind].to];
  const ifRaisedBefore = KINDS[kind].once
    ? sql`nothing`
    : sql`update set round = alerts.round + 1, visit_id = excluded.visit_id,
        raised_at = excluded.raised_at, mail_due_at = excluded.mail_due_at,
        again_at = null, shown = false, reached = false, closed = false`;

  const { rows } = await sql<AlertRow>`
    insert into alerts (org_id, user_id, kind, subject_id, visit_id, raised_at, mail_due_at)
    select distinct on (cause.subject_id, users.id)
      visits.org_id, users.id, ${kind}, cause.subject_id, visits.id, ${now}::timestamptz,
      case when exists (select from sessions where user_id = users.id)
        then ${soon}::timestamptz else ${now} end
    from unnest(${visitIds}::uuid[], ${subjectIds}::uuid[]) cause (visit_id, subject_id)
    join visits on visits.id = cause.visit_id
    join users on users.org_id = visits.org_id and users.active and ${isRecipient}
    order by cause.subject_id, users.id, visits.held, visits.day_at
    on conflict (subject_id, kind, user_id) do ${ifRaisedBefore}
    returning *`.execute(trx);
  await queuePushes(ctx, trx, 'raised', rows);
  return rows;
}

/** Alerts the visits' hosts, or the administrators, by every path, as part of the transaction. */
export const raiseAlerts: (
  ...what: Parameters<typeof storeAlerts>
) => Promise<void> = async (ctx, trx, kind, causes) =>
  signalAlerts(trx, await storeAlerts(ctx, trx, kind, causes));

/** Takes the alerts off their owners' devices. */
export async function announceCleared(ctx: Context, trx: Db, rows: AlertRow[]) {
  await signalAlerts(trx, rows);
  await queuePushes(ctx, trx, 'cleared', rows);
}

/** For a subject whose end no visit shows, such as a roll call. */
export async function withdrawAlerts(ctx: Context, trx: Db, subjectId: string) {
  const rows = await trx
    .deleteFrom('alerts')
    .where('subject_id', '=', subjectId)
    .returningAll()
    .execute();
  await announceCleared(ctx, trx, rows);
}
