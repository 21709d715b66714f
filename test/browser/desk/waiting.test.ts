import { MINUTE } from '@anteroom/contract';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { signIn, startStage, type Stage } from '../../support/browser';
import { button, chooseHost, heading, onSiteCard } from '../../support/desk';
import { createOffice, type Office } from '../../support/office';

let stage: Stage;
let office: Office;
beforeAll(async () => {
  stage = await startStage({ serviceWorkers: 'block' });
  return stage.stop;
});
beforeEach(async () => {
  office = await createOffice(stage.server);
  return stage.closePages;
});

const read = (id: string) => office.admin.call('getVisit', { params: { id } });

test("a decision made while the desk's socket is down still arrives", async () => {
  const { id } = await office.walkIn();
  const desk = await stage.open(office.receptionist);
  await desk.routeWebSocket(/socket\.io/, socket => socket.close());
  await desk.goto(`./desk/waiting/${id}`);
  await heading(desk, 'Waiting for Lena Fischer').waitFor();

  await office.host.call('decideVisit', {
    params: { id },
    body: { decision: 'accept' },
  });

  // Well before the refresh that comes each minute.
  await expect.poll(() => heading(desk, 'Accepted').isVisible()).toBe(true);
  await button(desk, 'Next visitor').click();
  await desk.getByText('Reconnecting').waitFor();
  await onSiteCard(desk, 'Amara Okafor').waitFor();
});

test('Desk Home announces a rejection, whose reason shows only on request', async () => {
  const { id } = await office.walkIn();
  const desk = await stage.open(office.receptionist);
  await desk.getByText('Waiting for Lena Fischer').waitFor();

  await office.host.call('decideVisit', {
    params: { id },
    body: { decision: 'reject', reason: 'A cold caller' },
  });

  await desk.getByText('Amara Okafor was rejected').waitFor();
  await button(desk, /^Amara Okafor.*Rejected/).click();
  await heading(desk, 'Rejected').waitFor();
  expect(await desk.getByText('A cold caller').count()).toBe(0);
  await button(desk, 'Show reason').click();
  await desk.getByText('A cold caller').waitFor();
});

test('an administrator who never opened Desk Home hears of their own walk-in', async () => {
  const { id } = await office.admin.call('registerWalkIn', {
    body: office.walkInBody(),
  });
  const page = await stage.open();
  await Promise.all([
    page.waitForResponse(/status=pending/),
    signIn(page, office.admin),
  ]);
  await button(page, 'Pending approvals: 1').waitFor();

  await office.host.call('decideVisit', {
    params: { id },
    body: { decision: 'reject' },
  });

  await page.getByText('Amara Okafor was rejected').waitFor();
  await button(page, 'Desk').click();
  await button(page, 'Dismiss: Amara Okafor').click();
  await expect.poll(() => button(page, /^Amara Okafor/).count()).toBe(0);
});

test('the desk reminds, changes the host, asks the administrators and cancels', async () => {
  const sam = await office.addPerson('host', 'Sam Osei');
  const { id } = await office.walkIn();
  const desk = await stage.open(office.receptionist, {
    path: `desk/waiting/${id}`,
  });

  await button(desk, 'Remind host').click();
  await desk.getByText('Host reminded').waitFor();
  await button(desk, 'Change host').click();
  await chooseHost(desk, 'Sam Osei');
  await button(desk, 'Alert host').click();
  await heading(desk, 'Waiting for Sam Osei').waitFor();
  await button(desk, 'Ask administrators to decide').click();
  await desk.getByText('Administrators asked').waitFor();
  await button(desk, 'Cancel visit').click();
  await desk.getByRole('radio', { name: 'Visitor left' }).click();
  await button(desk.getByRole('dialog'), 'Cancel visit').click();

  await heading(desk, 'Cancelled').waitFor();
  expect(await read(id)).toMatchObject({
    status: 'cancelled',
    host_id: sam.id,
    cancel_note: 'Visitor left',
  });
});

test('a checkout is undone from its message', async () => {
  const { id } = await office.onSite();
  const desk = await stage.open(office.receptionist);

  await button(desk, 'Check out Amara Okafor').click();
  await onSiteCard(desk, 'Amara Okafor').waitFor({ state: 'detached' });
  await button(desk, 'Undo').click();

  await onSiteCard(desk, 'Amara Okafor').click();
  await desk.getByText('Checkout undone').waitFor();
  expect((await read(id)).status).toBe('checked_in');
});

test("with no reload, five minutes bring Call host and the location's midnight an overdue checkout", async () => {
  office = await createOffice(stage.server, { timezone: 'Asia/Kolkata' });
  const beforeMidnight = '2031-03-03T23:57:00+05:30';
  stage.server.clock.set(beforeMidnight);
  const { id } = await office.onSite({ visitor: { full_name: 'Mei Tanaka' } });
  await office.walkIn();
  const desk = await stage.open();
  await desk.clock.install({ time: beforeMidnight });
  await desk.reload();
  await signIn(desk, office.receptionist);
  await onSiteCard(desk, 'Mei Tanaka.*On site').waitFor();
  await button(desk, /^Amara Okafor.*Pending/).waitFor();

  stage.server.clock.advance(6 * MINUTE);
  await desk.clock.fastForward(6 * MINUTE);

  await button(desk, /^Amara Okafor.*Call host/).waitFor();
  await onSiteCard(desk, 'Mei Tanaka.*Overdue checkout').waitFor();
  await button(desk, 'Check out Mei Tanaka').click();
  const sheet = desk.getByRole('dialog', {
    name: 'When did Mei Tanaka leave?',
  });
  await sheet.getByLabel('Time').fill('17:00');
  await button(sheet, 'Check out').click();
  await sheet.getByText('between the check-in and now').waitFor();
  await sheet.getByLabel('Time').fill('23:59');
  await button(sheet, 'Check out').click();
  await expect
    .poll(async () => (await read(id)).checked_out_at)
    .toBe('2031-03-03T18:29:00.000Z');
});
