import { afterAll, expect, test } from 'vitest';
import { kindsOf, linkIn, passTime } from '../../support/alerts';
import { createClient } from '../../support/client';
import { invitesOf, someGuest } from '../../support/invites';
import { named, readLog } from '../../support/log';
import { createOffice } from '../../support/office';
import { namesOn, startOnDevice } from '../../support/roll-call';
import { startServer } from '../../support/server';
import { LISTED, watchlistOf } from '../../support/watchlist';

const server = await startServer();
afterAll(server.stop);

async function setUp() {
  const office = await createOffice(server);
  return { ...office, ...watchlistOf(office), ...invitesOf(server, office) };
}

const HELD = { status: 409, code: 'held' };

test('no one can admit a listed walk-in, or pass it to someone who could', async () => {
  const { admin, receptionist, host, list, walkIn } = await setUp();
  await list();
  expect((await walkIn()).held).toBe(false);
  const { id, held } = await walkIn(named('MARLOWE, Victor J.'));
  const params = { id };
  const accept = { params, body: { decision: 'accept' } } as const;

  expect(held).toBe(true);
  expect(await kindsOf(admin)).toEqual(['held']);
  expect((await host.refusal('decideVisit', accept)).status).toBe(404);
  for (const refusal of [
    await admin.refusal('decideVisit', accept),
    await receptionist.refusal('remindHost', { params }),
    await receptionist.refusal('escalateVisit', { params }),
    await receptionist.refusal('changeHost', {
      params,
      body: { host_id: admin.id },
    }),
  ]) {
    expect(refusal).toMatchObject(HELD);
  }
});

test("a link mailed before the entry was made doesn't admit", async () => {
  const { admin, host, list, walkIn } = await setUp();
  await walkIn(named(LISTED));
  await passTime(server, 3_000);
  const link = linkIn(server.inbox.to(host.email).at(-1), 'Accept');
  await list();

  const body = new URLSearchParams({ choice: 'accept' });
  const response = await fetch(link, { method: 'POST', body });
  expect(response.ok).toBe(false);
  expect(await response.text()).not.toMatch(/security review|Marlowe/);
  expect(await readLog(admin)).toMatchObject([
    { status: 'pending', held: true },
  ]);
});

test('an invitation made before or after the entry is refused by scan and by hand', async () => {
  const { receptionist, list, invite, refusedScan } = await setUp();
  const earlier = await invite({ visitor: someGuest(LISTED) });
  await list();
  const later = await invite({ visitor: someGuest(LISTED) });

  for (const { id, code } of [earlier, later]) {
    expect(await refusedScan(code)).toMatchObject(HELD);
    expect(
      await receptionist.refusal('checkInByHand', { params: { id } }),
    ).toMatchObject(HELD);
  }
});

test('of a group, only the listed guest is held', async () => {
  const { admin, host, list, occasion } = await setUp();
  await list();
  await host.call('createGroup', {
    body: { ...occasion(), guests: [someGuest(), someGuest(LISTED)] },
  });
  const held = (await readLog(admin)).filter(visit => visit.held);
  expect(held).toMatchObject([{ visitor: { full_name: LISTED } }]);
});

test.each([
  { full_name: LISTED },
  { email: 'VIC@example.com' },
  { id_number: 'x 9910-4821' },
])('a correction to %o holds, and undoing it frees no one', async visitor => {
  const { receptionist, list, walkIn } = await setUp();
  await list({ email: 'vic@example.com', id_number: 'X99104821' });
  const params = { id: (await walkIn()).id };
  const harmless = { full_name: 'Amara Okafor', email: null, id_number: null };

  for (const body of [{ visitor }, { visitor: harmless }]) {
    const { held } = await receptionist.call('correctVisit', { params, body });
    expect(held).toBe(true);
  }
});

test('someone on site is held by a new entry, and stays on the safety list even once refused', async () => {
  const office = await setUp();
  const visit = await office.onSite(named(LISTED));
  await office.list();
  expect(await office.toReview()).toEqual([visit.id]);
  await office.review(visit, 'refuse');

  expect(await office.toReview()).toEqual([]);
  expect(
    await readLog(office.receptionist, { status: 'checked_in' }),
  ).toMatchObject([{ held: true, refused: true }]);
  const rollCall = await startOnDevice(server, office, office.admin).sync();
  expect(namesOn(rollCall)).toEqual([LISTED]);
});

test('undoing the checkout of someone listed since holds them', async () => {
  const { receptionist, list, onSite, isHeld } = await setUp();
  const params = { id: (await onSite(named(LISTED))).id };
  await receptionist.call('checkOut', { params, body: {} });
  await list();
  expect(await isHeld(params)).toBe(false);
  expect((await receptionist.call('undoCheckout', { params })).held).toBe(true);
});

test('no walk-in slips through while the entry is being made', async () => {
  const { admin, list, walkIn } = await setUp();
  await Promise.all(
    Array.from({ length: 13 }, (_, at) =>
      at === 6 ? list() : walkIn(named(LISTED)),
    ),
  );
  const held = (await readLog(admin)).map(visit => visit.held);
  expect(held).toEqual(Array(12).fill(true));
});

test('another process follows each change at once, and another organisation none', async () => {
  const { admin, receptionist, list, walkInBody } = await setUp();
  const neighbours = await createOffice(server);
  const peer = await server.startPeer();
  async function isHeldThere(name: string) {
    const desk = createClient(peer.url, receptionist.token);
    const body = walkInBody(named(name));
    return (await desk.call('registerWalkIn', { body })).held;
  }

  expect(await isHeldThere(LISTED)).toBe(false);
  const params = { id: (await list()).id };
  expect(await isHeldThere(LISTED)).toBe(true);
  expect((await neighbours.walkIn(named(LISTED))).held).toBe(false);

  const body = { full_name: 'Ann Lee', reason: 'Wrong name before' };
  await admin.call('changeWatchlistEntry', { params, body });
  expect(await isHeldThere(LISTED)).toBe(false);
  expect(await isHeldThere('Ann Lee')).toBe(true);

  await admin.call('removeFromWatchlist', { params });
  expect(await isHeldThere('Ann Lee')).toBe(false);
  await peer.stop();
});

test('a check of the open visits that a crash cut off is finished', async () => {
  const { list, walkIn, isHeld } = await setUp();
  const visit = await walkIn(named(LISTED));
  const entry = await list();
  await server.ctx.db
    .updateTable('visits')
    .set({ held: false })
    .where('id', '=', visit.id)
    .execute();
  await server.ctx.db
    .updateTable('watchlist_entries')
    .set({ visits_checked: false })
    .where('id', '=', entry.id)
    .execute();

  await server.sweep();
  expect(await isHeld(visit)).toBe(true);
});
