import { afterAll, beforeEach, expect, test } from 'vitest';
import { calendarOf, invitesOf } from '../../support/invites';
import { createOffice } from '../../support/office';
import { startServer } from '../../support/server';

const server = await startServer();
afterAll(server.stop);
beforeEach(() => server.clock.set('2027-03-20T12:00Z'));

/** Four Mondays at nine in Berlin, where the clocks go forward after the first. */
async function inviteForMondays() {
  const office = await createOffice(server, { timezone: 'Europe/Berlin' });
  const invites = invitesOf(server, office);
  const first = await invites.invite({
    date: '2027-03-22',
    start: '09:00',
    end: '10:00',
    repeat: { weekdays: [1], until: '2027-04-14' },
  });
  await server.settle();
  const readDates = async () =>
    (await office.host.call('getSeries', { params: { id: first.id } })).items;
  const ids = (await readDates()).map(date => date.id);
  return { ...office, ...invites, first, ids, readDates };
}

test('a series keeps its local time across a clock change, with one mail', async () => {
  const { first, readDates, mailsOf } = await inviteForMondays();
  expect((await readDates()).map(date => date.scheduled_start)).toEqual([
    '2027-03-22T08:00:00.000Z',
    '2027-03-29T07:00:00.000Z',
    '2027-04-05T07:00:00.000Z',
    '2027-04-12T07:00:00.000Z',
  ]);
  const mails = await mailsOf(first);
  expect(mails).toHaveLength(1);
  expect(mails[0]?.text).toContain('Every Monday\n09:00–10:00, until 14 April');
  expect(calendarOf(mails[0])).toEqual(
    expect.arrayContaining([
      'DTSTART;TZID=Europe/Berlin:20270322T090000',
      'RRULE:FREQ=WEEKLY;BYDAY=MO;UNTIL=20270412T070000Z',
      'DTSTART:20270328T020000',
      'TZOFFSETTO:+0200',
    ]),
  );
});

test("a forgotten checkout doesn't turn the next arrival into one", async () => {
  const { first, ids, scan, refusedScan } = await inviteForMondays();
  server.clock.set('2027-03-22T08:00Z');
  expect((await scan(first.code)).id).toBe(ids[0]);
  server.clock.set('2027-03-24T08:00Z');
  expect(await refusedScan(first.code)).toMatchObject({
    code: 'wrong_day',
    visit_id: ids[1],
  });
  server.clock.set('2027-03-29T07:00Z');
  expect((await scan(first.code)).id).toBe(ids[1]);
  server.clock.set('2027-04-13T07:00Z');
  expect((await refusedScan(first.code)).code).toBe('invite_expired');
});

test('one date is moved and one cancelled, and the others stay', async () => {
  const { host, first, ids, readDates, mailsOf } = await inviteForMondays();
  const moveTo = (date: string) => ({
    params: { id: ids[1]! },
    body: { date, start: '14:00', end: '15:00' },
  });
  expect(
    await host.refusal('rescheduleInvite', moveTo('2027-04-05')),
  ).toMatchObject({
    fields: { date: 'date_taken' },
  });
  await host.call('rescheduleInvite', moveTo('2027-03-30'));
  await server.settle();
  await host.call('cancelVisit', { params: { id: ids[2]! } });

  expect(
    (await readDates()).map(date => [date.scheduled_start, date.status]),
  ).toEqual([
    ['2027-03-22T08:00:00.000Z', 'invited'],
    ['2027-03-30T12:00:00.000Z', 'invited'],
    ['2027-04-05T07:00:00.000Z', 'cancelled'],
    ['2027-04-12T07:00:00.000Z', 'invited'],
  ]);
  const last = (await mailsOf(first)).at(-1);
  expect(last?.text).toMatch(
    /Not on: .*29 March.*\n.*5 April.*\nMoved to: .*30 March/,
  );
  expect(calendarOf(last)).toEqual(
    expect.arrayContaining([
      'METHOD:REQUEST',
      'EXDATE;TZID=Europe/Berlin:20270405T090000',
      'RECURRENCE-ID;TZID=Europe/Berlin:20270329T090000',
      'DTSTART;TZID=Europe/Berlin:20270330T140000',
    ]),
  );
});

test('cancelling the series sends one mail, and leaves a date that was kept', async () => {
  const { host, first, ids, scan, readDates, mailsOf } =
    await inviteForMondays();
  server.clock.set('2027-03-22T08:00Z');
  await scan(first.code);
  await host.call('cancelSeries', { params: { id: ids[2]! } });
  expect((await readDates()).map(date => date.status)).toEqual([
    'checked_in',
    'cancelled',
    'cancelled',
    'cancelled',
  ]);
  const mails = await mailsOf(first);
  expect(mails).toHaveLength(2);
  expect(calendarOf(mails[1])).toContain('METHOD:CANCEL');
});

test("a corrected timezone keeps each date's local time, and the guest's calendar follows", async () => {
  const { admin, location, first, readDates, mailsOf } =
    await inviteForMondays();
  await admin.call('updateLocation', {
    params: { id: location.id },
    body: { timezone: 'Pacific/Honolulu' },
  });

  expect((await readDates()).slice(0, 2)).toMatchObject([
    { scheduled_start: '2027-03-22T19:00:00.000Z' },
    { scheduled_end: '2027-03-29T20:00:00.000Z' },
  ]);
  const mails = await mailsOf(first);
  expect(mails).toHaveLength(2);
  expect(mails[1]?.text).not.toContain('Moved to');
  expect(calendarOf(mails[1])).toContain(
    'DTSTART;TZID=Pacific/Honolulu:20270322T090000',
  );
});

test('a guest is told once of a new host, to whom replies then go', async () => {
  const { admin, host, first, mailsOf } = await inviteForMondays();
  await admin.call('updateStaff', {
    params: { id: host.id },
    body: { active: false, hand_over_to: admin.id },
  });

  const mails = await mailsOf(first);
  expect(mails.map(mail => mail.replyTo?.value[0]?.address)).toEqual([
    host.email,
    admin.email,
  ]);
});
