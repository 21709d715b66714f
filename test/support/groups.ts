import { invitesOf, someGuest } from './invites';
import type { Office } from './office';
import type { Served } from './served';

/** Invites a group for today, and checks in the first `arrivals` of its guests. */
export async function groupOnSite(
  server: Served,
  office: Office,
  names: string[],
  arrivals = names.length,
) {
  const { group_id } = await office.host.call('createGroup', {
    body: {
      ...invitesOf(server, office).occasion(),
      guests: names.map(someGuest),
    },
  });
  const id = group_id ?? '';
  const { items: guests } = await office.host.call('listVisits', {
    query: { group_id: id },
  });
  for (const guest of guests.slice(0, arrivals)) {
    await office.receptionist.call('checkInByHand', {
      params: { id: guest.id },
    });
  }
  return { id, guests };
}
