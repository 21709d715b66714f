import type { Page } from 'playwright-core';
import { afterAll, expect, afterEach, test } from 'vitest';
import { startStage } from '../../support/browser';
import { button, field } from '../../support/desk';
import { invitesOf, someGuest } from '../../support/invites';
import { createOffice } from '../../support/office';

const stage = await startStage({ serviceWorkers: 'block' });
afterAll(stage.stop);
afterEach(stage.closePages);

async function addFile(page: Page, csv: string) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'CSV or Excel').click();
  const chooser = await choosing;
  await chooser.setFiles({
    name: 'guests.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv),
  });
}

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
  await addFile(
    host,
    'Name;E-Mail\nJonas Berg;jo@fjord.example\nMei Tanaka;mei@kestrel.example',
  );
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

test('misread columns are corrected, for the guests last added alone', async () => {
  const office = await createOffice(stage.server);
  const host = await stage.open(office.host, { path: 'pre-register' });
  async function match(column: RegExp, meaning: string) {
    await button(host, /^Columns/).click();
    await button(host, column).click();
    await host.getByRole('radio', { name: meaning, exact: true }).click();
    await button(host, 'Done').click();
  }

  await host.getByRole('tab', { name: 'Group' }).click();
  await field(host, 'Guests').fill(
    'Name\tE-mail\tSent by\nMei Tanaka\tmei@kestrel.example\tKestrel Labs',
  );
  await button(host, 'Add to list').click();
  await match(/^Sent by/, 'Company');
  await button(host, /^Mei Tanaka.*Kestrel Labs/).waitFor();
  await addFile(
    host,
    'Name,Who comes,E-mail\nYear-end audit,Jonas Berg,jo@fjord.example',
  );
  await button(host, /^Year-end audit/).waitFor();
  await match(/^Who comes/, 'Name');

  // Reading the file again would undo an edit by hand.
  await button(host, /^Jonas Berg/).click();
  await field(host, 'Company').fill('Fjord Audit');
  await button(host, 'Done').click();
  await button(host, /^Columns/).waitFor({ state: 'detached' });
  await button(host, 'Send 2 invitations').click();

  await host.getByText('0 of 2 arrived').waitFor();
  const { items } = await office.host.call('listVisits', { query: {} });
  expect(
    items
      .map(({ visitor }) => `${visitor?.full_name}, ${visitor?.company}`)
      .sort(),
  ).toEqual(['Jonas Berg, Fjord Audit', 'Mei Tanaka, Kestrel Labs']);
});

test('a visit moved to a night shift says that it ends next day, and keeps its code', async () => {
  const office = await createOffice(stage.server, { timezone: 'UTC' });
  const { invite, passOf, mailsOf, day } = invitesOf(stage.server, office);
  const visit = await invite({ date: day(1), start: '09:00', end: '10:00' });
  const host = await stage.open(office.host, { path: `invites/${visit.id}` });
  const sheet = host.getByRole('dialog');

  await button(host, 'Reschedule').click();
  await sheet.getByLabel('Date').fill(day(2));
  await sheet.getByLabel('Start').fill('22:00');
  await sheet.getByText('23:00', { exact: true }).waitFor();
  expect(await sheet.getByText('Next day').count()).toBe(0);
  await sheet.getByLabel('End', { exact: true }).fill('06:00');
  await sheet.getByText('Next day').waitFor();
  await button(sheet, 'Save and send').click();

  await host.getByText('22:00–06:00').waitFor();
  expect(
    await office.host.call('getVisit', { params: { id: visit.id } }),
  ).toMatchObject({
    scheduled_start: `${day(2)}T22:00:00.000Z`,
    scheduled_end: `${day(3)}T06:00:00.000Z`,
  });
  expect((await passOf(visit)).code).toBe(visit.code);
  expect(await mailsOf(visit)).toHaveLength(2);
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
