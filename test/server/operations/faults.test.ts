import {
  afterAll,
  afterEach,
  beforeAll,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import { linkToDatabase } from '../../support/faulty-link';
import { install, type Installation } from '../../support/installation';
import { invitesOf, someGuest } from '../../support/invites';
import { healthOf } from '../../support/server-process';
import { listen } from '../../support/socket';

let site: Installation;
beforeAll(async () => {
  site = await install('out/releases/faults');
  await site.setup.halt();
});
afterEach(() => site.killAll());
afterAll(() => site.remove());

test.each(['cut', 'silence'])(
  'a %s on the way to the database fails requests and /health and drops sockets, until it is over',
  async fault => {
    const link = await linkToDatabase(site.setup.databaseUrl);
    onTestFinished(link.stop);
    const server = await site.start({ DATABASE_URL: link.url });
    const desk = await server.signIn(site.office.receptionist);
    const { socket } = await listen(server.url, desk.token);
    const walkIn = { body: site.office.walkInBody() };

    link[fault]();

    // More than the pool holds, so that each of its places has to come free again.
    const refusals = await Promise.all(
      Array.from({ length: 12 }, () => desk.refusal('registerWalkIn', walkIn)),
    );
    expect(new Set(refusals.map(({ code }) => code))).toEqual(
      new Set(['unavailable']),
    );
    await expect.poll(() => healthOf(server.url)).toBe(503);
    await expect.poll(() => socket.connected).toBe(false);

    link.restore();

    await expect.poll(() => healthOf(server.url)).toBe(200);
    const { heard } = await listen(server.url, desk.token);
    const { id } = await desk.call('registerWalkIn', walkIn);
    await expect
      .poll(() => heard)
      .toContainEqual(
        expect.objectContaining({ event: 'visit.created', visit_id: id }),
      );
  },
);

test('an alert overtakes a thousand queued invitations', async () => {
  const { setup, office } = site;
  const admin = await (await site.start()).signIn(office.admin);
  const guests = Array.from({ length: 1_000 }, () => someGuest());
  await admin.call('createGroup', {
    body: { ...invitesOf(setup, office).occasion(), guests },
  });

  await admin.call('registerWalkIn', {
    body: office.walkInBody({ visitor: { full_name: 'Jonas Berg' } }),
  });

  const placeOfAlert = () =>
    setup.inbox.mails.findIndex(mail => mail.subject?.includes('Jonas Berg'));
  await expect.poll(placeOfAlert).not.toBe(-1);
  expect(placeOfAlert()).toBeLessThan(guests.length / 2);
});
