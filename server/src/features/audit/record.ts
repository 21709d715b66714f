import type { AuditAction, AuditSubject } from '@anteroom/contract';
import type { Db } from '../../platform/database';
import type { Context } from '../context';

/** Adds a line to the audit trail, in the transaction of what it records. The server itself acts with no id. */
export async function recordAudit(
  ctx: Pick<Context, 'clock'>,
  db: Db,
  actor: { id: string | null; org_id: string },
  action: AuditAction,
  subject: AuditSubject = {},
) {
  await db
    .insertInto('audit_entries')
    .values({
      org_id: actor.org_id,
      actor_id: actor.id,
      action,
      subject,
      at: ctx.clock.now(),
    })
    .execute();
}
