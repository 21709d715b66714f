import { afterAll, expect, test } from 'vitest';
import { PHONE, startStage } from '../../support/browser';
import { button } from '../../support/desk';
import { askEverything, invitesOf } from '../../support/invites';
import { createOffice } from '../../support/office';
import { readCsv } from '../../support/sheets';

const stage = await startStage({ serviceWorkers: 'block' });
afterAll(stage.stop);

test("a guest's form, filled on their phone, reaches the desk, Visit Detail and the export", async () => {
  const office = await createOffice(stage.server);
  await askEverything(office);
  const { invite, day } = invitesOf(stage.server, office);
  const { url } = await invite();
  const guest = await stage.browser.newPage({ viewport: PHONE });

  await guest.goto(url);
  await guest.getByRole('link', { name: 'Fill in your details ahead' }).click();
  await guest.getByLabel('Emergency number').fill('020 7946 0555');
  await guest.getByLabel('Receipt to').fill('accounts@kestrel.example');
  await guest.getByLabel('Lunch').selectOption('Vegan');
  await guest.getByLabel('I will wear my badge').check();
  const pad = guest.getByRole('img', { name: 'Draw your signature' });
  await pad.dragTo(pad, {
    sourcePosition: { x: 30, y: 90 },
    targetPosition: { x: 250, y: 30 },
  });
  await button(guest, 'Send to reception').click();

  // The page comes back with all of that, the drawing too.
  await guest.getByText('This is required').waitFor();
  await guest.getByLabel('Vehicle plate').fill('KT19 RLM');
  await button(guest, 'Send to reception').click();
  await guest.getByText('Reception has your details').waitFor();

  const desk = await stage.open(office.receptionist);
  await desk.getByRole('tab', { name: /Expected Today/ }).click();
  await button(desk, /^Mei Tanaka.*Ready/).click();
  for (const text of ['KT19 RLM', 'Vegan', 'Form filled in ahead']) {
    await desk.getByText(text).waitFor();
  }

  const file = await office.admin.send('exportVisits', {
    query: { from: day(), to: day(), format: 'csv' },
  });
  const [headings = [], row = []] = readCsv(await file.text());
  expect(
    Object.fromEntries(headings.map((heading, at) => [heading, row[at]])),
  ).toMatchObject({
    'Vehicle plate': 'KT19 RLM',
    'Emergency number': expect.stringContaining('02079460555'),
    'Receipt to': 'accounts@kestrel.example',
    Lunch: 'Vegan',
    'I will wear my badge': 'Yes',
    Confidentiality: expect.stringMatching(/^Signed/),
  });
});
