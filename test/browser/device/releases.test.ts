import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, expect, test } from 'vitest';
import { builtBrowserApp } from '../../../server/src/platform/http';
import { startStage } from '../../support/browser';
import { BROWSER_APP } from '../../support/build-browser-app';
import { button, heading } from '../../support/desk';
import { createOffice } from '../../support/office';

const folder = mkdtempSync(join(tmpdir(), 'anteroom-release-'));
cpSync(BROWSER_APP, folder, { recursive: true });
const stage = await startStage({ browserApp: builtBrowserApp(folder) });
afterEach(stage.closePages);
afterAll(async () => {
  await stage.stop();
  rmSync(folder, { recursive: true });
});

/** Gives every script a new name, as a new build does. */
function deployNextRelease() {
  const renamed = (text: string) =>
    text.replace(/(-[\w-]{8})\.js\b/g, '$1-next.js');
  for (const name of readdirSync(folder, {
    recursive: true,
    encoding: 'utf8',
  })) {
    const file = join(folder, name);
    if (/\.js\.(br|gz)$/.test(name)) rmSync(file);
    if (!/\.(js|html)$/.test(name)) continue;
    writeFileSync(file, renamed(readFileSync(file, 'utf8')));
    renameSync(file, join(folder, renamed(name)));
  }
}

test('Sign in needs under 450 kB, all from our own server', async () => {
  const page = await stage.open();
  await button(page, 'Sign in').waitFor();
  const fetched = await page.evaluate<{ name: string; transferSize: number }[]>(
    `document.fonts.ready.then(() => performance.getEntriesByType('resource').map(entry => entry.toJSON()))`,
  );
  const bytes = fetched.reduce((sum, file) => sum + file.transferSize, 0);
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThan(450_000);
  expect(
    fetched.filter(file => !file.name.startsWith(stage.server.url)),
  ).toEqual([]);
});

test('an insecure address shows one page that says so', async () => {
  const page = await stage.open();
  await page.route('http://office.test/**', async route => {
    const { pathname } = new URL(route.request().url());
    await route.fulfill({
      response: await page.request.get(stage.server.url + pathname),
    });
  });
  await page.goto('http://office.test/app/');
  await heading(page, 'Anteroom needs a secure address').waitFor();
  expect(await page.getByRole('button').count()).toBe(0);
  await page.unrouteAll({ behavior: 'wait' });
});

test('an open tab is offered a new release, and keeps its text until it takes it', async () => {
  const { receptionist } = await createOffice(stage.server);
  const typing = await stage.open(receptionist, { path: 'log' });
  await typing.getByRole('searchbox').fill('half typed');
  await typing.evaluate('navigator.serviceWorker.ready');
  const other = await typing.context().newPage();
  await other.goto('./');
  await button(other, 'New walk-in').waitFor();

  deployNextRelease();
  await other.evaluate(`dispatchEvent(new Event('focus'))`);
  await button(other, 'Reload').click();
  await other.locator('script[src$="-next.js"]').waitFor({ state: 'attached' });
  await button(other, 'New walk-in').waitFor();

  await button(typing, 'Reload').waitFor();
  expect(await typing.getByRole('searchbox').inputValue()).toBe('half typed');
  // This screen's script is gone from the server.
  await button(typing, 'Settings').click();
  await button(typing, 'Sign out').waitFor();
  expect(await button(other, 'Reload').count()).toBe(0);
});
