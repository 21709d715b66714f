import { DAY } from '@anteroom/contract';
import { afterAll, expect, test } from 'vitest';
import { kindsOf } from '../../support/alerts';
import { createOffice } from '../../support/office';
import { namesOn, startOnDevice } from '../../support/roll-call';
import { startServer } from '../../support/server';
import { listen } from '../../support/socket';
import { LISTED, watchlistOf } from '../../support/watchlist';

const server = await startServer();
afterAll(server.stop);
const { db } = server.ctx;

const named = (full_name: string) => ({ visitor: { full_name } });
const byId = ({ id }: { id: string }) => ({ params: { id } });

test('it lists who is on site or waiting, takes arrivals, and keeps who leaves', async () => {
  const office = await createOffice(server);
  const { receptionist } = office;
  const annex = await office.addLocation('Annex');
  await office.onSite({ ...named('Elsewhere'), location_id: annex.id });
  await receptionist.call('checkOut', {
    ...byId(await office.onSite(named('Gone'))),
    body: {},
  });
  await office.walkIn(named('Waiting'));
  const inside = await office.onSite({
    visitor: { full_name: 'Inside', phone: '+447700900123' },
  });

  const rosters = await receptionist.call('listRosters');
  expect(rosters.items.map(namesOn)).toEqual([['Inside', 'Waiting']]);

  const started = await startOnDevice(server, office, receptionist).sync();
  await office.walkIn(named('Arrival'));
  await receptionist.call('checkOut', { ...byId(inside), body: {} });
  const rollCall = await receptionist.call('getRollCall', byId(started));
  expect(namesOn(rollCall)).toEqual(['Arrival', 'Inside', 'Waiting']);
  expect(rollCall.people.find(person => person.id === inside.id)).toMatchObject(
    {
      phone: '+447700900123',
      host_name: 'Lena Fischer',
      status: 'checked_out',
      safe_at: null,
    },
  );
});

test('only the desk, administrators and fire wardens of the location run it', async () => {
  const office = await createOffice(server);
  const annex = await office.addLocation('Annex');
  const warden = await office.addPerson('host', 'Wanda');
  const otherWarden = await office.addPerson('host', 'Otto', [annex.id]);
  const otherDesk = await office.addPerson('receptionist', 'Dee', [annex.id]);
  await db
    .updateTable('users')
    .set({ fire_warden: true })
    .where('id', 'in', [warden.id, otherWarden.id])
    .execute();
  const { socket, heard } = await listen(server.url, await warden.token());

  const device = startOnDevice(server, office, warden);
  const rollCall = await device.sync();
  await expect
    .poll(() => heard)
    .toContainEqual({
      event: 'roll_call.changed',
      roll_call_id: rollCall.id,
      location_id: office.location.id,
    });
  socket.close();

  const stranger = (await createOffice(server)).admin;
  for (const person of [office.host, otherWarden, otherDesk, stranger]) {
    expect(
      (await person.refusal('syncRollCall', device.request())).status,
    ).toBe(person === stranger ? 404 : 403);
    expect((await person.refusal('getRollCall', byId(rollCall))).status).toBe(
      404,
    );
    expect((await person.call('listOpenRollCalls')).items).toEqual([]);
  }
  expect((await office.host.call('listRosters')).items).toEqual([]);
});

test("a mark can't bring in another organisation's visitor", async () => {
  const office = await createOffice(server);
  const theirs = await (await createOffice(server)).onSite();
  const device = startOnDevice(server, office, office.admin);
  device.mark(theirs.id);
  expect((await device.sync()).people).toEqual([]);
  device.add('Typed', theirs.id);
  expect((await device.sync()).people).toMatchObject([
    { full_name: 'Typed', company: null, host_name: null },
  ]);
});

test('a host says where their own guest is, which marks no one safe', async () => {
  const office = await createOffice(server);
  const { host, admin } = office;
  const mine = await office.onSite(named('Mine'));
  await office.onSite({ ...named('Not mine'), host_id: admin.id });
  const answer = {
    ...byId(mine),
    body: { whereabouts: 'inside', note: 'Room 4' },
  } as const;
  expect((await host.refusal('sayWhereGuestIs', answer)).code).toBe(
    'no_roll_call',
  );

  const device = startOnDevice(server, office, office.receptionist);
  await device.sync();
  expect((await host.call('listGuestsOnRollCall')).items.map(namesOn)).toEqual([
    ['Mine'],
  ]);
  expect((await admin.refusal('sayWhereGuestIs', answer)).status).toBe(403);
  await host.call('sayWhereGuestIs', answer);

  device.end();
  expect((await device.sync()).people).toContainEqual(
    expect.objectContaining({ id: mine.id, ...answer.body, safe_at: null }),
  );
  expect((await host.call('listGuestsOnRollCall')).items).toEqual([]);
});

