import { MINUTE } from '@anteroom/contract';
import type { Page } from 'playwright-core';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import { createLocalPushChannel } from '../../../dev/push/local-push-channel';
import { createServices } from '../../../src/services/services';
import { createMemoryDevice } from '../../app/support/memory-device';
import { linkIn } from '../../support/alerts';
import { startStage, type Stage } from '../../support/browser';
import { button, fillWalkIn, heading, onSiteCard } from '../../support/desk';
import { createOffice, type Office } from '../../support/office';

const pushChannel = createLocalPushChannel('phone');
let stage: Stage;
let office: Office;
let desk: Page;

beforeAll(async () => {
  stage = await startStage({ push: { send: pushChannel.deliver } });
});
beforeEach(async () => {
  office = await createOffice(stage.server);
  desk = await stage.open(office.receptionist);
});
afterEach(() => stage.closePages());
afterAll(() => stage.stop());

async function submitWalkIn() {
  await fillWalkIn(desk, 'Amara Okafor', 'Lena Fischer');
  await button(desk, 'Alert host').click();
  await heading(desk, 'Waiting for host').waitFor();
}

async function expectAcceptedAtDesk() {
  await heading(desk, 'Accepted').waitFor();
  await desk.goto('./desk');
  await expect.poll(() => onSiteCard(desk, 'Amara Okafor').count()).toBe(1);
}

test('with the app open, Accept on the banner admits the visitor', async () => {
  const host = await stage.open(office.host, { path: 'settings' });
  await submitWalkIn();
  const banner = host.getByRole('alert').filter({ hasText: 'is at HQ' });
  await desk.getByText('Alerted in the app').waitFor();

  await banner.getByRole('button', { name: 'Accept Amara Okafor' }).click();
  await expectAcceptedAtDesk();
  await banner.waitFor({ state: 'detached' });
});

test('with the app closed, a push shows a notification whose Accept admits the visitor', async () => {
  const phone = createMemoryDevice({ pushChannel });
  const lastUse = createServices(phone, stage.server.url);
  const close = lastUse.alerts.start();
  const { email, password } = office.host;
  const tokens = await lastUse.api.call('signIn', {
    body: { email, password },
  });
  await lastUse.session.begin(tokens, true);
  await expect
    .poll(async () => (await office.host.call('getMe')).push_registered)
    .toBe(true);
  close();
  phone.attention.inUse.set(false);
  // Long enough for the access token to have expired.
  stage.server.clock.advance(20 * MINUTE);

  // All that index.js runs when the system wakes a closed app: no screen and no socket.
  onTestFinished(createServices(phone, stage.server.url).alerts.start());
  await submitWalkIn();
  await expect.poll(phone.notifications.inDrawer).toMatchObject([
    {
      title: 'Amara Okafor',
      actions: [{ label: 'Accept' }, { label: 'Reject' }],
    },
  ]);

  const [id = ''] = await phone.notifications.shownIds();
  await phone.notifications.press(id, 'accept');
  await expectAcceptedAtDesk();
  expect(phone.notifications.inDrawer()).toEqual([]);
});

test("with no app at all, the e-mail's page admits the visitor", async () => {
  await submitWalkIn();
  await desk.getByText('E-mail sent').waitFor();

  const page = await stage.open();
  await page.goto(
    linkIn(stage.server.inbox.to(office.host.email)[0], 'Accept'),
  );
  await button(page, 'Accept').click();
  await heading(page, 'Accepted').waitFor();
  await expectAcceptedAtDesk();
});
