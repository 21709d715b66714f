import { hostsVisit, type Visit } from '@anteroom/contract';
import { anyOf } from '../../platform/database';
import { USER_COLUMNS } from '../accounts/users';
import type { Context, Member } from '../context';
import { openVisit, selectVisits } from '../visits/read';
import { withCurrentGuest } from './guests';
import { KINDS } from './kinds';
import type { AlertRow } from './tables';

/** An alert with its visit, whole, and the person it is for. */
export type Addressed = AlertRow & { visit: Visit; user: Member };

/** Whether it is still this person's business: hosts and roles change. */
export const concerns = ({ kind, user, visit }: Addressed) =>
  user.active &&
  (KINDS[kind].to === 'host' ? hostsVisit(user, visit) : user.role === 'admin');

export const lapsesAt = (alert: AlertRow) =>
  alert.raised_at.getTime() + KINDS[alert.kind].lastsMs;

/** The one test for every path: only an alert that stands is listed, mailed, pushed or answered. */
export const stands = (alert: Addressed, now: Date) =>
  concerns(alert) &&
  now.getTime() < lapsesAt(alert) &&
  alert.visit.visitor !== null &&
  KINDS[alert.kind].applies(alert.visit);

export async function addressTo(
  ctx: Context,
  user: Member,
  stored: AlertRow[],
): Promise<Addressed[]> {
  if (stored.length === 0) return [];
  const rows = await Promise.all(
    stored.map(row => withCurrentGuest(ctx.db, user, row)),
  );
  const cipher = await ctx.keys.of(ctx.db, user.org_id);
  const found = await selectVisits(ctx.db)
    .where('visits.org_id', '=', user.org_id)
    .where('visits.id', '=', anyOf(rows.map(row => row.visit_id)))
    .execute();
  const visits = new Map(found.map(row => [row.id, openVisit(cipher, row)]));
  return rows.flatMap(row => {
    const visit = visits.get(row.visit_id);
    return visit ? { ...row, visit, user } : [];
  });
}

/** For jobs and signed links. Undefined once the alert, or its visit, is deleted. */
export async function readAlert(ctx: Context, id: string) {
  const row = await ctx.db
    .selectFrom('alerts')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) return undefined;
  const { organisation, ...user } = await ctx.db
    .selectFrom('users')
    .innerJoin('organisations', 'organisations.id', 'users.org_id')
    .select(USER_COLUMNS)
    .select('organisations.name as organisation')
    .where('users.id', '=', row.user_id)
    .executeTakeFirstOrThrow();
  const [alert] = await addressTo(ctx, { ...user, org_id: row.org_id }, [row]);
  return alert && { ...alert, organisation };
}

export type WholeAlert = NonNullable<Awaited<ReturnType<typeof readAlert>>>;

/** The alert that a job was queued for, unless it has been answered or raised again since. */
export async function readRound(ctx: Context, id: string, round: number) {
  const alert = await readAlert(ctx, id);
  return alert?.round === round && stands(alert, ctx.clock.now())
    ? alert
    : undefined;
}
