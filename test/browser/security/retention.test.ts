import { readFile } from 'node:fs/promises';
import { DAY } from '@anteroom/contract';
import type { Page } from 'playwright-core';
import { afterAll, afterEach, expect, test } from 'vitest';
import { startStage } from '../../support/browser';
import { button, field } from '../../support/desk';
import { namesInLog, readLog } from '../../support/log';
import { createOffice } from '../../support/office';
import { readCsv } from '../../support/sheets';

const stage = await startStage({ serviceWorkers: 'block' });
afterEach(stage.closePages);
afterAll(stage.stop);

async function exportRows(page: Page) {
  await button(page, 'Export').click();
  const downloading = page.waitForEvent('download');
  await button(page, 'CSV').click();
  return readCsv(
    await readFile(await (await downloading).path(), 'utf8'),
  ).slice(1);
}

test('retention says what it will remove before it is saved, and the audit trail shows and exports the purge', async () => {
  const { admin, onSite } = await createOffice(stage.server);
  await admin.call('checkOut', {
    params: { id: (await onSite()).id },
    body: {},
  });
  stage.server.clock.advance(10 * DAY);
  const page = await stage.open(admin, { path: 'security/retention' });
  await button(page, /Off: details are kept/).click();
  await page.getByRole('switch').click();
  await page.getByText('No visit is affected today.').waitFor();
  await field(page, 'Days to keep them').fill('7');
  await page.getByText('1 visit will lose its personal details').waitFor();
  expect(await namesInLog(admin)).toEqual(['Amara Okafor']);

  await button(page, 'Save and remove').click();
  await page.getByText('Details are removed after 7 days').waitFor();
  await stage.server.sweep();
  expect(await namesInLog(admin)).toEqual([undefined]);

  await page.goto('./security/audit');
  await page.getByText('Retention set · HQ · Days: 7').waitFor();
  await button(page, /All activity/).click();
  await page.getByRole('radio', { name: /exports and deletes/ }).click();
  expect((await exportRows(page)).map(row => row[3])).toEqual([
    'Retention set',
    'Personal details removed from old visits',
  ]);
});

test('one of two namesakes is ticked, exported and erased', async () => {
  const { admin, onSite } = await createOffice(stage.server);
  for (const email of ['mei@kestrel.example', 'mei@arcus.example']) {
    await onSite({ visitor: { full_name: 'Mei Tanaka', email } });
  }
  const page = await stage.open(admin, { path: 'security/personal-data' });
  await page.getByRole('searchbox').fill('tanaka');
  await page.getByRole('checkbox', { name: /mei@kestrel/ }).click();
  expect((await exportRows(page)).map(row => row[2])).toEqual([
    'mei@kestrel.example',
  ]);

  await button(page, 'Erase').click();
  await page.getByText('will drop off the safety list').waitFor();
  await button(page.getByRole('dialog'), 'Erase').click();
  await page.getByText('Select all (1)').waitFor();
  expect(await readLog(admin)).toMatchObject([
    { visitor: { email: 'mei@arcus.example' } },
  ]);
});
