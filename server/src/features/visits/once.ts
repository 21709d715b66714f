import { IDEMPOTENCY_HEADER } from '@anteroom/contract';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { Db } from '../../platform/database';
import type { Context, Member } from '../context';
import { showVisit } from './read';

/**
 * Runs `create` in a transaction, unless this member's Idempotency-Key has made a visit already, and gives the
 * first visit made. `create` stores the hash that it is given on that visit.
 */
export function createOnce(
  ctx: Context,
  member: Member,
  request: FastifyRequest,
  create: (trx: Db, hash: Buffer | null) => Promise<{ id: string }[]>,
) {
  const key = request.headers[IDEMPOTENCY_HEADER];
  const hash = key ? ctx.keys.server.hash('once', `${member.id}:${key}`) : null;
  return ctx.db.transaction().execute(async trx => {
    const earlier = hash && (await waitForEarlier(trx, hash));
    const [visit] = earlier ? [earlier] : await create(trx, hash);
    return showVisit(ctx, trx, member, visit!.id);
  });
}

async function waitForEarlier(trx: Db, hash: Buffer) {
  await sql`select pg_advisory_xact_lock(${hash.readBigInt64BE()})`.execute(
    trx,
  );
  return trx
    .selectFrom('visits')
    .select('id')
    .where('idempotency_hash', '=', hash)
    .executeTakeFirst();
}
