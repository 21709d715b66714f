import { Refusal } from '../../platform/http';
import type { Context } from '../context';
import { hashPassword, isPassword } from './passwords';
import {
  countTry,
  refuseIfThrottled,
  throttleOn,
  type Throttle,
} from './throttle';

/** Only wrong passwords are counted. With no hash to check it takes as long, and fails. */
export async function tryPassword(
  ctx: Context,
  throttles: Throttle[],
  passwordHash: string | null | undefined,
  password: string,
) {
  await refuseIfThrottled(ctx, throttles);
  const isRight = passwordHash
    ? await isPassword(passwordHash, password)
    : await hashPassword(password).then(() => false);
  // Guesses sent together all pass the first look, so a right one must pass a second.
  await (isRight
    ? refuseIfThrottled(ctx, throttles)
    : countTry(ctx, throttles));
  return isRight;
}

const wrongPassword = () =>
  new Refusal('wrong_password', { fields: { password: 'wrong_password' } });

/** Asks someone who is signed in to prove it again. Call it outside a transaction, which would undo the count. */
export async function confirmPassword(
  ctx: Context,
  caller: { id: string },
  password: string,
) {
  const user = await ctx.db
    .selectFrom('users')
    .select('password_hash')
    .where('id', '=', caller.id)
    .executeTakeFirst();
  const throttles = [throttleOn(ctx, 'passwordRecheck', caller.id)];
  if (!(await tryPassword(ctx, throttles, user?.password_hash, password)))
    throw wrongPassword();
}
