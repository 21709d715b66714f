import { DAY, HOUR, MINUTE, type Tokens } from '@anteroom/contract';
import { afterAll, expect, test } from 'vitest';
import { createClient } from '../../support/client';
import { mailedCode } from '../../support/mailed-code';
import { createOffice, type Person } from '../../support/office';
import { startServer } from '../../support/server';
import { listen } from '../../support/socket';

const server = await startServer();
afterAll(server.stop);
const office = await createOffice(server);
const anyone = createClient(server.url);

const signIn = ({ email, password }: Person, keep_signed_in?: boolean) =>
  anyone.call('signIn', { body: { email, password, keep_signed_in } });
const holding = (tokens: Tokens) =>
  createClient(server.url, async () => tokens.access_token);
const refresh = ({ refresh_token }: Tokens) =>
  anyone.call('refreshTokens', { body: { refresh_token } });

async function signInDevice(person: Person, keep?: boolean) {
  const tokens = await signIn(person, keep);
  return { ...tokens, ...(await listen(server.url, tokens.access_token)) };
}
type SignedInDevice = Awaited<ReturnType<typeof signInDevice>>;

async function expectEnded(device: SignedInDevice) {
  expect((await holding(device).send('getMe')).status).toBe(401);
  await expect(refresh(device)).rejects.toThrow('401');
  await expect.poll(() => device.socket.connected).toBe(false);
}

async function expectAlive(device: SignedInDevice) {
  expect((await holding(await refresh(device)).send('getMe')).status).toBe(200);
  expect(device.socket.connected).toBe(true);
}

test('an address is read without case or spaces, and the reply holds only the user', async () => {
  const { user } = await signIn({
    ...office.host,
    email: ` ${office.host.email.toUpperCase()} `,
  });
  expect(user).toEqual(await office.host.call('getMe'));
  expect(JSON.stringify(user)).not.toMatch(/argon|session/);
});

test('a wrong password, an unknown address and a deactivated user get one answer', async () => {
  const gone = await office.addPerson('host', 'Gone Away');
  await server.ctx.db
    .updateTable('users')
    .set({ active: false })
    .where('id', '=', gone.id)
    .execute();
  const answers = await Promise.all(
    [
      { email: office.host.email, password: 'not the password' },
      { email: 'nobody@example.com', password: gone.password },
      gone,
    ].map(({ email, password }) =>
      anyone.refusal('signIn', { body: { email, password } }),
    ),
  );
  expect(answers[0]).toMatchObject({
    status: 401,
    code: 'invalid_credentials',
  });
  expect(answers).toEqual(Array(3).fill(answers[0]));
});

test('an access token lasts fifteen minutes', async () => {
  const device = holding(await signIn(office.host));
  server.clock.advance(14 * MINUTE);
  expect((await device.send('getMe')).status).toBe(200);
  server.clock.advance(MINUTE);
  expect((await device.send('getMe')).status).toBe(401);
});

test('refresh tokens rotate: the previous one gives the same successor, and an older one nothing', async () => {
  const first = await signIn(office.host);
  const [second, ...repeats] = await Promise.all([
    refresh(first),
    refresh(first),
    refresh(first),
  ]);
  expect(second.refresh_token).not.toBe(first.refresh_token);
  expect(repeats.map(each => each.refresh_token)).toEqual(
    Array(2).fill(second.refresh_token),
  );

  const third = await refresh(second);
  await expect(refresh(first)).rejects.toThrow('401');
  await expect(
    refresh({
      ...third,
      refresh_token: third.refresh_token.replace('.2.', '.1.'),
    }),
  ).rejects.toThrow('401');
  expect((await refresh(third)).user.id).toBe(office.host.id);
});

test('a refresh token lapses after thirty unused days', async () => {
  let tokens = await signIn(office.host);
  for (let month = 0; month < 2; month++) {
    server.clock.advance(29 * DAY);
    tokens = await refresh(tokens);
  }
  server.clock.advance(30 * DAY);
  await expect(refresh(tokens)).rejects.toThrow('401');
});

