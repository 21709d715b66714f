import { notFound } from '../../platform/http';
import { confirmPassword } from '../accounts/password-checks';
import { recordAudit } from '../audit/record';
import type { Handler } from '../feature';
import { claimVisit } from '../visits/change';
import { findVisit } from '../visits/read';
import { readVisitor } from '../visits/visitors';

export const revealIdNumber: Handler<'revealIdNumber'> = async (
  ctx,
  { caller, params: { id }, body },
) => {
  // A visit that is gone should not use up a try of the password.
  await findVisit(ctx, ctx.db, caller, id);
  await confirmPassword(ctx, caller, body.password);
  return ctx.db.transaction().execute(async trx => {
    const { visit, cipher } = await claimVisit(
      ctx,
      trx,
      caller,
      id,
      'reveal_id',
    );
    if (!visit.visitor_id) throw notFound();
    const { id_number } = await readVisitor(trx, cipher, visit.visitor_id);
    if (!id_number) throw notFound();
    await recordAudit(ctx, trx, caller, 'id_revealed', { id });
    return { id_number };
  });
};
