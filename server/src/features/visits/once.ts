import { IDEMPOTENCY_HEADER } from '@anteroom/contract';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../../platform/database';
import type { Context, Member } from '../context';
import { showVisit } from './read';

/**
 * Runs `create` in a transaction, unless this member's Idempotency-Key has made a visit already, and gives the
 * first visit made. `create` stores the hash that it is given on that visit.
 */
export async function createOnce(
  ctx: Context,
  member: Member,
  request: FastifyRequest,
  create: (trx: Db, hash: Buffer | null) => Promise<{ id: string }[]>,
) {
  const key = request.headers[IDEMPOTENCY_HEADER];
  const hash = key ? ctx.keys.server.hash('once', `${member.id}:${key}`) : null;
  try {
    return await ctx.db.transaction().execute(async trx => {
      const [visit] = await create(trx, hash);
      return showVisit(ctx, trx, member, visit!.id);
    });
  } catch (error) {
    // A repeat fails on the hash's unique index, or sooner on what has changed since.
    const earlier = hash && (await findEarlier(ctx.db, hash));
    if (!earlier) throw error;
    return showVisit(ctx, ctx.db, member, earlier.id);
  }
}

const findEarlier = (db: Db, hash: Buffer) =>
  db
    .selectFrom('visits')
    .select('id')
    .where('idempotency_hash', '=', hash)
    .executeTakeFirst();
