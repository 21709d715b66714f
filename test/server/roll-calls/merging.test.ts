import { DAY, HOUR, MINUTE } from '@anteroom/contract';
import { afterAll, expect, test } from 'vitest';
import { createOffice } from '../../support/office';
import { namesOn, safeOn, startOnDevice } from '../../support/roll-call';
import { startServer } from '../../support/server';

const server = await startServer();
afterAll(server.stop);

async function twoDevices({ clockError = 0 } = {}) {
  const office = await createOffice(server);
  const ana = await office.onSite({ visitor: { full_name: 'Ana' } });
  const bo = await office.walkIn({ visitor: { full_name: 'Bo' } });
  const desk = startOnDevice(server, office, office.receptionist);
  server.clock.advance(MINUTE);
  const phone = startOnDevice(server, office, office.admin, { clockError });
  return { office, ana, bo, desk, phone };
}

test('two roll calls started apart become one, from the earlier start', async () => {
  const { office, ana, bo, desk, phone } = await twoDevices();
  phone.mark(bo.id);
  const first = await phone.sync();
  desk.mark(ana.id);
  desk.add('Courier');
  const merged = await desk.sync();

  expect(merged).toMatchObject({ id: first.id, started_by: 'Rosa Ortiz' });
  expect(safeOn(merged)).toEqual(['Ana', 'Bo', 'Courier']);
  expect(
    await office.admin.call('getRollCall', { params: { id: phone.id } }),
  ).toEqual(merged);
});

test('ten starts at once make one roll call', async () => {
  const office = await createOffice(server);
  const replies = await Promise.all(
    Array.from({ length: 10 }, () =>
      startOnDevice(server, office, office.admin).sync(),
    ),
  );
  expect(new Set(replies.map(reply => reply.id)).size).toBe(1);
});

test.each([0, 3 * HOUR, -3 * HOUR])(
  'the later mark wins whichever arrives first, with a clock %i ms off',
  async clockError => {
    const { ana, bo, desk, phone } = await twoDevices({ clockError });
    phone.mark(ana.id);
    desk.mark(ana.id, false);
    desk.mark(bo.id, false);
    phone.mark(bo.id);
    await desk.sync();
    expect(safeOn(await phone.sync())).toEqual(['Bo']);
    expect(safeOn(await desk.sync())).toEqual(['Bo']);
  },
);

test('a request that was held up on the way undoes no later mark', async () => {
  const { office, ana, desk } = await twoDevices();
  desk.mark(ana.id);
  const heldUp = desk.request();
  desk.mark(ana.id, false);
  await desk.sync();
  server.clock.advance(MINUTE);
  expect(
    safeOn(await office.receptionist.call('syncRollCall', heldUp)),
  ).toEqual([]);
});

test('sending the same steps twice changes nothing', async () => {
  const { ana, desk } = await twoDevices();
  desk.mark(ana.id);
  desk.add('Courier');
  desk.end();
  expect(await desk.sync()).toEqual(await desk.sync());
});

test('marks that arrive after the end reach the report', async () => {
  const { office, ana, desk } = await twoDevices();
  const { id } = await desk.sync();
  const phone = startOnDevice(server, office, office.admin, { id });
  phone.mark(ana.id);
  desk.end();
  await desk.sync();
  const report = await phone.sync();
  expect(report.ended_by).toBe('Rosa Ortiz');
  expect(safeOn(report)).toEqual(['Ana']);
});

test('an end made offline does not stop someone who went on marking', async () => {
  const { ana, desk, phone } = await twoDevices();
  phone.end();
  desk.mark(ana.id);
  await desk.sync();
  expect((await phone.sync()).ended_at).toBeNull();
});

test('a device that is still counting reopens the roll call that it joins', async () => {
  const { ana, desk, phone } = await twoDevices();
  desk.mark(ana.id);
  desk.end();
  const { id } = await desk.sync();
  expect(await phone.sync()).toMatchObject({ id, ended_at: null });
});

test('a roll call held wholly offline lists who was there at the time', async () => {
  const { office, ana, desk } = await twoDevices();
  desk.end();
  server.clock.advance(HOUR);
  await office.receptionist.call('checkOut', {
    params: { id: ana.id },
    body: {},
  });
  await office.onSite({ visitor: { full_name: 'Latecomer' } });
  const next = await startOnDevice(server, office, office.admin).sync();

  expect(namesOn(await desk.sync())).toEqual(['Ana', 'Bo']);
  expect(namesOn(next)).toEqual(['Bo', 'Latecomer']);
  expect((await office.admin.call('listOpenRollCalls')).items).toEqual([next]);
});

test('a forgotten roll call lapses, so the next starts with no one safe', async () => {
  const { office, ana, desk } = await twoDevices();
  desk.mark(ana.id);
  await desk.sync();
  server.clock.advance(DAY);
  await server.sweep();

  expect(
    safeOn(await startOnDevice(server, office, office.admin).sync()),
  ).toEqual([]);
  expect((await office.admin.call('listRollCalls')).items).toMatchObject([
    { safe: 1, total: 2, ended_by: null },
  ]);
});
