import { localDate } from '@anteroom/contract';
import { sql } from 'kysely';
import { readCursor, toPage } from '../cursor';
import type { Handler } from '../feature';
import { findLocation } from '../locations/find';
import { matchesPerson, nameStartsLike } from './search';

const LIST = 'hosts';

export const findHosts: Handler<'findHosts'> = async (
  ctx,
  { caller, query },
) => {
  const locationId = query.location_id ?? caller.location_ids[0];
  const location = locationId
    ? await findLocation(ctx.db, caller.org_id, locationId)
    : undefined;
  const today = localDate(ctx.clock.now(), location?.timezone ?? 'UTC');
  const skipped = readCursor<number>(ctx, LIST, query.cursor) ?? 0;

  const rows = await ctx.db
    .selectFrom('users')
    .select([
      'users.id',
      'users.full_name',
      'users.email',
      'users.location_ids',
      'users.away_until',
      'users.cover_id',
    ])
    .select(eb =>
      eb
        .selectFrom('users as cover')
        .select('cover.full_name')
        .whereRef('cover.id', '=', 'users.cover_id')
        .where('cover.active', '=', true)
        .as('cover_name'),
    )
    .where('users.org_id', '=', caller.org_id)
    .$if(!query.include, all => all.where('users.active', '=', true))
    .where(matchesPerson(query.q))
    .orderBy('users.active', 'desc')
    .orderBy(
      sql`${locationId ?? null}::uuid = any(users.location_ids) is true`,
      'desc',
    )
    .orderBy(nameStartsLike(query.q), 'desc')
    .orderBy('users.search_name')
    .orderBy('users.id')
    .offset(skipped)
    .limit(query.limit + 1)
    .execute();

  const items = rows.map(({ away_until, cover_id, cover_name, ...host }) => {
    const isAway = away_until !== null && away_until >= today;
    return {
      ...host,
      away_until: isAway ? away_until : null,
      cover:
        isAway && cover_id && cover_name
          ? { id: cover_id, full_name: cover_name }
          : null,
    };
  });
  return toPage(ctx, LIST, items, query.limit, () => skipped + query.limit);
};
