import { MINUTE } from '@anteroom/contract';
import { afterAll, expect, test } from 'vitest';
import { sourceOf } from '../../../server/src/features/accounts/throttle';
import { createClient } from '../../support/client';
import { mailedCode } from '../../support/mailed-code';
import { createOffice } from '../../support/office';
import { startServer } from '../../support/server';

const server = await startServer({ settings: { trustProxy: 'true' } });
afterAll(server.stop);
const office = await createOffice(server);
const anyone = createClient(server.url);

async function signIn(
  email: string,
  password: string,
  { url = server.url, source = '192.0.2.1' } = {},
) {
  const response = await createClient(url).send('signIn', {
    body: { email, password },
    headers: { 'x-forwarded-for': source },
  });
  return response.status;
}

const times = <Result>(
  length: number,
  run: (index: number) => Promise<Result>,
) => Promise.all(Array.from({ length }, (_, index) => run(index)));
const count = (statuses: number[], status: number) =>
  statuses.filter(each => each === status).length;

test('guesses at one account slow down across processes, and block neither a device nor a reset', async () => {
  const person = await office.addPerson('host', 'Sam Osei');
  const { email } = person;
  const peer = await server.startPeer();
  const statuses = await times(20, index =>
    signIn(email, 'a wrong guess', { url: index % 2 ? peer.url : server.url }),
  );
  await peer.stop();
  expect([count(statuses, 401), count(statuses, 429)]).toEqual([8, 12]);
  expect(await signIn(email, person.password)).toBe(429);

  expect((await person.send('getMe')).status).toBe(200);
  await anyone.call('forgotPassword', { body: { email } });
  const { code } = await mailedCode(server, email);
  await anyone.call('resetPassword', {
    body: { email, code, password: 'a quite new password' },
  });
  expect(await signIn(email, 'a quite new password')).toBe(200);
});

test('the wait is named, is the same for an unknown address, and ends', async () => {
  const { email, password } = await office.addPerson('host', 'Priya Nair');
  for (const address of [email, 'nobody@example.com']) {
    await times(8, () => signIn(address, 'a wrong guess'));
    expect(
      await anyone.refusal('signIn', { body: { email: address, password } }),
    ).toMatchObject({ status: 429, values: { minutes: 2 } });
  }
  server.clock.advance(2 * MINUTE);
  expect(await signIn(email, password)).toBe(200);
});

test('an office behind one address may mistype 499 times and still sign in, but not try accounts without end', async () => {
  const { email, password } = office.host;
  const from = { source: '192.0.2.9' };
  const guess = (index: number) =>
    signIn(`person${index}@example.com`, 'a wrong guess', from);
  await guess(0);
  const nineOClock = server.clock.now();
  expect(count(await times(498, guess), 401)).toBe(498);

  server.clock.set(nineOClock);
  expect(count(await times(20, () => signIn(email, password, from)), 200)).toBe(
    20,
  );

  server.clock.set(nineOClock);
  expect(await times(10, guess)).toContain(429);
  expect(await signIn(email, password, { source: '192.0.2.10' })).toBe(200);
}, 120_000);

test('an IPv6 network counts as one source', () => {
  expect(sourceOf('2001:db8::1')).toBe(sourceOf('2001:db8:0:0:a:b:c:d'));
  expect(sourceOf('2001:db8::1')).not.toBe(sourceOf('2001:db8:0:1::1'));
  expect(sourceOf('::ffff:192.0.2.1')).not.toBe(sourceOf('::ffff:192.0.2.2'));
});

test("someone at a signed-in PC can't guess its owner's password", async () => {
  const body = {
    password: 'a wrong guess',
    new_password: 'a quite new password',
  };
  const statuses = await times(
    10,
    async () => (await office.admin.send('changePassword', { body })).status,
  );
  expect([count(statuses, 400), count(statuses, 429)]).toEqual([8, 2]);
});

test("one mailbox can't be flooded with codes", async () => {
  const body = { email: office.receptionist.email };
  const statuses = await times(
    7,
    async () => (await anyone.send('forgotPassword', { body })).status,
  );
  expect([count(statuses, 202), count(statuses, 429)]).toEqual([5, 2]);
});
