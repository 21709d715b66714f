import { afterAll, expect, test } from 'vitest';
import { startStage } from '../../support/browser';
import { button, field } from '../../support/desk';
import { invitesOf, someGuest } from '../../support/invites';
import { createOffice } from '../../support/office';

const stage = await startStage();
afterAll(stage.stop);

test('an invitation for today shows as sent, and the desk expects the guest', async () => {
  const office = await createOffice(stage.server);
  const { email } = someGuest();
  const desk = await stage.open(office.receptionist);
  const host = await stage.open(office.host);

  await button(host, 'Pre-register').click();
  await field(host, 'Full name').fill('Mei Tanaka');
  await field(host, 'E-mail').fill(email);
  // The suggested half hour is tomorrow's, if this runs just before midnight.
  await host
    .getByLabel('Date', { exact: true })
    .fill(invitesOf(stage.server, office).day());
  await host.getByLabel('Start', { exact: true }).fill('23:30');
  await button(host, 'Send invitation').click();

  await host.getByText(/^Sent · /).waitFor();
  expect(stage.server.inbox.to(email)).toHaveLength(1);

  await desk.getByRole('tab', { name: /Expected Today/ }).click();
  await button(desk, 'Check in Mei Tanaka').click();
  await host.getByText('On site', { exact: true }).waitFor();
});
