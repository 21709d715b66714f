import { waitsOn } from '@anteroom/contract';
import { afterAll, expect, test } from 'vitest';
import { named, namesInLog, readLog } from '../../support/log';
import { createOffice } from '../../support/office';
import { startServer } from '../../support/server';

const server = await startServer();
afterAll(() => server.stop());

test('pages skip and repeat no row while visits arrive and change', async () => {
  const { admin, host, walkIn } = await createOffice(server);
  const ids: string[] = [];
  for (let made = 0; made < 7; made++) ids.unshift((await walkIn()).id);

  const read: string[] = [];
  const undecided = [...ids];
  let cursor: string | undefined;
  do {
    const page = await admin.call('listVisits', {
      query: { limit: 2, cursor },
    });
    read.push(...page.items.map(visit => visit.id));
    cursor = page.next_cursor ?? undefined;
    await walkIn();
    await host.call('decideVisit', {
      params: { id: undecided.pop() ?? '' },
      body: { decision: 'accept' },
    });
  } while (cursor);

  expect(read).toEqual(ids);
});

test('filters narrow the log, within what each role may see', async () => {
  const office = await createOffice(server);
  const { admin, receptionist, host } = office;
  const depot = await office.addLocation('Depot');
  await office.walkIn(named('Waiting'));
  await office.onSite(named('Inside'));
  await office.walkIn({
    ...named('Away'),
    location_id: depot.id,
    host_id: admin.id,
  });

  expect(await namesInLog(admin)).toEqual(['Away', 'Inside', 'Waiting']);
  expect(await namesInLog(admin, { status: 'pending' })).toEqual([
    'Away',
    'Waiting',
  ]);
  expect(await namesInLog(admin, { status: 'checked_in,rejected' })).toEqual([
    'Inside',
  ]);
  expect(await namesInLog(admin, { location_id: depot.id })).toEqual(['Away']);
  expect(await namesInLog(admin, { host_id: admin.id })).toEqual(['Away']);
  for (const person of [receptionist, host]) {
    expect(await namesInLog(person)).toEqual(['Inside', 'Waiting']);
    expect(await namesInLog(person, { location_id: depot.id })).toEqual([]);
    expect(await namesInLog(person, { q: 'away' })).toEqual([]);
  }
});

test("dates are each location's own", async () => {
  const { admin, addLocation, walkIn } = await createOffice(server, {
    timezone: 'America/Los_Angeles',
  });
  const tokyo = await addLocation('Tokyo', 'Asia/Tokyo');
  server.clock.set('2031-03-03T01:30:00Z');
  await walkIn(named('Sunday'));
  await walkIn({ ...named('Monday'), location_id: tokyo.id });

  const on = (date: string) => namesInLog(admin, { from: date, to: date });
  expect(await on('2031-03-02')).toEqual(['Sunday']);
  expect(await on('2031-03-03')).toEqual(['Monday']);
  expect(await namesInLog(admin, { to: '2031-03-02' })).toEqual(['Sunday']);
  expect(await namesInLog(admin, { from: '2031-03-03' })).toEqual(['Monday']);
  expect(await namesInLog(admin, { period: 'today' })).toEqual([
    'Monday',
    'Sunday',
  ]);

  server.clock.set('2031-03-03T09:00:00Z');
  expect(await namesInLog(admin, { period: 'this_week' })).toEqual(['Monday']);
  expect(await namesInLog(admin, { period: 'yesterday' })).toEqual(['Sunday']);
});

test("a visit's day is that of its check-in, however long after it was made", async () => {
  const { admin, host, walkIn } = await createOffice(server);
  server.clock.set('2031-04-01T12:00:00Z');
  const { id } = await walkIn(named('Late'));
  server.clock.set('2031-05-20T12:00:00Z');
  await host.call('decideVisit', {
    params: { id },
    body: { decision: 'accept' },
  });

  expect(await namesInLog(admin, { period: 'today' })).toEqual(['Late']);
  expect(await namesInLog(admin, { period: 'last_month' })).toEqual([]);
});

test('"waiting on me" agrees with the rule that the app uses', async () => {
  const office = await createOffice(server);
  const { admin, receptionist, host, walkIn } = office;
  const leaver = await office.addPerson('host', 'Dan Whitlock');
  await office.onSite();
  await walkIn();
  await walkIn({ host_id: admin.id });
  await walkIn({ host_id: leaver.id });
  const [escalated, held] = [await walkIn(), await walkIn()];
  await receptionist.call('escalateVisit', { params: escalated });
  const { db } = server.ctx;
  await db
    .updateTable('users')
    .set({ active: false })
    .where('id', '=', leaver.id)
    .execute();
  await db
    .updateTable('visits')
    .set({ held: true })
    .where('id', '=', held.id)
    .execute();

  const counts: number[] = [];
  for (const person of [admin, receptionist, host]) {
    const waiting = await readLog(person, { waiting_on: 'me' });
    const all = await readLog(person);
    expect(waiting).toEqual(all.filter(visit => waitsOn(person, visit)));
    counts.push(waiting.length);
  }
  expect(counts).toEqual([3, 0, 2]);
});

test('a backward range, a made-up cursor and a foreign id are refused', async () => {
  const { admin } = await createOffice(server);
  const other = await createOffice(server);
  const refusal = (query: object) => admin.refusal('listVisits', { query });

  expect(await refusal({ from: '2031-02-02', to: '2031-02-01' })).toMatchObject(
    { status: 400, fields: { to: 'before_from' } },
  );
  expect(await refusal({ cursor: 'abc' })).toMatchObject({ status: 400 });
  expect(await refusal({ location_id: other.location.id })).toMatchObject({
    status: 404,
  });
  expect(await refusal({ host_id: other.host.id })).toMatchObject({
    status: 404,
  });
});

test('the desk is offered the latest visit of each person who came before', async () => {
  const { receptionist, onSite, walkIn } = await createOffice(server);
  await onSite(named('Mei Tanaka', 'Kestrel Labs'));
  const namesake = await onSite(named('Mei Tanaka', 'Fjord Audit'));
  const latest = await onSite(named('Mei Tanaka', 'Kestrel Labs'));
  await onSite(named('Jonas Berg', 'Tanaka Freight'));
  await walkIn(named('Ken Tanaka'));

  const { items } = await receptionist.call('findReturningVisitors', {
    query: { q: 'tana' },
  });
  expect(items.map(visit => visit.id)).toEqual([latest.id, namesake.id]);
});
