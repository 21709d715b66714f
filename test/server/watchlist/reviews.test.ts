import { DAY, MINUTE, WEEKDAYS, needsCallToHost } from '@anteroom/contract';
import { afterAll, expect, test } from 'vitest';
import { kindsOf, passTime } from '../../support/alerts';
import { invitesOf, someGuest } from '../../support/invites';
import { named, readLog } from '../../support/log';
import { createOffice } from '../../support/office';
import { startOnDevice } from '../../support/roll-call';
import { startServer } from '../../support/server';
import { listen } from '../../support/socket';
import { LISTED, watchlistOf } from '../../support/watchlist';

const server = await startServer();
afterAll(server.stop);

async function setUp() {
  const office = await createOffice(server);
  const watchlist = watchlistOf(office);
  const entry = await watchlist.list({ id_number: 'X99104821' });
  return { ...office, ...watchlist, ...invitesOf(server, office), entry };
}

test('the host learns of a walk-in once it is cleared, and never that it was held', async () => {
  const { admin, host, entry, walkIn, review } = await setUp();
  const params = { id: (await walkIn(named(LISTED))).id };
  await passTime(server, 8 * MINUTE);
  expect(await readLog(host)).toEqual([]);
  expect(server.inbox.to(host.email)).toEqual([]);
  const [mail] = server.inbox.to(admin.email);
  expect(mail?.subject).toContain('needs security review');
  expect(mail?.text).not.toContain(entry.reason);
  expect(await admin.call('getReview', { params })).toEqual({
    matches: [{ entry, grounds: ['full_name'] }],
  });

  const cleared = await review(params, 'clear');
  expect(needsCallToHost(cleared, server.clock.now())).toBe(false);
  expect(await kindsOf(admin)).toEqual([]);
  expect(await kindsOf(host)).toEqual(['waiting']);
  await host.call('decideVisit', { params, body: { decision: 'accept' } });
  const { events } = await host.call('getVisit', { params });
  expect(JSON.stringify(events)).not.toMatch(/held|cleared|Kovac/);
});

test('a refused walk-in never reaches its host, in a roll call either', async () => {
  const office = await setUp();
  const { host, admin } = office;
  const visit = await office.walkIn(named(LISTED));
  await startOnDevice(server, office, admin).sync();
  expect(await office.review(visit, 'refuse')).toMatchObject({
    status: 'rejected',
    refused: true,
  });
  await passTime(server, MINUTE);

  expect(await readLog(host)).toEqual([]);
  expect(await kindsOf(host)).toEqual([]);
  expect((await host.call('listGuestsOnRollCall')).items).toEqual([]);
  expect(server.inbox.to(host.email)).toEqual([]);
});

test('to host and guest, a refused invitation is one that no one came for', async () => {
  const office = await setUp();
  const { admin, host } = office;
  const visit = await office.invite({ visitor: someGuest(LISTED) });
  await server.settle();
  const seen = async () => ({
    visit: await host.call('getVisit', { params: { id: visit.id } }),
    upcoming: await host.call('listInvites'),
    mails: (await office.mailsOf(visit)).length,
    pass: (await fetch(visit.url)).status,
  });
  const before = await seen();
  expect(before).toMatchObject({
    visit: { held: false, events: [{ type: 'created' }] },
    mails: 1,
  });
  const { socket, heard } = await listen(server.url, await host.token());

  await office.review(visit, 'refuse');
  expect(await seen()).toEqual(before);
  expect((await office.refusedScan(visit.code)).code).toBe('held');
  // Signals come in order, so one about the refusal would come before this one.
  const other = await office.walkIn();
  await expect.poll(() => heard.length).toBeGreaterThan(0);
  expect(heard[0]).toMatchObject({ visit_id: other.id });
  socket.close();
  expect(await kindsOf(admin)).toEqual([]);

  await passTime(server, 2 * DAY);
  expect(await seen()).toMatchObject({
    visit: {
      refused: false,
      events: [{ type: 'created' }, { type: 'expired' }],
    },
    mails: 1,
  });
});

test('a series is reviewed once', async () => {
  const { admin, invite, day, review, toReview, scan } = await setUp();
  const first = await invite({
    visitor: someGuest(LISTED),
    repeat: { weekdays: [...WEEKDAYS], until: day(3) },
  });
  expect(await toReview()).toEqual([first.id]);
  expect(await kindsOf(admin)).toEqual(['held']);

  await review(first, 'clear');
  const held = (await readLog(admin)).map(visit => visit.held);
  expect(held).toEqual([false, false, false, false]);
  expect((await scan(first.code)).status).toBe('checked_in');
});

test('a clearance outlasts edits, but not a new match', async () => {
  const { admin, entry, walkIn, review, isHeld, list } = await setUp();
  const params = { id: (await walkIn(named(LISTED))).id };
  const showId = (id_number: string) =>
    admin.call('correctVisit', { params, body: { visitor: { id_number } } });
  await review(params, 'clear');

  await admin.call('changeWatchlistEntry', {
    params: { id: entry.id },
    body: { full_name: LISTED, aliases: ['Vic Marsh'], reason: 'Reworded' },
  });
  expect((await showId('B5550001')).held).toBe(false);
  expect((await showId('X99104821')).held).toBe(true);

  await review(params, 'clear');
  await list({ reason: 'Another person of that name' });
  expect(await isHeld(params)).toBe(true);
});

test('of two reviews at once, the first wins', async () => {
  const { admin, walkIn } = await setUp();
  const params = { id: (await walkIn(named(LISTED))).id };
  const replies = await Promise.all(
    ['clear', 'refuse'].map(decision =>
      admin.send('decideReview', { params, body: { decision } }),
    ),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
});

test('removing an entry admits no one by itself', async () => {
  const { admin, entry, walkIn, review, toReview } = await setUp();
  const params = { id: (await walkIn(named(LISTED))).id };
  await admin.call('removeFromWatchlist', { params: { id: entry.id } });

  expect(await toReview()).toEqual([params.id]);
  expect(await admin.call('getReview', { params })).toEqual({ matches: [] });
  expect((await review(params, 'clear')).held).toBe(false);
});
