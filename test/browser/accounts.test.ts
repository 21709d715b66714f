import type { Page } from 'playwright-core';
import { afterAll, afterEach, expect, test } from 'vitest';
import { signIn, startStage } from '../support/browser';
import { button, field } from '../support/desk';
import { mailedCode } from '../support/mailed-code';
import { createOffice } from '../support/office';

const stage = await startStage({ serviceWorkers: 'block' });
afterAll(stage.stop);
afterEach(stage.closePages);
const { server } = stage;
const office = await createOffice(server);
const password = 'correct horse battery';

const myVisits = (page: Page) =>
  page.getByRole('tab', { name: 'Waiting on me' });

async function inviteHost(email: string, full_name: string) {
  await office.admin.call('inviteStaff', {
    body: {
      email,
      full_name,
      role: 'host',
      location_ids: [office.location.id],
    },
  });
  return mailedCode(server, email);
}

test('an invited host gets from the e-mail to My Visits', async () => {
  const { link, code } = await inviteHost(
    'noor+visits@example.com',
    'Noor Aziz',
  );
  const page = await stage.open();
  await page.goto(link);
  expect(await field(page, 'E-mail').inputValue()).toBe(
    'noor+visits@example.com',
  );
  expect(await field(page, 'Code').inputValue()).toBe(code);

  await page.keyboard.type(password);
  await page.keyboard.press('Enter');
  await myVisits(page).waitFor();
  expect(page.url()).not.toContain(code);
});

test('an invitation opened on the desk PC takes over from whoever was signed in', async () => {
  const { link } = await inviteHost('ivo@example.com', 'Ivo Marin');
  const page = await stage.open(office.receptionist);
  await page.goto(link);
  await field(page, 'Your password').fill(password);
  await button(page, 'Accept invitation').click();
  await myVisits(page).waitFor();
  await page.goto('./settings');
  await expect
    .poll(() => page.getByRole('heading', { name: 'Ivo Marin' }).count())
    .toBe(1);
});

test('a forgotten password is reset with the mailed code, which signs other browsers out', async () => {
  const person = await office.addPerson('host', 'Sam Osei');
  const [elsewhere, page] = await Promise.all([
    stage.open(person),
    stage.open(),
  ]);
  await field(page, 'E-mail').fill(person.email);
  await button(page, 'Forgot password?').click();
  await button(page, 'Send code').click();

  await field(page, 'Code').fill('000000');
  await field(page, 'New password').fill(password);
  await button(page, 'Save and continue').click();
  await page.getByText('This code is wrong').waitFor();

  const { code } = await mailedCode(server, person.email);
  await field(page, 'Code').fill(` ${code.toLowerCase()} `);
  await button(page, 'Save and continue').click();
  await myVisits(page).waitFor();

  await signIn(elsewhere, { email: person.email, password });
  await expect.poll(() => myVisits(elsewhere).count()).toBe(1);
});

test('signing out in one tab signs the other out, and signing in brings both back', async () => {
  const first = await stage.open(office.host, { path: 'settings' });
  const second = await first.context().newPage();
  await second.goto('./');
  await myVisits(second).waitFor();

  await button(first, 'Sign out').click();
  await first
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await button(second, 'Sign in').waitFor();

  await signIn(second, office.host);
  await expect.poll(() => myVisits(first).count()).toBe(1);
});
