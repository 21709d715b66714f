import { afterAll, expect, test } from 'vitest';
import { createOffice } from '../../support/office';
import { startServer } from '../../support/server';
import { auditTrail } from '../../support/audit-trail';
import { invitesOf } from '../../support/invites';
import { listen } from '../../support/socket';

const server = await startServer();
afterAll(server.stop);

test('a new location starts with four fields, and reaches open apps', async () => {
  const { admin, host } = await createOffice(server);
  const { socket, heard } = await listen(server.url, await host.token());

  const { id } = await admin.call('createLocation', {
    body: { name: 'Depot', timezone: 'Asia/Kolkata' },
  });

  const { items } = await admin.call('getForm', { params: { id } });
  expect(items.map(field => field.ocr_key)).toEqual([
    'full_name',
    'company',
    'email',
    'phone',
  ]);
  await expect.poll(() => heard).toEqual([{ event: 'setup.changed' }]);
  socket.close();
});

test('an edit changes only what it names, and a blank clears', async () => {
  const { admin, location } = await createOffice(server);
  const params = { id: location.id };
  await admin.call('updateLocation', {
    params,
    body: { address: '1 Quay St\nLeeds', arrival_notes: 'Ring twice' },
  });

  expect(
    await admin.call('updateLocation', {
      params,
      body: { arrival_notes: ' ' },
    }),
  ).toEqual({
    ...location,
    address: '1 Quay St\nLeeds',
  });
  const refusal = await admin.refusal('updateLocation', {
    params,
    body: { timezone: 'Mars/Base' },
  });
  expect(refusal.fields).toEqual({ timezone: 'invalid_timezone' });
});

test("deleting an unused location takes it off people's profiles", async () => {
  const office = await createOffice(server);
  const depot = await office.addLocation('Depot');
  const worker = await office.addPerson('receptionist', 'Kim Lao', [
    depot.id,
    office.location.id,
  ]);

  await office.admin.call('deleteLocation', { params: { id: depot.id } });

  expect((await worker.call('getMe')).location_ids).toEqual([
    office.location.id,
  ]);
  expect(await auditTrail(server, office)).toMatchObject([
    { action: 'location_deleted', subject: { name: 'Depot' } },
  ]);
});

test('a location with visits can only be archived, once no one is expected', async () => {
  const office = await createOffice(server);
  const { admin } = office;
  const params = { id: office.location.id };
  const archiving = { params, body: { archived: true } };
  const { id } = await invitesOf(server, office).invite();
  expect((await admin.refusal('updateLocation', archiving)).code).toBe(
    'location_in_use',
  );

  await admin.call('cancelVisit', { params: { id } });
  expect((await admin.refusal('deleteLocation', { params })).code).toBe(
    'location_has_visits',
  );
  await admin.call('updateLocation', archiving);
  const refusal = await admin.refusal('registerWalkIn', {
    body: office.walkInBody(),
  });
  expect(refusal.code).toBe('location_archived');
  expect((await admin.call('listVisits')).items).toMatchObject([{ id }]);
  const file = await admin.send('exportVisits', { query: { format: 'csv' } });
  expect(await file.text()).toMatch(/Mei Tanaka.*,HQ,/);

  await admin.call('updateLocation', { params, body: { archived: false } });
  expect((await office.walkIn()).status).toBe('pending');
});

test(
  'of an archiving and a walk-in at the same moment, exactly one succeeds',
  { repeats: 4 },
  async () => {
    const { admin, location, walkInBody } = await createOffice(server);
    const replies = await Promise.all([
      admin.send('registerWalkIn', { body: walkInBody() }),
      admin.send('updateLocation', {
        params: { id: location.id },
        body: { archived: true },
      }),
    ]);
    expect(replies.filter(reply => reply.ok)).toHaveLength(1);
    expect(replies.map(reply => reply.status)).toContain(409);
  },
);
