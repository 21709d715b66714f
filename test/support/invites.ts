import { randomBytes } from 'node:crypto';
import {
  addDays,
  inviteCode,
  localDate,
  type Input,
  type Visit,
} from '@anteroom/contract';
import type { ReceivedMail } from '../../dev/inbox/inbox';
import type { Office } from './office';
import type { Served } from './served';

type Invite = Input<'createInvite'>['body'];

export const someGuest = (full_name = 'Mei Tanaka') => ({
  full_name,
  company: 'Kestrel Labs',
  email: `guest.${randomBytes(4).toString('hex')}@kestrel.example`,
});

/** Invitations of an office. Unless told otherwise they last all of today, so they admit at any hour. */
export function invitesOf(server: Served, office: Office) {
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

export const qrImageOf = (mail?: ReceivedMail) =>
  mail?.attachments.find(file => file.cid === 'qr-code');

/** The lines of a mail's calendar file. */
export const calendarOf = (mail?: ReceivedMail) =>
  String(
    mail?.attachments.find(file => file.filename === 'invitation.ics')?.content,
  )
    .replaceAll('\r\n ', '')
    .split('\r\n');

/** Gives the office's form a field of each type, after the four that it starts with. */
export async function askEverything({ admin, location }: Office) {
  const params = { id: location.id };
  const { items } = await admin.call('getForm', { params });
  const asked = { required: true, options: [], ocr_key: 'none' as const };
  const form = await admin.call('saveForm', {
    params,
    body: {
      items: [
        ...items,
        { ...asked, label: 'Vehicle plate', type: 'text' },
        { ...asked, label: 'Emergency number', type: 'phone' },
        { ...asked, label: 'Receipt to', type: 'email', required: false },
        {
          ...asked,
          label: 'Lunch',
          type: 'select',
          options: ['Fish', 'Vegan'],
        },
        { ...asked, label: 'I will wear my badge', type: 'checkbox' },
        {
          ...asked,
          label: 'Confidentiality',
          type: 'signature-acknowledge',
          text: 'What I see here stays here.',
        },
      ],
    },
  });
  return form.items;
}
