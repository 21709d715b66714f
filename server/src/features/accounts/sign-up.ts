import { fold } from '@anteroom/contract';
import { sql } from 'kysely';
import { publish } from '../../platform/bus';
import { violates, type Db } from '../../platform/database';
import { Refusal } from '../../platform/http';
import { rooms } from '../../platform/live';
import type { Context } from '../context';
import type { Handler } from '../feature';
import { insertLocation } from '../locations/insert';
import { redeemCode, wrongCode } from './codes';
import { insertOrganisation } from './organisations';
import { requestCode } from './request-code';
import { admitUser } from './sign-in';
import { ONE_ACCOUNT_AN_ADDRESS, USER_COLUMNS } from './users';

async function isSignUpOpen(ctx: Context, db: Db) {
  return (
    ctx.signUp === 'open' ||
    !(await db
      .selectFrom('organisations')
      .select('id')
      .limit(1)
      .executeTakeFirst())
  );
}

async function refuseIfClosed(ctx: Context, db: Db) {
  if (!(await isSignUpOpen(ctx, db))) throw new Refusal('sign_up_closed');
}

export const getSignInOptions: Handler<'getSignInOptions'> = async ctx => ({
  sign_up_open: await isSignUpOpen(ctx, ctx.db),
});

export const signUp: Handler<'signUp'> = async (ctx, { body, request }) => {
  await refuseIfClosed(ctx, ctx.db);
  await requestCode(ctx, 'sign_up', body, request.ip);
};

export const confirmSignUp: Handler<'confirmSignUp'> = async (
  ctx,
  { body },
) => {
  await refuseIfClosed(ctx, ctx.db);
  return redeemCode(ctx, 'sign_up', body, async (trx, { password_hash }) => {
    const user = await trx
      .insertInto('users')
      .values({
        email: body.email,
        full_name: body.full_name,
        search_name: fold(body.full_name),
        language: body.language,
        role: 'admin',
        password_hash,
        created_at: ctx.clock.now(),
      })
      .returning(USER_COLUMNS)
      .executeTakeFirstOrThrow()
      .catch((error: unknown) => {
        throw violates(error, ONE_ACCOUNT_AN_ADDRESS) ? wrongCode() : error;
      });
    return admitUser(ctx, trx, user, body.keep_signed_in);
  });
};

export const createOrganisation: Handler<'createOrganisation'> = async (
  ctx,
  { body, caller },
) => {
  const hasOrganisation = () => new Refusal('has_organisation');
  if (caller.org_id) throw hasOrganisation();

  return ctx.db.transaction().execute(async trx => {
    // Of two people who race to be the first, one is.
    await sql`select pg_advisory_xact_lock(hashtext('anteroom:sign-up'))`.execute(
      trx,
    );
    await refuseIfClosed(ctx, trx);
    const organisation = await insertOrganisation(ctx, trx, body.name);
    const org_id = organisation.id;
    const location = await insertLocation(
      trx,
      { ...body.location, org_id },
      caller.language,
    );
    const user = await trx
      .updateTable('users')
      .set({ org_id, location_ids: [location.id] })
      .where('id', '=', caller.id)
      .where('org_id', 'is', null)
      .returning(USER_COLUMNS)
      .executeTakeFirstOrThrow(hasOrganisation);
    // The socket comes back into the organisation's rooms.
    await publish(trx, [{ kind: 'disconnect', rooms: [rooms.user(user.id)] }]);
    const created_at = organisation.created_at.toISOString();
    return { organisation: { ...organisation, created_at }, location, user };
  });
};
