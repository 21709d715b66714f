import { isIPv6 } from 'node:net';
import { MINUTE } from '@anteroom/contract';
import { sql } from 'kysely';
import { anyOf, type Db } from '../../platform/database';
import { Refusal } from '../../platform/http';
import type { Context } from '../context';

/** Each allows `burst` tries at once, and after that one for every `everyMs`. */
const RATES = {
  signInByAccount: { burst: 8, everyMs: 2 * MINUTE },
  // A whole office shares one address, and each of its people may mistype.
  signInBySource: { burst: 500, everyMs: 3_000 },
  passwordRecheck: { burst: 8, everyMs: 2 * MINUTE },
  codeByEmail: { burst: 5, everyMs: 10 * MINUTE },
  codeBySource: { burst: 500, everyMs: 10_000 },
};

export type Throttle = ReturnType<typeof throttleOn>;

export function throttleOn(
  ctx: Context,
  rate: keyof typeof RATES,
  subject: string,
) {
  const { burst, everyMs } = RATES[rate];
  return {
    key: ctx.keys.server.hash(rate, subject),
    everyMs,
    roomMs: (burst - 1) * everyMs,
  };
}

/** An IPv6 subscriber holds a whole /64, so that counts as one source. */
export function sourceOf(ip: string) {
  if (!isIPv6(ip) || ip.includes('.')) return ip;
  const [head = [], tail = []] = ip
    .split('::')
    .map(part => part.split(':').filter(Boolean));
  const zeros = Array<string>(8 - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}

const slowDown = (waitMs: number) =>
  new Refusal('slow_down', { values: { minutes: Math.ceil(waitMs / MINUTE) } });

export async function refuseIfThrottled(ctx: Context, throttles: Throttle[]) {
  const rows = await ctx.db
    .selectFrom('throttles')
    .selectAll()
    .where('key', '=', anyOf(throttles.map(({ key }) => key)))
    .execute();
  for (const { key, roomMs } of throttles) {
    const emptyAt = rows.find(row => row.key.equals(key))?.empty_at;
    const waitMs =
      (emptyAt?.getTime() ?? 0) - roomMs - ctx.clock.now().getTime();
    if (waitMs > 0) throw slowDown(waitMs);
  }
}

/** Counts one try, or refuses it. One statement does both, so processes can't overshoot together. */
export async function countTry(ctx: Context, throttles: Throttle[]) {
  const now = ctx.clock.now();
  for (const { key, everyMs, roomMs } of throttles) {
    await ctx.db
      .insertInto('throttles')
      .values({ key, empty_at: new Date(now.getTime() + everyMs) })
      .onConflict(conflict =>
        conflict
          .column('key')
          .doUpdateSet({
            empty_at: sql`greatest(throttles.empty_at, ${now}) + ${everyMs} * interval '1 millisecond'`,
          })
          .where('throttles.empty_at', '<=', new Date(now.getTime() + roomMs)),
      )
      .returning('key')
      .executeTakeFirstOrThrow(() => slowDown(everyMs));
  }
}

export async function forgetTries(db: Db, { key }: Throttle) {
  await db.deleteFrom('throttles').where('key', '=', key).execute();
}

export async function dropEmptyThrottles(ctx: Context) {
  await ctx.db
    .deleteFrom('throttles')
    .where('empty_at', '<=', ctx.clock.now())
    .execute();
}
