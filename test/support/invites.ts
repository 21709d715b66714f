import { randomBytes } from 'node:crypto';
import {
  addDays,
  inviteCode,
  localDate,
  type Input,
  type Visit,
} from '@anteroom/contract';
import type { Office } from './office';
import type { TestServer } from './server';

type Invite = Input<'createInvite'>['body'];

export const someGuest = (full_name = 'Mei Tanaka') => ({
  full_name,
  company: 'Kestrel Labs',
  email: `guest.${randomBytes(4).toString('hex')}@kestrel.example`,
});

/** Invitations of an office. Unless told otherwise they last all of today, so they admit at any hour. */
export function invitesOf(server: TestServer, office: Office) {
  const { admin, host, receptionist, location } = office;

  /** The office's date, so many days from today. */
  const day = (ahead = 0) =>
    addDays(localDate(server.clock.now(), location.timezone), ahead);

  const occasion = () => ({
    location_id: location.id,
    host_id: host.id,
    purpose: 'Design review',
    date: day(),
    start: '00:00',
    end: '23:59',
  });

  const inviteBody = (given?: Partial<Invite>): Invite => ({
    ...occasion(),
    visitor: someGuest(),
    ...given,
  });

  /** The pass page and the QR code's text, of a visit that is still invited. */
  async function passOf({ id }: Pick<Visit, 'id'>) {
    const { url } = await admin.call('getPass', { params: { id } });
    return { url, code: inviteCode(url.slice(url.lastIndexOf('/') + 1)) };
  }

  /** An invited visit, with its `code` and its pass page's `url`. */
  async function invite(given?: Partial<Invite>) {
    const body = inviteBody(given);
    const inviter = body.host_id === host.id ? host : admin;
    const visit = await inviter.call('createInvite', { body });
    return { ...visit, ...(await passOf(visit)) };
  }

  const atDesk = (code: string) => ({
    body: { code, location_id: location.id },
  });

  return {
    day,
    occasion,
    inviteBody,
    invite,
    passOf,
    scan: (code: string) => receptionist.call('checkInByCode', atDesk(code)),
    refusedScan: (code: string) =>
      receptionist.refusal('checkInByCode', atDesk(code)),
    /** What the visit's guest has been sent, once the queue is empty. */
    async mailsOf({ visitor }: Pick<Visit, 'visitor'>) {
      await server.settle();
      return server.inbox.to(visitor?.email ?? '');
    },
  };
}
