import { afterAll, expect, test } from 'vitest';
import { createOffice } from '../../support/office';
import { startServer } from '../../support/server';

const server = await startServer();
afterAll(server.stop);
const office = await createOffice(server);
const { admin, host, receptionist } = office;

const refused = body =>
  receptionist.refusal('registerWalkIn', { body: office.walkInBody(body) });

test('a walk-in starts pending, with its details cleaned', async () => {
  const visit = await office.walkIn({
    visitor: {
      full_name: '  Amara   Okafor ',
      email: ' Amara@Brightwater.Example',
      phone: '+44 (20) 7946.01-23',
      company: '',
    },
  });
  expect(visit).toMatchObject({
    status: 'pending',
    source: 'walk_in',
    created_by: receptionist.id,
    host: { full_name: 'Lena Fischer' },
    visitor: {
      full_name: 'Amara Okafor',
      email: 'amara@brightwater.example',
      phone: '+442079460123',
      company: null,
    },
  });
});

test.each(['Sukarno', '李明', 'अर्जुन'])(
  'the name %s is accepted',
  async full_name => {
    const { visitor } = await office.walkIn({ visitor: { full_name } });
    expect(visitor.full_name).toBe(full_name);
  },
);

test('each bad detail is named, and a limit with it', async () => {
  const error = await refused({
    visitor: { full_name: 'x'.repeat(201), email: 'nobody', phone: '123456' },
  });
  expect(error.status).toBe(400);
  expect(error.message).toContain('200');
  expect(error.fields).toEqual({
    'visitor.full_name': 'too_long:200',
    'visitor.email': 'invalid_email',
    'visitor.phone': 'invalid_phone',
  });
});

test('a request over 1 MB is refused', async () => {
  expect(await refused({ purpose: 'x'.repeat(1_100_000) })).toMatchObject({
    status: 413,
    message: expect.stringContaining('1 MB'),
  });
});

test('a repeated idempotency key makes one visit and one alert', async () => {
  const sam = await office.addPerson('host', 'Sam Osei');
  const submit = () =>
    receptionist.call('registerWalkIn', {
      body: office.walkInBody({ host_id: sam.id }),
      headers: { 'Idempotency-Key': 'one press' },
    });
  const visits = [
    ...(await Promise.all(Array.from({ length: 12 }, submit))),
    await submit(),
  ];
  expect(new Set(visits.map(({ id }) => id)).size).toBe(1);

  server.clock.advance(60_000);
  await server.settle();
  await server.sweep();
  await server.settle();
  expect(server.inbox.to(sam.email)).toHaveLength(1);
});

test('a receptionist runs only their own locations', async () => {
  const annex = await office.addLocation('Annex');
  expect((await refused({ location_id: annex.id })).status).toBe(403);
});

test('the desk sees the last four of an ID number, and the host none of it', async () => {
  const { id } = await office.walkIn({
    visitor: { full_name: 'Mei Tanaka', id_number: 'TK9004821' },
  });
  const seenBy = async person =>
    (await person.call('getVisit', { params: { id } })).visitor.id_number;
  expect(await seenBy(admin)).toBe('•••• 4821');
  expect(await seenBy(receptionist)).toBe('•••• 4821');
  expect(await seenBy(host)).toBeNull();
});

test('visits share a visitor only when one was picked and left unchanged', async () => {
  const visitor = { full_name: 'Jonas Berg', email: 'office@fjord.example' };
  const first = await office.walkIn({ visitor });
  const typedAgain = await office.walkIn({ visitor });
  const picked = await office.walkIn({ visitor, returning_visit_id: first.id });
  const edited = await office.walkIn({
    visitor: { ...visitor, company: 'Fjord Audit' },
    returning_visit_id: first.id,
  });
  expect(picked.visitor_id).toBe(first.visitor_id);
  expect(typedAgain.visitor_id).not.toBe(first.visitor_id);
  expect(edited.visitor_id).not.toBe(first.visitor_id);
});

test('a change of host moves the visit, but never to the desk itself', async () => {
  const priya = await office.addPerson('host', 'Priya Nair');
  const params = { id: (await office.walkIn()).id };
  expect(
    await receptionist.refusal('changeHost', {
      params,
      body: { host_id: receptionist.id },
    }),
  ).toMatchObject({ code: 'own_host' });

  await receptionist.call('changeHost', {
    params,
    body: { host_id: priya.id },
  });
  expect((await host.refusal('getVisit', { params })).status).toBe(404);
  expect((await priya.call('getVisit', { params })).status).toBe('pending');
});

test('the desk cancels a pending visit with a note that the host reads', async () => {
  const params = { id: (await office.walkIn()).id };
  await receptionist.call('cancelVisit', {
    params,
    body: { note: 'Visitor left' },
  });
  expect(await host.call('getVisit', { params })).toMatchObject({
    status: 'cancelled',
    cancel_note: 'Visitor left',
  });
  expect((await receptionist.refusal('remindHost', { params })).code).toBe(
    'already_handled',
  );
});
