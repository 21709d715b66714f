import { randomUUID } from 'node:crypto';
import { ALERTS_SIGNAL, MINUTE } from '@anteroom/contract';
import moment from 'moment-timezone';
import {
  afterAll,
  beforeAll,
  beforeEach,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import {
  raiseAlerts,
  withdrawAlerts,
} from '../../../server/src/features/alerts/raise';
import { moveVisits } from '../../../server/src/features/visits/change';
import {
  alertsOf,
  confirmAlerts,
  kindsOf,
  linkIn,
  passTime,
} from '../../support/alerts';
import { invitesOf, someGuest } from '../../support/invites';
import { createOffice, type Office, type Person } from '../../support/office';
import { startServer, type TestServer } from '../../support/server';
import { LISTED, watchlistOf } from '../../support/watchlist';
import { listen } from '../../support/socket';

let server: TestServer;
let office: Office;
beforeAll(async () => {
  server = await startServer();
  server.clock.set('2027-06-07T09:00:00Z');
});
beforeEach(async () => {
  office = await createOffice(server);
  await office.host.token();
});
afterAll(() => server.stop());

const subjectsTo = (person: Person) =>
  server.inbox.to(person.email).map(mail => mail.subject);

const setHeld = (id: string, held: boolean) =>
  server.ctx.db
    .transaction()
    .execute(trx =>
      moveVisits(
        server.ctx,
        trx,
        { ids: [id], from: ['pending'] },
        { event: held ? 'held' : 'cleared', actorId: null, set: { held } },
      ),
    );

test('a change of host moves the alert', async () => {
  const colleague = await office.addPerson('host', 'Sam Osei');
  const { id } = await office.walkIn({
    visitor: { full_name: 'Amara Okafor', id_number: 'X1234821' },
  });
  await office.receptionist.call('changeHost', {
    params: { id },
    body: { host_id: colleague.id },
  });
  expect(await alertsOf(office.host)).toEqual([]);
  expect(await alertsOf(colleague)).toMatchObject([
    { kind: 'waiting', visit: { id, visitor: { id_number: null } } },
  ]);
});

test('only its owner can dismiss an alert, and a reminder brings it back', async () => {
  const { id } = await office.walkIn();
  const [alert] = await alertsOf(office.host);
  const round = { params: { id: alert?.id ?? '' }, body: { round: 1 } };
  expect((await office.admin.refusal('dismissAlert', round)).status).toBe(404);
  await office.host.call('dismissAlert', round);
  expect(await kindsOf(office.host)).toEqual([]);

  await office.receptionist.call('remindHost', { params: { id } });
  await office.host.call('dismissAlert', round);
  expect(await kindsOf(office.host)).toEqual(['waiting']);
});

test('asking the administrators alerts them, with links that decide', async () => {
  const { id } = await office.walkIn();
  expect(await kindsOf(office.admin)).toEqual([]);
  const { heard, socket } = await listen(
    server.url,
    await office.admin.token(),
  );
  await office.receptionist.call('escalateVisit', { params: { id } });
  await expect.poll(() => heard).toContainEqual({ event: ALERTS_SIGNAL });
  socket.close();
  expect(await kindsOf(office.admin)).toEqual(['escalated']);

  await passTime(server, 3_000);
  await fetch(linkIn(server.inbox.to(office.admin.email)[0], 'Accept'), {
    method: 'POST',
    body: new URLSearchParams({ choice: 'accept' }),
  });
  expect(await kindsOf(office.admin)).toEqual([]);
  expect(await kindsOf(office.host)).toEqual([]);
});

test("deactivation hands a host's visitor to the administrators, and ends the host's link for good", async () => {
  await office.walkIn();
  await passTime(server, 3_000);
  const link = linkIn(server.inbox.to(office.host.email)[0], 'Accept');
  const params = { id: office.host.id };
  await office.admin.call('updateStaff', { params, body: { active: false } });
  expect(await kindsOf(office.admin)).toEqual(['escalated']);

  await office.admin.call('updateStaff', { params, body: { active: true } });
  expect((await fetch(link)).status).toBe(410);
});

test("a cancelled walk-in's note reaches the host, and no note makes no alert", async () => {
  for (const note of ['Parcel at the desk', undefined]) {
    const { id } = await office.walkIn();
    await office.receptionist.call('cancelVisit', {
      params: { id },
      body: { note },
    });
  }
  await passTime(server, 3_000);
  expect(await kindsOf(office.host)).toEqual(['cancelled']);
  expect(server.inbox.to(office.host.email)).toMatchObject([
    { text: expect.stringContaining('Parcel at the desk') },
  ]);
});

test('a hold alerts the administrators, and the host only once it is cleared', async () => {
  const { id } = await office.walkIn();
  await setHeld(id, true);
  await passTime(server, MINUTE);
  expect(await kindsOf(office.host)).toEqual([]);
  expect(subjectsTo(office.host)).toEqual([]);
  expect(await kindsOf(office.admin)).toEqual(['held']);
  expect(subjectsTo(office.admin)).toEqual([
    'A visitor at the HQ desk needs security review',
  ]);

  await setHeld(id, false);
  await passTime(server, 3_000);
  expect(await kindsOf(office.admin)).toEqual([]);
  expect(subjectsTo(office.host)).toEqual(['Amara Okafor is at HQ to see you']);
});

test("a guest's arrival is mailed without buttons, unless a device showed it", async () => {
  const { invite, scan } = invitesOf(server, office);
  await scan((await invite()).code);
  await confirmAlerts(office.host);
  await scan((await invite()).code);
  await passTime(server, MINUTE);
  expect(await kindsOf(office.host)).toEqual(['arrived', 'arrived']);
  expect(server.inbox.to(office.host.email)).toMatchObject([
    {
      subject: expect.stringContaining('has arrived at HQ'),
      text: expect.not.stringContaining('/answer/'),
    },
  ]);
});

test("a group's first arrival alerts at once, and the next ones together", async () => {
  const guests = ['Ana', 'Ben', 'Cai', 'Dee'].map(someGuest);
  const { group_id } = await office.host.call('createGroup', {
    body: { ...invitesOf(server, office).occasion(), guests },
  });
  const { items } = await office.host.call('listVisits', {
    query: { group_id: group_id ?? '' },
  });
  for (const { id } of items.slice(0, 3)) {
    await office.receptionist.call('checkInByHand', { params: { id } });
    await passTime(server, 10_000);
  }
  expect(subjectsTo(office.host)).toEqual(['1 of 4 arrived at HQ']);

  await passTime(server, 3 * MINUTE);
  await passTime(server, 5 * MINUTE);
  expect(subjectsTo(office.host).slice(1)).toEqual(['3 of 4 arrived at HQ']);
  expect(await alertsOf(office.host)).toMatchObject([
    { round: 2, group: { arrived: 3, guests: 4 } },
  ]);
});

test('a roll call alerts each host once, until it is withdrawn', async () => {
  const { ctx } = server;
  const subjectId = randomUUID();
  const guests = [await office.onSite(), await office.onSite()];
  const causes = guests.map(visit => ({ visit, subjectId }));
  await raiseAlerts(ctx, ctx.db, 'roll_call', causes);
  await passTime(server, 3_000);
  await raiseAlerts(ctx, ctx.db, 'roll_call', causes);
  await passTime(server, 3_000);
  expect(subjectsTo(office.host)).toEqual(['Roll call at HQ']);
  expect(await kindsOf(office.host)).toEqual(['roll_call']);

  await withdrawAlerts(ctx, ctx.db, subjectId);
  expect(await kindsOf(office.host)).toEqual([]);
});

test('a walk-in cleared after its host was deactivated goes to the administrators', async () => {
  const own = await createOffice(server);
  const watchlist = watchlistOf(own);
  await watchlist.list();
  const visit = await own.walkIn({ visitor: { full_name: LISTED } });
  await own.admin.call('updateStaff', {
    params: { id: own.host.id },
    body: { active: false },
  });

  await watchlist.review(visit, 'clear');

  expect(await kindsOf(own.admin)).toEqual(['escalated']);
});

test("a mail gives the arrival time that the app shows, where a zone's rules have just changed", async () => {
  const timezone = 'America/Vancouver';
  const before = server.clock.now();
  onTestFinished(() => server.clock.set(before));
  server.clock.set('2028-01-08T18:00:00Z');
  const own = await createOffice(server, { timezone });
  const { created_at } = await own.walkIn();
  await passTime(server, 3_000);
  expect(server.inbox.to(own.host.email)[0]?.text).toContain(
    moment.tz(created_at, timezone).format('D MMM YYYY, HH:mm'),
  );
});

test('a held guest at the desk alerts the administrators again, once for many scans', async () => {
  const { admin, host, receptionist } = office;
  const { invite, refusedScan } = invitesOf(server, office);
  const watchlist = watchlistOf(office);
  await watchlist.list();
  const visit = await invite({ visitor: someGuest(LISTED) });
  const params = { id: visit.id };
  await passTime(server, MINUTE);

  const scans = Array.from({ length: 30 }, () => refusedScan(visit.code));
  for (const { code } of await Promise.all(scans)) expect(code).toBe('held');
  await passTime(server, 6 * MINUTE);
  expect(subjectsTo(admin)).toEqual([
    'A visit at HQ needs security review',
    'A visitor at the HQ desk needs security review',
  ]);
  const [alert] = await alertsOf(admin);
  expect(alert).toMatchObject({ kind: 'held_at_desk', round: 1 });
  await admin.call('dismissAlert', {
    params: { id: alert?.id ?? '' },
    body: { round: 1 },
  });
  expect(await kindsOf(admin)).toEqual([]);

  await receptionist.refusal('checkInByHand', { params });
  expect(await alertsOf(admin)).toMatchObject([{ round: 2 }]);
  expect(await kindsOf(host)).toEqual([]);
  expect((await host.call('getVisit', { params })).events).toHaveLength(1);

  await watchlist.review(visit, 'refuse');
  await passTime(server, 6 * MINUTE);
  await refusedScan(visit.code);
  const { events } = await admin.call('getVisit', { params });
  expect(events.at(-1)?.type).toBe('refused');
  expect(await kindsOf(admin)).toEqual([]);
});
