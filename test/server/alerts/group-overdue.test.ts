import { DAY, HOUR, type PushMessage, type Visit } from '@anteroom/contract';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { alertsOf, kindsOf, linkIn, passTime } from '../../support/alerts';
import { groupOnSite } from '../../support/groups';
import { invitesOf } from '../../support/invites';
import { createOffice, type Office } from '../../support/office';
import { startServer } from '../../support/server';

const pushed: PushMessage[] = [];
const server = await startServer({
  push: { send: async message => void pushed.push(message) },
});
afterAll(server.stop);

let office: Office;
let group: Awaited<ReturnType<typeof groupOnSite>>;
const guest = (at: number) => ({ params: { id: group.guests[at]?.id ?? '' } });
const checkOut = (at: number) =>
  office.receptionist.call('checkOut', { ...guest(at), body: {} });
const stored = (key: keyof Visit) =>
  Promise.all(
    group.guests.map(
      async (_, at) => (await office.admin.call('getVisit', guest(at)))[key],
    ),
  );
const questions = () =>
  server.inbox
    .to(office.host.email)
    .filter(mail => mail.subject?.includes(' left '));

// Two come at 10:00 and one at 12:00. The fourth is moved to the next day.
beforeEach(async () => {
  server.clock.set('2027-01-11T10:00:00Z');
  office = await createOffice(server);
  group = await groupOnSite(server, office, ['Ana', 'Ben', 'Cai', 'Dee'], 2);
  server.clock.advance(2 * HOUR);
  await office.receptionist.call('checkInByHand', guest(2));
  await office.host.call('rescheduleGroup', {
    params: { id: group.id },
    body: {
      date: invitesOf(server, office).day(1),
      start: '09:00',
      end: '17:00',
    },
  });
  await passTime(server, DAY);
  await passTime(server, 3_000);
});

test("a group's host is asked once, and one answer checks out all who are overdue", async () => {
  expect(questions().map(mail => mail.subject)).toEqual([
    'Have 3 guests of your group left HQ?',
  ]);
  expect(await alertsOf(office.host)).toMatchObject([
    { kind: 'group_overdue', group: { overdue: 3 } },
  ]);

  await office.receptionist.call('checkInByHand', guest(3));
  const answer = { ...guest(0), body: { whole_group: true } };
  expect(
    (await office.receptionist.refusal('confirmLeft', answer)).status,
  ).toBe(403);
  await office.host.call('confirmLeft', answer);
  expect(await stored('status')).toEqual([
    'checked_out',
    'checked_out',
    'checked_out',
    'checked_in',
  ]);
  expect(await kindsOf(office.host)).not.toContain('group_overdue');
});

test("the mail's page checks them all out, at no time before the last one came", async () => {
  const sayLeft = (left_at: string) =>
    fetch(linkIn(questions()[0], 'They have all left'), {
      method: 'POST',
      body: new URLSearchParams({ choice: 'left', left_at }),
    });
  expect((await sayLeft('2027-01-11T11:00')).status).toBe(400);
  expect((await sayLeft('2027-01-11T17:00')).status).toBe(200);
  const left = '2027-01-11T17:00:00.000Z';
  expect(await stored('checked_out_at')).toEqual([left, left, left, null]);
  expect((await sayLeft('')).status).toBe(409);
});

test('the question stands for as long as one of them is on site, and then names them', async () => {
  const clearings = async () => {
    await server.settle();
    return pushed.filter(
      ({ type, kind, subject_id }) =>
        type === 'cleared' &&
        kind === 'group_overdue' &&
        subject_id === group.id,
    );
  };
  await office.admin.call('deleteVisit', guest(0));
  await checkOut(2);
  expect(await alertsOf(office.host)).toMatchObject([
    { visit: guest(1).params, group: { overdue: 1 } },
  ]);
  const page = await fetch(linkIn(questions()[0], 'They have all left'));
  expect(await page.text()).toContain(
    `Has ${group.guests[1]?.visitor?.full_name} left HQ?`,
  );
  expect(await clearings()).toEqual([]);

  await checkOut(1);
  expect(await kindsOf(office.host)).toEqual([]);
  expect(await clearings()).toHaveLength(1);
});
