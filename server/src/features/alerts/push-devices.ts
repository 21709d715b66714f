import type { Context } from '../context';
import type { Handler } from '../feature';

export const registerPushDevice: Handler<'registerPushDevice'> = async (
  ctx,
  { caller, body: { address } },
) => {
  const { session_id, org_id } = caller;
  // A sign-out made with no network leaves its session behind, still holding the device.
  await ctx.db
    .deleteFrom('push_devices')
    .where('org_id', '=', org_id)
    .where('address', '=', address)
    .where('session_id', '!=', session_id)
    .execute();
  await ctx.db
    .insertInto('push_devices')
    .values({ session_id, org_id, user_id: caller.id, address })
    .onConflict(known => known.column('session_id').doUpdateSet({ address }))
    .execute();
};

export async function pushAddressesOf(
  ctx: Context,
  orgId: string,
  userId: string,
) {
  const devices = await ctx.db
    .selectFrom('push_devices')
    .innerJoin('sessions', 'sessions.id', 'push_devices.session_id')
    .select('push_devices.address')
    .where('push_devices.org_id', '=', orgId)
    .where('push_devices.user_id', '=', userId)
    .where('sessions.expires_at', '>', ctx.clock.now())
    .execute();
  return devices.map(device => device.address);
}
