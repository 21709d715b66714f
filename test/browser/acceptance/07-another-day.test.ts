import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startStage } from '../../support/browser';
import { button, field } from '../../support/desk';
import { invitesOf, qrImageOf } from '../../support/invites';
import { createOffice } from '../../support/office';
import { launchCameraOn } from '../../support/qr-camera';

const stage = await startStage();
afterAll(stage.stop);

test("tomorrow's code is refused today, and its status stays", async () => {
  const office = await createOffice(stage.server);
  const { invite, mailsOf, day } = invitesOf(stage.server, office);
  const visit = await invite({ date: day(1) });
  const [mail] = await mailsOf(visit);
  const browser = await launchCameraOn(stage, qrImageOf(mail)!.content);
  onTestFinished(() => browser.close());

  const desk = await stage.open(office.receptionist, {
    browser,
    path: 'scan',
    permissions: ['camera'],
  });

  await desk.getByText('This invitation is for another day').waitFor();
  const after = await office.admin.call('getVisit', {
    params: { id: visit.id },
  });
  expect(after.status).toBe('invited');

  await button(desk, 'Register as a walk-in').click();
  expect(await field(desk, 'Full name').inputValue()).toBe('Mei Tanaka');
});
