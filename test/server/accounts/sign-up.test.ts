import { afterAll, expect, test } from 'vitest';
import { createClient } from '../../support/client';
import { mailedCode } from '../../support/mailed-code';
import { startServer } from '../../support/server';

const server = await startServer({ settings: { signUp: 'first' } });
afterAll(server.stop);
const anyone = createClient(server.url);

async function createAccount(email: string) {
  await anyone.call('signUp', { body: { email } });
  const { code } = await mailedCode(server, email);
  const tokens = await anyone.call('confirmSignUp', {
    body: {
      email,
      code,
      full_name: 'Alex Kovac',
      password: 'correct horse battery',
    },
  });
  return createClient(server.url, async () => tokens.access_token);
}

test('by default one organisation is created, even in a race, and sign-up then closes', async () => {
  expect(await anyone.call('getSignInOptions')).toEqual({ sign_up_open: true });
  const [alex, kim] = await Promise.all([
    createAccount('alex@example.com'),
    createAccount('kim@example.com'),
  ]);
  expect(await alex.refusal('listLocations')).toMatchObject({ status: 403 });

  const body = {
    name: 'Test Org',
    location: { name: 'HQ', timezone: 'Asia/Kolkata' },
  };
  const replies = await Promise.all(
    [alex, kim].map(each => each.send('createOrganisation', { body })),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([201, 403]);

  const founder = replies[0]?.ok ? alex : kim;
  const { items } = await founder.call('listLocations');
  expect(items).toMatchObject([body.location]);
  expect(await founder.call('getMe')).toMatchObject({
    role: 'admin',
    location_ids: [items[0]?.id],
  });
  expect(await founder.refusal('createOrganisation', { body })).toMatchObject({
    status: 409,
  });

  expect(await anyone.call('getSignInOptions')).toEqual({
    sign_up_open: false,
  });
  expect(
    await anyone.refusal('signUp', { body: { email: 'late@example.com' } }),
  ).toMatchObject({ code: 'sign_up_closed' });
});
