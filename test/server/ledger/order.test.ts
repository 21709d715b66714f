import { DAY } from '@anteroom/contract';
import { afterAll, expect, test } from 'vitest';
import { invitesOf } from '../../support/invites';
import { readLog } from '../../support/log';
import { createOffice } from '../../support/office';
import { startServer } from '../../support/server';

const server = await startServer();
afterAll(server.stop);

test("a host's past visits follow the day they took place, however early the guest was invited", async () => {
  server.clock.set('2031-06-03T10:00:00Z');
  const office = await createOffice(server);
  const { invite, scan, day } = invitesOf(server, office);
  const guest = await invite({ date: day(1) });
  const calledOff = await invite({ date: day(30) });
  await office.host.call('cancelVisit', { params: { id: calledOff.id } });
  const walkIn = await office.onSite();
  server.clock.advance(DAY);
  await scan(guest.code);

  for (const q of [undefined, 'lena']) {
    const visits = await readLog(office.host, { order: 'latest', limit: 1, q });
    expect(visits.map(({ id }) => id)).toEqual([
      guest.id,
      walkIn.id,
      calledOff.id,
    ]);
  }
});