test('without "Keep me signed in", twelve hours end it however much it is used', async () => {
  const kept = await signInDevice(office.host, true);
  const brief = await signInDevice(office.host, false);
  server.clock.advance(12 * HOUR - 5 * MINUTE);
  const renewed = { ...brief, ...(await refresh(brief)) };
  server.clock.advance(5 * MINUTE);
  await server.sweep();
  await expectEnded(renewed);
  await expectAlive(kept);
});

test('signing out, through another process, ends that device and no other', async () => {
  const peer = await server.startPeer();
  const [phone, desk] = await Promise.all([
    signInDevice(office.host),
    signInDevice(office.host),
  ]);
  await createClient(peer.url).call('signOut', {
    body: { refresh_token: desk.refresh_token },
  });
  await peer.stop();
  await expectEnded(desk);
  await expectAlive(phone);
});

test('a password change needs the old one, and ends every other device and a mailed reset', async () => {
  const person = await office.addPerson('host', 'Sam Osei');
  const { email } = person;
  const [here, elsewhere] = await Promise.all([
    signInDevice(person),
    signInDevice(person),
  ]);
  await anyone.call('forgotPassword', { body: { email } });
  const { code } = await mailedCode(server, email);
  const new_password = 'a quite new password';

  expect(
    await holding(here).refusal('changePassword', {
      body: { password: 'a wrong one', new_password },
    }),
  ).toMatchObject({
    status: 400,
    fields: { password: 'wrong_password' },
  });
  await holding(here).call('changePassword', {
    body: { password: person.password, new_password },
  });

  await expectEnded(elsewhere);
  await expectAlive(here);
  await expect(signIn(person)).rejects.toThrow('401');
  await expect(
    signIn({ ...person, password: new_password }),
  ).resolves.toHaveProperty('access_token');
  expect(
    await anyone.refusal('resetPassword', {
      body: { email, code, password: new_password },
    }),
  ).toMatchObject({ code: 'wrong_code' });
});

test('a reset ends every other device', async () => {
  const person = await office.addPerson('host', 'Priya Nair');
  const { email } = person;
  const lost = await signInDevice(person);
  await anyone.call('forgotPassword', { body: { email } });
  const { code } = await mailedCode(server, email);
  const tokens = await anyone.call('resetPassword', {
    body: { email, code, password: 'a quite new password' },
  });
  await expectEnded(lost);
  expect((await holding(tokens).call('getMe')).id).toBe(person.id);

  await expect(signIn(person)).rejects.toThrow('401');
  const trail = server.ctx.db
    .selectFrom('audit_entries')
    .select('action')
    .where('actor_id', '=', person.id)
    .orderBy('seq');
  await expect
    .poll(async () => (await trail.execute()).map(entry => entry.action))
    .toEqual(['signed_in', 'password_reset', 'signed_in', 'sign_in_failed']);
});

test('a profile change takes name, phone and language, and nothing else', async () => {
  const person = await office.addPerson('host', 'Dan Whitlock');
  const body = {
    full_name: ' 李明 ',
    phone: '+44 (7700) 900-123',
    language: 'hi',
    role: 'admin',
  } as const;
  expect(await person.call('updateMe', { body })).toMatchObject({
    full_name: '李明',
    phone: '+447700900123',
    language: 'hi',
    role: 'host',
  });
  expect(await person.call('updateMe', { body: { phone: '' } })).toMatchObject({
    full_name: '李明',
    phone: null,
    language: 'hi',
  });
});

test('a password has at most 256 characters, and is stored as Argon2id', async () => {
  const person = await office.addPerson('host', 'Ines Duarte');
  const changeTo = length => ({
    body: { password: person.password, new_password: 'x'.repeat(length) },
  });
  expect(
    (await person.refusal('changePassword', changeTo(257))).fields,
  ).toEqual({ new_password: 'too_long:256' });
  await person.call('changePassword', changeTo(256));

  const { password_hash } = await server.ctx.db
    .selectFrom('users')
    .select('password_hash')
    .where('id', '=', person.id)
    .executeTakeFirstOrThrow();
  expect(password_hash).toMatch(/^\$argon2id\$/);
});
