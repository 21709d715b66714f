import { expect, onTestFinished, test } from 'vitest';
import { calendarOf, invitesOf } from '../../support/invites';
import { createOffice } from '../../support/office';
import { startServer } from '../../support/server';

test("a series' calendar entry tells a moved date from an earlier cancelled one, and is cancelled whole", async () => {
  const server = await startServer();
  onTestFinished(server.stop);
  const office = await createOffice(server);
  const { host } = office;
  const { day, invite, mailsOf } = invitesOf(server, office);
  const hour = { start: '09:00', end: '10:00' };
  const first = await invite({
    ...hour,
    date: day(1),
    repeat: { weekdays: [1, 2, 3, 4, 5, 6, 7], until: day(4) },
  });
  const params = { id: first.id };
  const { items } = await host.call('getSeries', { params });
  const exceptions = async () =>
    calendarOf((await mailsOf(first)).at(-1)).filter(line =>
      /^(METHOD|EXDATE|RECURRENCE-ID)/.test(line),
    );
  const nineOn = (ahead: number) =>
    `TZID=Europe/London:${day(ahead).replaceAll('-', '')}T090000`;

  await server.settle();
  await host.call('cancelVisit', { params: { id: items[1]!.id }, body: {} });
  await server.settle();
  await host.call('rescheduleInvite', {
    params: { id: items[3]!.id },
    body: { ...hour, date: day(5) },
  });
  expect(await exceptions()).toEqual([
    'METHOD:REQUEST',
    `EXDATE;${nineOn(2)}`,
    `RECURRENCE-ID;${nineOn(4)}`,
  ]);

  await host.call('cancelSeries', { params });
  expect(await exceptions()).toEqual(['METHOD:CANCEL']);
});
