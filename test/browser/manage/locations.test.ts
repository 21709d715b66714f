import { afterAll, afterEach, expect, test } from 'vitest';
import { startStage } from '../../support/browser';
import { createOffice } from '../../support/office';
import { button, field, heading } from '../../support/desk';

const stage = await startStage({ serviceWorkers: 'block' });
afterEach(stage.closePages);
afterAll(stage.stop);

test('a location is added, archived, restored and deleted', async () => {
  const { admin } = await createOffice(stage.server);
  const saved = async () => (await admin.call('listLocations')).items;
  const page = await stage.open(admin, { path: 'locations' });
  await button(page, 'Add location').click();
  await field(page, 'Name').fill('Depot');
  await field(page, 'Arrival notes').fill('Gate 3\nBring boots');
  await button(page, 'Save').click();

  await button(page, /^Depot/).click();
  await button(page, /^Archive location/).click();
  await button(page, /^Restore location/).waitFor();
  expect((await saved())[0]).toMatchObject({
    name: 'Depot',
    timezone: 'Europe/London',
    arrival_notes: 'Gate 3\nBring boots',
    archived: true,
  });

  await button(page, /^Restore location/).click();
  await button(page, /^Archive location/).waitFor();
  await field(page, 'Name').fill('Half a new name');
  await button(page, 'Delete location').click();
  await button(page, 'Delete').click();
  await heading(page, 'Locations').waitFor();
  expect(await saved()).toMatchObject([{ name: 'HQ' }]);
});

test('a location with a visitor says why it can be neither archived nor deleted', async () => {
  const { admin, location, onSite } = await createOffice(stage.server);
  await onSite();
  const page = await stage.open(admin, { path: `locations/${location.id}` });

  await page.getByText('Not while 1 visitor is on site').waitFor();
  expect(await button(page, /^(Archive|Delete) location/).count()).toBe(0);
});
