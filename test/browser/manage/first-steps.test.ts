import { afterAll, expect, test } from 'vitest';
import { startStage } from '../../support/browser';
import { createClient } from '../../support/client';
import { button, heading } from '../../support/desk';
import { mailedCode } from '../../support/mailed-code';

const stage = await startStage({ serviceWorkers: 'block' });
afterAll(stage.stop);

test("a new organisation's first steps tick off, and then go away", async () => {
  const { server } = stage;
  const login = {
    email: 'founder@northwind.example',
    password: 'a long enough password',
  };
  const anyone = createClient(server.url);
  await anyone.call('signUp', { body: login });
  const { code } = await mailedCode(server, login.email);
  const tokens = await anyone.call('confirmSignUp', {
    body: { ...login, code, full_name: 'Fay Founder' },
  });
  const admin = createClient(server.url, async () => tokens.access_token);
  const { location, user } = await admin.call('createOrganisation', {
    body: { name: 'Northwind', location: { name: 'HQ', timezone: 'UTC' } },
  });

  const page = await stage.open(login);
  await heading(page, 'First steps · 0 of 3').waitFor();
  await button(page, /^Check the form/).click();
  await button(page, 'Add field').waitFor();
  await button(page, 'Back').click();
  await heading(page, 'First steps · 1 of 3').waitFor();

  await admin.call('inviteStaff', {
    body: {
      email: 'sam@northwind.example',
      full_name: 'Sam Osei',
      role: 'host',
    },
  });
  await admin.call('registerWalkIn', {
    body: {
      location_id: location.id,
      host_id: user.id,
      purpose: 'Trial',
      visitor: { full_name: 'Amara Okafor' },
    },
  });

  await page.getByText('First steps').waitFor({ state: 'detached' });
  expect((await admin.call('getFirstSteps')).done).toHaveLength(3);
});
