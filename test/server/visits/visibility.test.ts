import { seesVisit } from '@anteroom/contract';
import { afterAll, expect, test } from 'vitest';
import { createOffice } from '../../support/office';
import { startServer } from '../../support/server';
import { listen } from '../../support/socket';

const server = await startServer();
afterAll(server.stop);

test('lists, the socket and the rule agree on who sees a visit', async () => {
  const office = await createOffice(server);
  const stranger = (await createOffice(server)).admin;
  const { admin, receptionist, host } = office;
  const annex = await office.addLocation('Annex');
  const people = [admin, receptionist, host, stranger];
  const sockets = await Promise.all(
    people.map(async ({ token }) => listen(server.url, await token())),
  );

  const here = await office.walkIn();
  const there = await office.walkIn({ location_id: annex.id });
  const hostedByDesk = await office.walkIn({
    location_id: annex.id,
    host_id: receptionist.id,
  });
  const hostedByAdmin = await office.walkIn({ host_id: admin.id });
  const last = await office.walkIn();
  const all = [here, there, hostedByDesk, hostedByAdmin, last];
  const expected = [
    all,
    [here, hostedByDesk, hostedByAdmin, last],
    [here, there, last],
    [],
  ];

  for (const [at, person] of people.entries()) {
    const ids = expected[at].map(({ id }) => id);
    const { items } = await person.call('listVisits');
    expect(items.map(({ id }) => id).reverse()).toEqual(ids);
    expect(
      all.filter(
        visit => seesVisit(person, visit) && person.org_id === visit.org_id,
      ),
    ).toEqual(expected[at]);
    await expect
      .poll(() =>
        sockets[at].heard
          .filter(({ event }) => event === 'visit.created')
          .map(({ visit_id }) => visit_id),
      )
      .toEqual(ids);
  }
});
