import { afterAll, expect, test } from 'vitest';
import { createOffice } from '../../support/office';
import { startServer } from '../../support/server';
import { listen } from '../../support/socket';

const server = await startServer();
afterAll(server.stop);
const office = await createOffice(server);
const { admin, host, receptionist } = office;

const accept = id => ({ params: { id }, body: { decision: 'accept' } });

test('acceptance puts the visitor on site at the moment of the decision', async () => {
  const { id } = await office.walkIn();
  const visit = await host.call('decideVisit', accept(id));
  expect(visit.status).toBe('checked_in');
  expect(visit.checked_in_at).toEqual(expect.any(String));
  expect(visit.approved_at).toBe(visit.checked_in_at);
});

test('after a rejection, an administrator is told that it is already handled', async () => {
  const { id } = await office.walkIn();
  await host.call('decideVisit', {
    params: { id },
    body: { decision: 'reject', reason: 'Not in today' },
  });
  expect(await admin.refusal('decideVisit', accept(id))).toMatchObject({
    status: 409,
    code: 'already_handled',
  });
  expect(await admin.call('getVisit', { params: { id } })).toMatchObject({
    status: 'rejected',
    rejected_reason: 'Not in today',
    purpose: 'Meeting',
  });
});

test('of fifty decisions at once, one wins and leaves one event', async () => {
  const { id } = await office.walkIn();
  const responses = await Promise.all(
    Array.from({ length: 50 }, (_, at) =>
      (at % 3 ? host : admin).send('decideVisit', {
        params: { id },
        body: { decision: at % 2 ? 'accept' : 'reject' },
      }),
    ),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([
    200,
    ...Array(49).fill(409),
  ]);
  const winner = await responses.find(({ ok }) => ok).json();
  const visit = await admin.call('getVisit', { params: { id } });
  expect(visit.status).toBe(winner.status);
  expect(
    visit.events.filter(({ type }) =>
      /accepted|rejected|checked_in/.test(type),
    ),
  ).toHaveLength(1);
});

test('only the host or an administrator decides', async () => {
  const { id } = await office.walkIn();
  const colleague = await office.addPerson('host', 'Sam Osei');
  expect((await receptionist.refusal('decideVisit', accept(id))).status).toBe(
    403,
  );
  expect((await colleague.refusal('decideVisit', accept(id))).status).toBe(404);
});

test('a socket on another process hears each step, with nothing personal', async () => {
  const peer = await server.startPeer();
  const { heard } = await listen(peer.url, await host.token());
  const visit = await office.onSite();
  await receptionist.call('checkOut', { params: { id: visit.id } });

  const ids = {
    visit_id: visit.id,
    location_id: office.location.id,
    host_id: host.id,
  };
  await expect
    .poll(() => heard.filter(({ event }) => /^visit\.(?!changed)/.test(event)))
    .toEqual([
      { event: 'visit.created', status: 'pending', ...ids },
      { event: 'visit.decided', status: 'checked_in', ...ids },
      { event: 'visit.checked_out', status: 'checked_out', ...ids },
    ]);
  await peer.stop();
});
