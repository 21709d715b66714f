import { afterAll, beforeAll, expect, test } from 'vitest';
import { startStage, type Stage } from '../../support/browser';
import { button, chooseHost, field, heading } from '../../support/desk';
import { createOffice } from '../../support/office';

let stage: Stage;
beforeAll(async () => {
  stage = await startStage();
});
afterAll(() => stage.stop());

// A page can't link to a browser's settings, so it says where they are. test/app/scan.test.tsx presses the phone's link.
test('with the camera denied, scanning explains how to allow it and the form still works', async () => {
  const office = await createOffice(stage.server);
  // Chromium denies every permission that is not in this list.
  const desk = await stage.open(office.receptionist, {
    path: 'desk/walk-in',
    permissions: ['notifications'],
  });
  await field(desk, 'Full name').fill('Mei Tanaka');

  await button(desk, 'Scan ID/card').click();

  const sheet = desk.getByRole('dialog');
  await sheet.getByText('Camera access is off').waitFor();
  await sheet.getByText(/Open the site settings/).waitFor();
  await button(sheet, 'Enter manually').click();
  await field(desk, 'Company').fill('Kestrel Labs');
  await chooseHost(desk, 'Lena Fischer');
  await button(desk, 'Alert host').click();
  await heading(desk, 'Waiting for host').waitFor();
  expect(
    (await office.admin.call('listVisits', { query: {} })).items,
  ).toMatchObject([
    { visitor: { full_name: 'Mei Tanaka', company: 'Kestrel Labs' } },
  ]);
});
