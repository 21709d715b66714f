import { localDate } from '@anteroom/contract';
import { invalidInput } from '../../platform/http';
import { USER_COLUMNS } from '../accounts/users';
import type { Handler } from '../feature';
import { holdActiveHost } from '../staff/active-host';

/** A date is past only once it has ended here too. */
const LAST_ZONE = 'Etc/GMT+12';

export const setAway: Handler<'setAway'> = (ctx, { caller, body }) =>
  ctx.db.transaction().execute(async trx => {
    const away_until = body.away_until ?? null;
    const cover_id = (away_until && body.cover_id) ?? null;
    if (away_until && away_until < localDate(ctx.clock.now(), LAST_ZONE)) {
      throw invalidInput({ away_until: 'date_passed' });
    }
    if (cover_id === caller.id) throw invalidInput({ cover_id: 'own_cover' });
    if (cover_id) await holdActiveHost(trx, caller.org_id, cover_id);
    return trx
      .updateTable('users')
      .set({ away_until, cover_id })
      .where('id', '=', caller.id)
      .returning(USER_COLUMNS)
      .executeTakeFirstOrThrow();
  });
