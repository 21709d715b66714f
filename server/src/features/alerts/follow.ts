import { isAboutGroup, type AlertKind } from '@anteroom/contract';
import { anyOf, type Db } from '../../platform/database';
import type { Context, Happening } from '../context';
import { gatherArrivals } from './groups';
import { KINDS } from './kinds';
import { queueClearing } from './push';
import { raiseAlerts, signalAlerts, storeAlerts, type Cause } from './raise';
import type { AlertRow } from './tables';

function kindOf({
  type,
  channel,
  visit,
  actorId,
}: Happening): AlertKind | false {
  switch (type) {
    case 'created':
    case 'reminded':
    case 'host_changed':
    case 'cleared':
      return visit.status === 'pending' && !visit.held && 'waiting';
    case 'escalated':
      return type;
    case 'held':
      return channel ? 'held_at_desk' : 'held';
    case 'checked_in':
      return visit.group_id ? 'group_arrived' : 'arrived';
    case 'cancelled':
      return (
        visit.source === 'walk_in' &&
        !visit.held &&
        actorId !== visit.host_id &&
        'cancelled'
      );
    case 'asked_if_left':
      return visit.group_id ? 'group_overdue' : 'overdue';
    default:
      return false;
  }
}

function subjectOf(kind: AlertKind, { type, visit }: Happening) {
  if (isAboutGroup(kind)) return visit.group_id;
  // Every date of a series is held at once.
  return type === 'held' ? visit.invite_id : null;
}

const closeReplaced = (trx: Db, kind: AlertKind, rows: AlertRow[]) =>
  trx
    .updateTable('alerts')
    .set({ closed: true, mail_due_at: null, again_at: null })
    .where('subject_id', '=', anyOf(rows.map(row => row.subject_id)))
    .where('kind', '=', kind)
    .execute();

export async function followVisits(
  ctx: Context,
  trx: Db,
  happenings: Happening[],
) {
  const byKind = new Map<AlertKind, Cause[]>();
  for (const happening of happenings) {
    const kind = kindOf(happening);
    if (!kind) continue;
    const causes = byKind.get(kind) ?? [];
    causes.push({
      visit: happening.visit,
      subjectId: subjectOf(kind, happening),
    });
    byKind.set(kind, causes);
  }

  for (const [kind, causes] of byKind) {
    const { to, replaces } = KINDS[kind];
    const due =
      kind === 'group_arrived'
        ? await gatherArrivals(ctx, trx, causes)
        : causes;
    const rows = await storeAlerts(ctx, trx, kind, due);
    // A host's devices are woken by the visit's own signal.
    if (to === 'admins') await signalAlerts(trx, rows);
    if (replaces) await closeReplaced(trx, replaces, rows);
    if (kind === 'waiting' && rows.length < due.length) {
      // A deactivated host gets no alert, so the administrators are asked.
      const unheard = due.filter(
        ({ visit }) => !rows.some(row => row.visit_id === visit.id),
      );
      await raiseAlerts(ctx, trx, 'escalated', unheard);
    }
  }
  await queueClearing(ctx, trx, happenings);
}
