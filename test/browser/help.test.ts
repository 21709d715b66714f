import type { Page } from 'playwright-core';
import { afterAll, afterEach, expect, test } from 'vitest';
import { PHONE, WIDE, startStage } from '../support/browser';
import { createOffice } from '../support/office';

const stage = await startStage();
afterEach(stage.closePages);
afterAll(stage.stop);
const office = await createOffice(stage.server);

const button = (page: Page, name: string) => page.getByRole('button', { name });
const article = (page: Page) => page.getByRole('article').innerText();

test('on a wide screen a found topic opens beside the list, at an address of its own', async () => {
  const page = await stage.open(office.admin, { viewport: WIDE, path: 'help' });
  expect(await article(page)).toContain('Set up your workplace');

  await page.getByLabel('Search the guides').fill('badge');
  await button(page, 'Print a badge').click();
  await page.waitForURL('**/help/badges');

  await page.setViewportSize(PHONE);
  await page.getByLabel('Search the guides').waitFor({ state: 'detached' });
  await page.setViewportSize(WIDE);
  expect(await page.getByLabel('Search the guides').inputValue()).toBe('badge');
  expect(await button(page, 'Read the dashboard').count()).toBe(0);

  await page.reload();
  expect(await article(page)).toContain('Choose Print badge.');
});

test("a host who follows a link to an administrator's topic gets their own list", async () => {
  const page = await stage.open(office.host, { path: 'help/export' });
  await page.getByText("That topic isn't in your guides").waitFor();
  expect(await button(page, 'Accept or reject a visitor').count()).toBe(1);
  expect(await page.getByText('Export visits').count()).toBe(0);
});

test('a guide that was never opened can be read with the server halted', async () => {
  const page = await stage.open(office.receptionist);
  await page.evaluate('navigator.serviceWorker.ready.then(() => {})');
  await stage.server.halt();

  await page.goto('./settings');
  await button(page, 'Help guides').click();
  await button(page, 'Register a walk-in').click();
  expect(await article(page)).toContain('On Desk, choose New walk-in.');

  await page.goBack();
  await button(page, 'When there is no connection').click();
  await page.waitForURL('**/help/offline');
  await page.reload();
  expect(await article(page)).toContain('What still works');
});
