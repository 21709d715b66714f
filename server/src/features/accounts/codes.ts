import { randomInt, randomUUID } from 'node:crypto';
import { CODE_LENGTH, DAY, MINUTE } from '@anteroom/contract';
import { inBatches, type Db } from '../../platform/database';
import { Refusal } from '../../platform/http';
import type { Context } from '../context';
import { hashPassword } from './passwords';
import type { CodePurpose } from './tables';

// Without the look-alikes 0 O Q, 1 I L, 2 Z, 5 S, 8 B and U V.
const ALPHABET = 'ACDEFGHJKMNPRTWXY34679';
const MOST_TRIES = 5;
const LIFE_MS: Record<CodePurpose, number> = {
  sign_up: 15 * MINUTE,
  reset: 15 * MINUTE,
  invitation: 7 * DAY,
};

const randomCode = () =>
  Array.from(
    { length: CODE_LENGTH },
    () => ALPHABET[randomInt(ALPHABET.length)],
  ).join('');

/** Gives each holder a new code in place of their last, and returns the ids of the codes. */
export async function issueCodes(
  ctx: Context,
  trx: Db,
  purpose: CodePurpose,
  holders: { email: string; user_id?: string }[],
) {
  const expires_at = new Date(ctx.clock.now().getTime() + LIFE_MS[purpose]);
  const rows = holders.map(({ email, user_id }) => {
    const id = randomUUID();
    const sealed_code = ctx.keys.server.seal(id, randomCode());
    return {
      slot: `${purpose}:${user_id ?? email}`,
      id,
      purpose,
      email,
      user_id,
      sealed_code,
      expires_at,
    };
  });
  for (const batch of inBatches(rows)) {
    await trx
      .insertInto('codes')
      .values(batch)
      .onConflict(conflict =>
        conflict.column('slot').doUpdateSet(({ ref }) => ({
          id: ref('excluded.id'),
          sealed_code: ref('excluded.sealed_code'),
          tries: 0,
          expires_at,
        })),
      )
      .execute();
  }
  return rows.map(({ id }) => id);
}

export const wrongCode = () =>
  new Refusal('wrong_code', { fields: { code: 'wrong_code' } });

async function tryCode(
  ctx: Context,
  purpose: CodePurpose,
  email: string,
  code: string,
) {
  // Counted before it is compared, so that guesses sent together get five tries in all.
  const candidates = await ctx.db
    .updateTable('codes')
    .set(row => ({ tries: row('tries', '+', 1) }))
    .where('email', '=', email)
    .where('purpose', '=', purpose)
    .where('tries', '<', MOST_TRIES)
    .where('expires_at', '>', ctx.clock.now())
    .returning(['id', 'sealed_code'])
    .execute();
  const match = candidates.find(
    ({ id, sealed_code }) => ctx.keys.server.open(id, sealed_code) === code,
  );
  if (!match) throw wrongCode();
  return match.id;
}

/** Checks a code, then uses it up in the same transaction as the new password that it allows. */
export async function redeemCode<Result>(
  ctx: Context,
  purpose: CodePurpose,
  given: { email: string; code: string; password: string },
  use: (
    trx: Db,
    redeemed: { password_hash: string; user_id: string | null },
  ) => Promise<Result>,
) {
  const codeId = await tryCode(ctx, purpose, given.email, given.code);
  const password_hash = await hashPassword(given.password);
  return ctx.db.transaction().execute(async trx => {
    const { user_id } = await trx
      .deleteFrom('codes')
      .where('id', '=', codeId)
      .returning('user_id')
      .executeTakeFirstOrThrow(wrongCode);
    return use(trx, { password_hash, user_id });
  });
}

export async function dropCodesOf(db: Db, userId: string) {
  await db
    .deleteFrom('codes')
    .using('users')
    .where('users.id', '=', userId)
    .whereRef('codes.email', '=', 'users.email')
    // Someone who is only invited has no say over the address's account elsewhere.
    .where(row =>
      row.or([
        row('codes.user_id', '=', userId),
        row('purpose', '=', 'reset').and('password_hash', 'is not', null),
      ]),
    )
    .execute();
}

export async function dropExpiredCodes(ctx: Context) {
  await ctx.db
    .deleteFrom('codes')
    .where('expires_at', '<=', ctx.clock.now())
    .execute();
}
