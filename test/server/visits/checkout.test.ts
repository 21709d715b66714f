import { DAY, HOUR, MINUTE } from '@anteroom/contract';
import { afterAll, expect, test } from 'vitest';
import { createOffice } from '../../support/office';
import { startServer } from '../../support/server';

const server = await startServer();
afterAll(server.stop);
const office = await createOffice(server);
const desk = office.receptionist;

async function checkoutSteps(params) {
  const { events } = await desk.call('getVisit', { params });
  return events.map(({ type }) => type).filter(type => type.includes('out'));
}

test('a second checkout changes nothing', async () => {
  const params = { id: (await office.onSite()).id };
  const first = await desk.call('checkOut', { params });
  server.clock.advance(MINUTE);
  const second = await desk.call('checkOut', { params });
  expect(first.status).toBe('checked_out');
  expect(second.checked_out_at).toBe(first.checked_out_at);
  expect(await checkoutSteps(params)).toEqual(['checked_out']);
});

test('someone who is not on site cannot be checked out', async () => {
  const params = { id: (await office.walkIn()).id };
  expect((await desk.refusal('checkOut', { params })).status).toBe(409);
});

test('a checkout can be undone for ten minutes, and the timeline shows both', async () => {
  const params = { id: (await office.onSite()).id };
  await desk.call('checkOut', { params });
  server.clock.advance(9 * MINUTE);
  expect(await desk.call('undoCheckout', { params })).toMatchObject({
    status: 'checked_in',
    checked_out_at: null,
  });
  expect(await checkoutSteps(params)).toEqual([
    'checked_out',
    'checkout_undone',
  ]);

  await desk.call('checkOut', { params });
  server.clock.advance(11 * MINUTE);
  expect((await desk.refusal('undoCheckout', { params })).code).toBe(
    'undo_expired',
  );
});

test('an overdue visitor is checked out at the time they left', async () => {
  const { id, checked_in_at } = await office.onSite();
  const after = ms => ({
    params: { id },
    body: { left_at: new Date(Date.parse(checked_in_at) + ms).toISOString() },
  });
  server.clock.advance(DAY);
  for (const impossible of [-HOUR, 2 * DAY]) {
    expect((await desk.refusal('checkOut', after(impossible))).fields).toEqual({
      left_at: 'out_of_range',
    });
  }
  const visit = await desk.call('checkOut', after(HOUR));
  expect(visit.checked_out_at).toBe(after(HOUR).body.left_at);
  expect((await desk.call('undoCheckout', { params: { id } })).status).toBe(
    'checked_in',
  );
});

test('no one is put back on site at a location that was archived since', async () => {
  const annex = await office.addLocation('Annex');
  const params = { id: (await office.onSite({ location_id: annex.id })).id };
  await office.admin.call('checkOut', { params });
  await office.admin.call('updateLocation', {
    params: { id: annex.id },
    body: { archived: true },
  });
  expect(await office.admin.refusal('undoCheckout', { params })).toMatchObject({
    code: 'location_archived',
  });
});
