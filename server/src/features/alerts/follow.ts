import type { AlertKind } from '@anteroom/contract';
import type { Db } from '../../platform/database';
import type { Context, Happening } from '../context';
import { gatherArrivals } from './groups';
import { KINDS } from './kinds';
import { queueClearing } from './push';
import { raiseAlerts, signalAlerts, storeAlerts, type Cause } from './raise';

function kindOf({ type, visit, actorId }: Happening): AlertKind | false {
  switch (type) {
    case 'created':
    case 'reminded':
    case 'host_changed':
    case 'cleared':
      return visit.status === 'pending' && !visit.held && 'waiting';
    case 'escalated':
    case 'held':
      return type;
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
      return 'overdue';
    default:
      return false;
  }
}

function subjectOf(kind: AlertKind, { visit }: Happening) {
  if (kind === 'group_arrived') return visit.group_id;
  // Every date of a series is held at once.
  return kind === 'held' ? visit.invite_id : null;
}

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
    const due =
      kind === 'group_arrived'
        ? await gatherArrivals(ctx, trx, causes)
        : causes;
    const rows = await storeAlerts(ctx, trx, kind, due);
    // A host's devices are woken by the visit's own signal.
    if (KINDS[kind].to === 'admins') await signalAlerts(trx, rows);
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
