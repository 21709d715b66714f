import { setTimeout as pause } from 'node:timers/promises';
import { RECORDS_DELETED, type Location } from '@anteroom/contract';
import { sql } from 'kysely';
import { publish } from '../../platform/bus';
import type { Db } from '../../platform/database';
import { rooms } from '../../platform/live';
import { recordAudit } from '../audit/record';
import type { Context } from '../context';
import type { Sweep } from '../feature';
import { ENDED_AT, visitsDue } from './due';
import { stripVisits } from './strip';

const BATCH = 250;
/** A purge rests this many times as long as it works, so the busier the database, the slower it goes. */
const REST = 2;
/** A long purge goes in spells, as a server that is stopping waits for the one under way. */
const SPELL_MS = 4_000;
const EVERY_MS = 5_000;

const dueAt = (ctx: Context, db: Db, location: Location) =>
  location.retention_days === null
    ? undefined
    : visitsDue(db, location, location.retention_days, ctx.clock.now())
        .select(['id', 'visitor_id', 'invite_id'])
        .orderBy(ENDED_AT);

const addToTally = (trx: Db, { id, org_id }: Location, count: number) =>
  trx
    .insertInto('purges')
    .values({ location_id: id, org_id, count })
    .onConflict(conflict =>
      conflict
        .column('location_id')
        .doUpdateSet({ count: sql`purges.count + excluded.count` }),
    )
    .execute();

async function reportPurge(ctx: Context, trx: Db, location: Location) {
  const { id, org_id, name } = location;
  const tally = await trx
    .deleteFrom('purges')
    .where('location_id', '=', id)
    .returning('count')
    .executeTakeFirst();
  if (!tally) return;
  const server = { id: null, org_id };
  await recordAudit(ctx, trx, server, 'visits_purged', { id, name, ...tally });
  await publish(trx, [
    {
      kind: 'emit',
      rooms: [rooms.organisation(org_id)],
      event: RECORDS_DELETED,
      payload: {},
    },
  ]);
}

/** Returns whether more may be due. */
const purgeBatch = (ctx: Context, locationId: string) =>
  ctx.db.transaction().execute(async trx => {
    // Processes take turns and a changed setting holds from the next batch; new visits don't wait for this lock.
    const location = await trx
      .selectFrom('locations')
      .selectAll()
      .where('id', '=', locationId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    const batch = dueAt(ctx, trx, location)?.limit(BATCH);
    const due = (await batch?.forNoKeyUpdate().skipLocked().execute()) ?? [];
    if (due.length > 0) {
      await stripVisits(trx, due, ctx.clock.now());
      await addToTally(trx, location, due.length);
    }
    if (due.length < BATCH) await reportPurge(ctx, trx, location);
    return due.length === BATCH;
  });

async function* locationsToPurge(ctx: Context) {
  const locations = await ctx.db
    .selectFrom('locations')
    .leftJoin('purges', 'purges.location_id', 'locations.id')
    .selectAll('locations')
    .select('purges.count as purged')
    .where(is => is('retention_days', '>', 0).or('purges.count', '>', 0))
    // So that one location's long purge holds back no other's.
    .orderBy(sql`random()`)
    .execute();
  for (const location of locations) {
    const next = dueAt(ctx, ctx.db, location)?.limit(1);
    if (location.purged || (await next?.executeTakeFirst())) yield location.id;
  }
}

export const purgeVisits: Sweep = {
  name: 'retention',
  everyMs: EVERY_MS,
  async run(ctx) {
    const until = performance.now() + SPELL_MS;
    for await (const id of locationsToPurge(ctx)) {
      for (let hasMore = true; hasMore;) {
        const start = performance.now();
        if (start > until) return;
        hasMore = await purgeBatch(ctx, id);
        await pause(Math.min(REST * (performance.now() - start), SPELL_MS));
      }
    }
  },
};
