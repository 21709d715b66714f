import { localDate, type Away, type User } from '@anteroom/contract';
import type { Db } from '../../platform/database';
import { invalidInput } from '../../platform/http';
import type { Handler } from '../feature';
import { holdActiveHost } from '../staff/active-host';

/** A date is past only once it has ended here too. */
const LAST_ZONE = 'Etc/GMT+12';

async function awayOf(
  db: Db,
  { away_until, cover_id }: Pick<User, 'away_until' | 'cover_id'>,
): Promise<Away> {
  const cover = await db
    .selectFrom('users')
    .select(['id', 'full_name'])
    .where('id', '=', cover_id)
    .where('active', '=', true)
    .executeTakeFirst();
  return { away_until, cover: cover ?? null };
}

export const getAway: Handler<'getAway'> = (ctx, { caller }) =>
  awayOf(ctx.db, caller);

export const setAway: Handler<'setAway'> = (ctx, { caller, body }) =>
  ctx.db.transaction().execute(async trx => {
    const { away_until } = body;
    const cover_id = (away_until && body.cover_id) ?? null;
    if (away_until && away_until < localDate(ctx.clock.now(), LAST_ZONE)) {
      throw invalidInput({ away_until: 'date_passed' });
    }
    if (cover_id === caller.id) throw invalidInput({ cover_id: 'own_cover' });
    if (cover_id) await holdActiveHost(trx, caller.org_id, cover_id);
    await trx
      .updateTable('users')
      .set({ away_until, cover_id })
      .where('id', '=', caller.id)
      .execute();
    return awayOf(trx, { away_until, cover_id });
  });
