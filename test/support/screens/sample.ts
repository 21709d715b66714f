import { randomUUID } from 'node:crypto';
import type { Role, VisitStatus } from '@anteroom/contract';
import { addSampleOrganisation } from '../../../dev/sample/organisation';
import { SAMPLE_PASSWORD, STAFF, addressOf } from '../../../dev/sample/people';
import { linkIn, passTime } from '../alerts';
import { createClient } from '../client';
import { askEverything, invitesOf, someGuest } from '../invites';
import { mailedCode } from '../mailed-code';
import { createOffice } from '../office';
import type { TestServer } from '../server';
import type { Route } from './routes';

const password = SAMPLE_PASSWORD;

export function sampleLogin(role: Role) {
  const [name] = STAFF.find(([, held]) => held === role)!;
  return { email: addressOf(name), password };
}

/** Adds the sample organisation, and gives each route an address at which it has something to show. */
export async function addSample(server: TestServer) {
  await addSampleOrganisation(server.ctx);
  const { access_token, user } = await createClient(server.url).call('signIn', {
    body: sampleLogin('admin'),
  });
  const admin = createClient(server.url, async () => access_token);
  const location_id = user.location_ids[0]!;

  async function visit(status: VisitStatus) {
    const query = { status, location_id };
    return (await admin.call('listVisits', { query })).items[0]!;
  }
  const invited = await visit('invited');
  const onSite = await visit('checked_in');
  const { group_id } = await admin.call('createGroup', {
    body: {
      location_id,
      purpose: 'Design review',
      date: invited.scheduled_start!.slice(0, 10),
      start: '00:00',
      end: '23:59',
      guests: ['Ines Duarte', 'Noor Aziz'].map(someGuest),
    },
  });
  const now = server.clock.now().toISOString();
  const rollCall = await admin.call('syncRollCall', {
    params: { id: location_id },
    body: { id: randomUUID(), sent_at: now, started_at: now, ended_at: now },
  });

  const watchlist = await admin.call('listWatchlist', { query: {} });

  const examples: Record<string, string | null> = {
    'desk/waiting': (await visit('pending')).id,
    'desk/missing-details': onSite.id,
    'desk/correct': onSite.id,
    visits: onSite.id,
    invites: invited.id,
    groups: group_id,
    staff: onSite.host_id,
    locations: location_id,
    'roll-calls': rollCall.id,
    'security/watchlist': watchlist.items[0]!.id,
  };

  const addressFor = ({ path }: Route) =>
    path
      .replace(/\/:\w+\?$/, '')
      .replace(/^(.*?)\/:\w+/, (_, start: string) => {
        if (!examples[start]) throw new Error(`Add an example for ${path}`);
        return `${start}/${examples[start]}`;
      });
  return { admin, addressFor };
}

/** The login of someone who has an account and no organisation yet. */
export async function addNewcomer(server: TestServer) {
  const { call } = createClient(server.url);
  const email = 'robin@newcomer.example';
  await call('signUp', { body: { email } });
  const { code } = await mailedCode(server, email);
  await call('confirmSignUp', {
    body: { email, code, password, full_name: 'Robin Achebe' },
  });
  return { email, password };
}

/** The pages that the server draws for someone who follows a link in a mail. */
export async function addMailedPages(server: TestServer) {
  const office = await createOffice(server);
  await office.walkIn();
  await passTime(server, 3_000);
  const mail = server.inbox.to(office.host.email).at(-1);
  await askEverything(office);
  const { url } = await invitesOf(server, office).invite();
  return {
    pass: url,
    'fill in ahead': `${url}/form`,
    'unknown pass': `${url}x`,
    accept: linkIn(mail, 'Accept'),
    reject: linkIn(mail, 'Reject'),
  };
}
