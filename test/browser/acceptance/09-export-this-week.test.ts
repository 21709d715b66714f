import { readFile } from 'node:fs/promises';
import { afterAll, expect, test } from 'vitest';
import { startStage } from '../../support/browser';
import { button } from '../../support/desk';
import { named } from '../../support/log';
import { createOffice } from '../../support/office';
import { readCsv } from '../../support/sheets';

const stage = await startStage();
afterAll(stage.stop);

test("this week's CSV has a header and its three visits, in the location's time", async () => {
  const office = await createOffice(stage.server, { timezone: 'Asia/Tokyo' });
  for (const [name, instant] of [
    ['Last Sunday', '2031-03-02T14:30:00Z'],
    ['Mei Tanaka', '2031-03-02T23:15:00Z'],
    ['Zoë Müller', '2031-03-04T01:00:00Z'],
    ['李明', '2031-03-05T07:45:00Z'],
  ]) {
    stage.server.clock.set(instant);
    await office.onSite(named(name));
  }
  const page = await stage.open(office.admin);

  await button(page, 'Log').click();
  await button(page, 'Export').click();
  await page.getByText('4 visits will be exported').waitFor();
  await button(page, 'Dates: Any date').click();
  await page.getByRole('radio', { name: 'This week' }).click();
  await page.getByText('3 visits will be exported').waitFor();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export CSV').click(),
  ]);

  expect(download.suggestedFilename()).toMatch(/^visits-[\d-]+\.csv$/);
  const rows = readCsv(await readFile(await download.path(), 'utf8'));
  expect(rows.map(row => [row[0], row[8]])).toEqual([
    ['Visitor name', 'Check-in time'],
    ['Mei Tanaka', '2031-03-03 08:15'],
    ['Zoë Müller', '2031-03-04 10:00'],
    ['李明', '2031-03-05 16:45'],
  ]);
});
