import type { Page } from 'playwright-core';
import { afterAll, expect, onTestFinished, afterEach, test } from 'vitest';
import { startStage } from '../../support/browser';
import { button, field, onSiteCard } from '../../support/desk';
import { askEverything, invitesOf, qrImageOf } from '../../support/invites';
import { createOffice } from '../../support/office';
import { launchCameraOn } from '../../support/qr-camera';

const stage = await startStage({ serviceWorkers: 'block' });
afterAll(stage.stop);
afterEach(stage.closePages);

/** As a hand scanner does: into whatever has the focus. */
async function typeCode(desk: Page, code: string) {
  await field(desk, 'Hand scanner or pasted code').waitFor();
  await desk.keyboard.type(`${code}\n`);
}

test("the mail's own image, held to the camera, puts the guest on site with one request", async () => {
  const office = await createOffice(stage.server);
  const { invite, mailsOf } = invitesOf(stage.server, office);
  const [mail] = await mailsOf(await invite());
  const browser = await launchCameraOn(stage, qrImageOf(mail)!.content);
  onTestFinished(() => browser.close());
  const desk = await stage.open(office.receptionist, {
    browser,
    permissions: ['camera'],
  });
  const scans: string[] = [];
  desk.on('request', request => {
    if (request.url().endsWith('/check-ins')) scans.push(request.url());
  });

  await button(desk, 'Scan QR').first().click();
  await desk.getByText('Here to see Lena Fischer').waitFor();
  // The code stays in view for a second more.
  const played = () =>
    desk
      .locator('video')
      .evaluate((video: HTMLVideoElement) => video.currentTime);
  const shownAt = await played();
  await expect.poll(played).toBeGreaterThan(shownAt + 1);
  expect(scans).toHaveLength(1);
  expect(await desk.getByText('Checked in', { exact: true }).isVisible()).toBe(
    true,
  );

  await button(desk, 'Back').click();
  await onSiteCard(desk, 'Mei Tanaka').waitFor();
  await expect
    .poll(() => stage.server.inbox.to(office.host.email))
    .toHaveLength(1);
});

test('a wrong code, a right one, and the right one again to leave, all on one screen', async () => {
  const office = await createOffice(stage.server);
  const { id, code } = await invitesOf(stage.server, office).invite();
  const desk = await stage.open(office.receptionist, { path: 'scan' });

  await typeCode(desk, 'https://example.com/menu');
  await desk.getByText("This isn't a valid invitation").waitFor();
  await button(desk, 'Dismiss').focus();
  await typeCode(desk, code);
  await desk.getByText('Checked in', { exact: true }).waitFor();
  await typeCode(desk, code);
  await button(desk, 'Check out').click();

  await desk.getByText('Ready for a code').waitFor();
  const visit = await office.admin.call('getVisit', { params: { id } });
  expect(visit.status).toBe('checked_out');
});

test('in place of the tick, the desk gets the answers that are missing', async () => {
  const office = await createOffice(stage.server);
  await askEverything(office);
  const { code } = await invitesOf(stage.server, office).invite();
  const desk = await stage.open(office.receptionist, { path: 'scan' });
  await typeCode(desk, code);
  expect(await field(desk, 'Vehicle plate').inputValue()).toBe('');
});
