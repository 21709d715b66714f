import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@anteroom/contract';
import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import { inviteStaff } from '../../../server/src/features/accounts/invitations';
import { createClient } from '../../support/client';
import { mailedCode } from '../../support/mailed-code';
import { createOffice, type Office } from '../../support/office';
import { startServer } from '../../support/server';

const server = await startServer();
afterAll(server.stop);
const office = await createOffice(server);
const anyone = createClient(server.url);
const password = 'correct horse battery';
const newAddress = () => `${randomUUID()}+desk@example.com`;

async function invite(email = newAddress(), by: Office = office) {
  const { id } = await by.addPerson('host', 'Noor <b>Aziz</b>');
  await server.ctx.db
    .updateTable('users')
    .set({ email, password_hash: null })
    .where('id', '=', id)
    .execute();
  const again = () => inviteStaff(server.ctx, server.ctx.db, [id]);
  await again();
  return { id, email, again };
}

async function ask(name: 'signUp' | 'forgotPassword', email: string) {
  const again = () => anyone.call(name, { body: { email } });
  await again();
  return { email, again };
}

describe.each([
  {
    name: 'confirmSignUp',
    screen: 'confirm-sign-up',
    life: 15 * MINUTE,
    begin: () => ask('signUp', newAddress()),
  },
  {
    name: 'resetPassword',
    screen: 'reset-password',
    life: 15 * MINUTE,
    begin: async () =>
      ask('forgotPassword', (await office.addPerson('host', 'Sam Osei')).email),
  },
  {
    name: 'acceptInvitation',
    screen: 'accept-invitation',
    life: 7 * DAY,
    begin: () => invite(),
  },
] as const)('the code for $name', ({ name, screen, life, begin }) => {
  async function issue() {
    const { email, again } = await begin();
    const statusOf = async (code: string) =>
      (
        await anyone.send(name, {
          body: { email, code, password, full_name: 'Sukarno' },
        })
      ).status;
    return { email, again, statusOf, ...(await mailedCode(server, email)) };
  }

  test('comes as text and HTML, with a link to its screen, and is not stored as it is', async () => {
    const { email, mail, link, code } = await issue();
    expect(code).toMatch(/^[^\W_a-z0O1IL]{6}$/);
    expect(mail.html).toContain(code);
    expect(new URL(link).pathname).toBe(`/app/${screen}`);
    expect(new URL(link).searchParams.get('email')).toBe(email);
    const stored =
      await sql`select *, encode(sealed_code, 'escape') from codes`.execute(
        server.ctx.db,
      );
    expect(JSON.stringify(stored.rows)).not.toContain(code);
  });

  test('is read without case, and is good once, even when sent twice at once', async () => {
    const { code, statusOf } = await issue();
    const statuses = await Promise.all([
      statusOf(code.toLowerCase()),
      statusOf(code.toLowerCase()),
    ]);
    expect(statuses.sort()).toEqual([200, 400]);
    expect(await statusOf(code)).toBe(400);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries gives %i', async (length, status) => {
    const { code, statusOf } = await issue();
    expect(
      await Promise.all(Array.from({ length }, () => statusOf('000000'))),
    ).toEqual(Array(length).fill(400));
    expect(await statusOf(code)).toBe(status);
  });

  test('expires', async () => {
    const [early, late] = await Promise.all([issue(), issue()]);
    server.clock.advance(life - MINUTE);
    expect(await early.statusOf(early.code)).toBe(200);
    server.clock.advance(MINUTE);
    expect(await late.statusOf(late.code)).toBe(400);
  });

  test('gives way to a newer one', async () => {
    const { email, code, again, statusOf } = await issue();
    await again();
    expect(await statusOf(code)).toBe(400);
    expect(await statusOf((await mailedCode(server, email)).code)).toBe(200);
  });
});

