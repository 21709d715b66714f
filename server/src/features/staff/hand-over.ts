import type { Db } from '../../platform/database';
import { invalidInput } from '../../platform/http';
import type { Context, Member } from '../context';
import { selectOpenVisits } from '../locations/visit-counts';
import { moveVisits } from '../visits/change';
import { holdActiveHost } from './active-host';

export async function lockOpenVisits(trx: Db, org_id: string, host_id: string) {
  const visits = await selectOpenVisits(trx, { org_id, host_id })
    .select('id')
    .orderBy('seq')
    .forNoKeyUpdate()
    .execute();
  return visits.map(visit => visit.id);
}

/** Gives one host's pending, upcoming and on-site visits to another. Past visits keep their host. */
export async function handOver(
  ctx: Context,
  trx: Db,
  admin: Member,
  { from, to }: { from: string; to: string },
) {
  if (from === to) throw invalidInput({ hand_over_to: 'same_host' });
  await holdActiveHost(trx, admin.org_id, to);
  const ids = await lockOpenVisits(trx, admin.org_id, from);
  const step = { event: 'host_changed', actorId: admin.id } as const;
  const askAfresh = {
    pending_since: ctx.clock.now(),
    escalated: false,
    unreachable: false,
  };
  await moveVisits(
    ctx,
    trx,
    { ids, from: ['pending'] },
    { ...step, set: { host_id: to, ...askAfresh } },
  );
  await moveVisits(
    ctx,
    trx,
    { ids, from: ['invited', 'checked_in'] },
    { ...step, set: { host_id: to } },
  );
}