test('a report loses purged and deleted names, and keeps its count', async () => {
  const office = await createOffice(server);
  const purged = await office.onSite(named('Purged'));
  const deleted = await office.onSite(named('Deleted'));
  await office.onSite(named('Kept'));
  const device = startOnDevice(server, office, office.admin);
  device.add('Courier');
  const { id } = await device.sync();
  await office.host.call('sayWhereGuestIs', {
    ...byId(deleted),
    body: { whereabouts: 'left', note: 'Went home' },
  });
  device.end();
  await device.sync();

  async function storedTexts() {
    const rows = await db
      .selectFrom('roll_call_people')
      .select(['name_encrypted', 'note_encrypted'])
      .where('roll_call_id', '=', id)
      .execute();
    return rows
      .flatMap(row => Object.values(row))
      .filter(Boolean)
      .map(String);
  }
  expect(await storedTexts()).toHaveLength(2);
  expect((await storedTexts()).join()).not.toMatch(/Courier|Went home/);

  await db.deleteFrom('visits').where('id', '=', deleted.id).execute();
  await db
    .updateTable('visits')
    .set({ visitor_id: null })
    .where('id', '=', purged.id)
    .execute();
  await db
    .updateTable('locations')
    .set({ retention_days: 30 })
    .where('id', '=', office.location.id)
    .execute();
  server.clock.advance(31 * DAY);
  await server.sweep();

  expect(namesOn(await office.admin.call('getRollCall', byId({ id })))).toEqual(
    ['Kept', null, null, null],
  );
  expect(await storedTexts()).toEqual([]);
});

test('whoever becomes a host during a roll call is alerted to it', async () => {
  const office = await createOffice(server);
  const { receptionist, host } = office;
  const watchlist = watchlistOf(office);
  const colleague = await office.addPerson('host', 'Sam Osei');
  await watchlist.list();
  const held = await office.walkIn(named(LISTED));
  const passedOn = await office.walkIn({ host_id: office.admin.id });
  await startOnDevice(server, office, receptionist).sync();

  await watchlist.review(held, 'clear');
  await receptionist.call('changeHost', {
    ...byId(passedOn),
    body: { host_id: colleague.id },
  });

  expect(await kindsOf(host)).toContain('roll_call');
  expect(await kindsOf(colleague)).toContain('roll_call');
});

test("a fire warden can't read the log through a roll call dated long ago", async () => {
  const office = await createOffice(server);
  const warden = await office.addPerson('host', 'Sam Osei');
  await office.admin.call('updateStaff', {
    ...byId(warden),
    body: { fire_warden: true },
  });
  const visit = await office.onSite(named('Last Month'));
  const wardens = startOnDevice(server, office, warden);
  const desks = startOnDevice(server, office, office.receptionist);
  desks.end();
  await office.receptionist.call('checkOut', { ...byId(visit), body: {} });
  server.clock.advance(20 * DAY);
  wardens.end();

  expect(namesOn(await wardens.sync())).toEqual([]);
  expect(namesOn(await desks.sync())).toEqual(['Last Month']);
});

test.each([0, 1, 2])(
  "a host's alert stands until their last guest is handed over or deleted (guest %i stays longest)",
  async staying => {
    const office = await createOffice(server);
    const { admin, receptionist, host } = office;
    const guests = [
      await office.walkIn(),
      await office.walkIn(),
      await office.walkIn(),
    ];
    await startOnDevice(server, office, receptionist).sync();
    const [last] = guests.splice(staying, 1);
    const [handedOver, deleted] = guests;

    await receptionist.call('changeHost', {
      ...byId(handedOver!),
      body: { host_id: admin.id },
    });
    await admin.call('deleteVisit', byId(deleted!));
    expect(await kindsOf(host)).toContain('roll_call');

    await admin.call('deleteVisit', byId(last!));
    expect(await kindsOf(host)).toEqual([]);
  },
);
