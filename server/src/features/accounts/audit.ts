import type { AuditAction, User } from '@anteroom/contract';
import type { Db } from '../../platform/database';
import { recordAudit } from '../audit/record';
import type { Context } from '../context';

/** The audit trail is an organisation's, so an account without one leaves no entry. */
export async function auditAccount(
  ctx: Context,
  db: Db,
  { id, org_id }: User,
  action: AuditAction,
) {
  if (org_id) await recordAudit(ctx, db, { id, org_id }, action);
}
