import { afterAll, expect, afterEach, test } from 'vitest';
import { startStage } from '../../support/browser';
import { button, field } from '../../support/desk';
import { invitesOf, someGuest } from '../../support/invites';
import { createOffice } from '../../support/office';

const stage = await startStage();
afterAll(stage.stop);
afterEach(stage.closePages);

test('a pasted To line and a file become a group, whose arrivals are counted live', async () => {
  const office = await createOffice(stage.server);
  const { passOf, scan, day } = invitesOf(stage.server, office);
  const host = await stage.open(office.host, { path: 'pre-register' });

  await host.getByRole('tab', { name: 'Group' }).click();
  await field(host, 'Guests').fill(
    'Mei Tanaka <mei@kestrel.example>; Ana Souza <ana@verde>',
  );
  await button(host, 'Add to list').click();
  await button(host, /^Ana Souza.*Enter an e-mail address/).click();
  await field(host, 'E-mail').fill('ana@verde.example');
  await button(host, 'Done').click();
  const choosing = host.waitForEvent('filechooser');
  await button(host, 'CSV or Excel').click();
  await (
    await choosing
  ).setFiles({
    name: 'guests.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(
      'Name;E-Mail\nJonas Berg;jo@fjord.example\nMei Tanaka;mei@kestrel.example',
    ),
  });
  await host.getByLabel('Date', { exact: true }).fill(day());
  await host.getByLabel('Start', { exact: true }).fill('23:30');
  await button(host, 'Send 3 invitations').click();

  await host.getByText('0 of 3 arrived').waitFor();
  await host.getByText('Sent. Each guest has their own code.').waitFor();
  expect(stage.server.inbox.to('ana@verde.example')).toHaveLength(1);
  const { items } = await office.host.call('listInvites');
  await scan((await passOf(items[0]!)).code);
  await host.getByRole('heading', { name: '1 of 3 arrived' }).waitFor();
});

test('a weekly guest is invited again from a past visit, and one date is cancelled alone', async () => {
  const office = await createOffice(stage.server);
  const visitor = someGuest();
  const { id } = await office.onSite({ visitor });
  await office.receptionist.call('checkOut', { params: { id } });
  const host = await stage.open(office.host, { path: `visits/${id}` });

  await button(host, 'Invite again').click();
  await button(host, /^Repeat:/).click();
  await host.getByRole('radio', { name: 'Weekly' }).click();
  await button(host, 'Send invitation').click();
  await host.getByText('This is 1 of 5').waitFor();
  await button(host, 'Cancel this date').click();
  await button(host, 'Yes, cancel').click();
  await host.getByRole('dialog').waitFor({ state: 'detached' });

  const { items } = await office.host.call('listVisits', {
    query: { status: 'invited' },
  });
  expect(items.map(visit => visit.visitor?.email)).toEqual(
    Array(4).fill(visitor.email),
  );
});

test('a failed mail says why, and a corrected address gets the invitation', async () => {
  const office = await createOffice(stage.server);
  const [wrong, right] = [someGuest(), someGuest()];
  stage.server.inbox.refused.set(wrong.email, 550);
  const { id } = await invitesOf(stage.server, office).invite({
    visitor: wrong,
  });
  const host = await stage.open(office.host, { path: `invites/${id}` });

  await host
    .getByText('Failed: the mail server refused this address')
    .waitFor();
  await button(host, 'Edit e-mail').click();
  await field(host, 'E-mail').fill(right.email);
  await button(host, 'Save and send').click();

  await host.getByText(/^Sent · /).waitFor();
  expect(stage.server.inbox.to(right.email)).toHaveLength(1);
});

test('an edit after a lost reply invites no one twice, and stays in the form', async () => {
  const { host: inviter } = await createOffice(stage.server);
  const page = await stage.open(inviter, {
    path: 'pre-register',
    serviceWorkers: 'block',
  });
  await page.route('**/invites', async route => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.fulfill({ status: 504 });
  });
  await field(page, 'Full name').fill('Mei Tanaka');
  await field(page, 'E-mail').fill('mei@kestrel.example');
  await button(page, 'Send invitation').click();
  await page.getByText('took too long').waitFor();
  await page.unroute('**/invites');

  await field(page, 'Company').fill('Kestrel Labs');
  await button(page, 'Send invitation').click();
  await page.getByText('Check this invitation').waitFor();
  await button(page, 'Resend').waitFor();
  await button(page, 'Back').click();

  expect(await field(page, 'Company').inputValue()).toBe('Kestrel Labs');
  const { items } = await inviter.call('listVisits', { query: {} });
  expect(items).toHaveLength(1);
});
