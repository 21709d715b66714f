import type { Page } from 'playwright-core';
import { afterAll, afterEach, expect, test } from 'vitest';
import { startStage } from '../../support/browser';
import { createOffice } from '../../support/office';
import { button } from '../../support/desk';

const stage = await startStage({ serviceWorkers: 'block' });
afterEach(stage.closePages);
afterAll(stage.stop);

async function chooseFile(page: Page, content: string) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (
    await chooser
  ).setFiles({
    name: 'staff.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

test('a file is refused, replaced, matched by hand, previewed and imported', async () => {
  const { admin, location } = await createOffice(stage.server);
  const invited = async () =>
    (await admin.call('listStaff', { query: { state: 'invited' } })).items;
  const page = await stage.open(admin, { path: 'staff' });
  await button(page, 'Import').click();

  await chooseFile(page, 'Name;Login\n"Chloé;chloe@example.org');
  await page.getByText('A quotation mark on line 2').waitFor();

  await chooseFile(
    page,
    'Name;Login\nChloé Bäcker;chloe@example.org\nAndré;andre@',
  );
  await button(page, 'Match').click();
  await button(page, /^Login/).click();
  await page.getByRole('radio', { name: 'E-mail' }).click();
  await button(page, 'Done').click();
  await page.getByRole('radio', { name: 'Skipped · 1' }).click();
  await page.getByText('Line 3').waitFor();
  await page.getByRole('switch', { name: 'Send invitations now' }).click();
  expect(await invited()).toEqual([]);

  await button(page, 'Import 1 person').click();
  await button(page, 'Done').click();
  await button(page, /Chloé Bäcker/).waitFor();
  expect(await invited()).toMatchObject([
    { email: 'chloe@example.org', location_ids: [location.id] },
  ]);
});