test('a code serves only its own purpose and address', async () => {
  const { email } = await invite();
  const other = await invite();
  const { code } = await mailedCode(server, email);
  expect(
    await anyone.refusal('resetPassword', { body: { email, code, password } }),
  ).toMatchObject({ code: 'wrong_code' });
  expect(
    await anyone.refusal('acceptInvitation', {
      body: { email: other.email, code, password },
    }),
  ).toMatchObject({ code: 'wrong_code' });
});

test.each(['signUp', 'forgotPassword'] as const)(
  "%s doesn't tell who has an account",
  async name => {
    for (const email of [office.admin.email, newAddress()]) {
      const response = await anyone.send(name, { body: { email } });
      expect([response.status, await response.text()]).toEqual([202, '']);
    }
  },
);

test('signing up again mails no code, and a reset for a stranger mails nothing', async () => {
  await ask('signUp', office.host.email);
  const stranger = await ask('forgotPassword', newAddress());
  await server.settle();
  expect(server.inbox.to(office.host.email)).toMatchObject([
    {
      subject: 'You already have an Anteroom account',
      text: expect.not.stringContaining('code='),
    },
  ]);
  expect(server.inbox.to(stranger.email)).toEqual([]);
});

test("mails are in the reader's language, and names stay text", async () => {
  await office.receptionist.call('updateMe', { body: { language: 'es' } });
  await ask('forgotPassword', office.receptionist.email);
  expect(
    (await mailedCode(server, office.receptionist.email)).mail.subject,
  ).toBe('Restablece tu contraseña de Anteroom');

  const email = newAddress();
  await anyone.call('signUp', { body: { email, language: 'bn' } });
  expect((await mailedCode(server, email)).mail.subject).toBe(
    'আপনার Anteroom কোড',
  );

  expect(
    (await mailedCode(server, (await invite()).email)).mail.html,
  ).toContain('Noor &lt;b&gt;Aziz');
});

test('an address belongs to the organisation whose invitation its owner accepts', async () => {
  const email = newAddress();
  await invite(email);
  const first = await mailedCode(server, email);
  const other = await createOffice(server);
  await invite(email, other);
  const second = await mailedCode(server, email);

  const { user } = await anyone.call('acceptInvitation', {
    body: { email, code: second.code, password },
  });
  expect(user).toMatchObject({ org_id: other.organisation.id, joined: true });
  expect(
    await anyone.refusal('acceptInvitation', {
      body: { email, code: first.code, password },
    }),
  ).toMatchObject({ status: 409, code: 'email_in_use' });
});

test('someone who created an account by mistake can still accept an invitation', async () => {
  const { email } = await ask('signUp', newAddress());
  const withCode = async () => ({
    email,
    password,
    code: (await mailedCode(server, email)).code,
  });
  await anyone.call('confirmSignUp', {
    body: { ...(await withCode()), full_name: 'Noor' },
  });
  const { id } = await invite(email);
  await anyone.call('acceptInvitation', { body: await withCode() });
  expect(
    (await anyone.call('signIn', { body: { email, password } })).user.id,
  ).toBe(id);
});

test("a deactivated person's invitation is refused", async () => {
  const { id, email } = await invite();
  const { code } = await mailedCode(server, email);
  await server.ctx.db
    .updateTable('users')
    .set({ active: false })
    .where('id', '=', id)
    .execute();
  expect(
    await anyone.refusal('acceptInvitation', {
      body: { email, code, password },
    }),
  ).toMatchObject({ code: 'wrong_code' });
});

test('a password that is too short costs no try', async () => {
  const { email } = await invite();
  const { code } = await mailedCode(server, email);
  for (let tries = 0; tries < 6; tries++) {
    expect(
      await anyone.refusal('acceptInvitation', {
        body: { email, code, password: '123456789' },
      }),
    ).toMatchObject({ fields: { password: 'too_short:10' } });
  }
  expect(
    (await anyone.send('acceptInvitation', { body: { email, code, password } }))
      .status,
  ).toBe(200);
});
