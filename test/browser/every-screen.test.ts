import { afterAll, afterEach, expect, test } from 'vitest';
import { signIn, startStage, WIDE } from '../support/browser';
import { button } from '../support/desk';
import { createOffice } from '../support/office';
import {
  COLOUR_RULES,
  overflows,
  violations,
  WCAG_AA,
} from '../support/screens/inspect';
import { overlays } from '../support/screens/overlays';
import { routes } from '../support/screens/routes';
import {
  addMailedPages,
  addNewcomer,
  addSample,
  sampleLogin,
} from '../support/screens/sample';
import { createWalker, type Walker } from '../support/screens/walker';

const SMALLEST = { width: 320, height: 720 };

const stage = await startStage();
afterEach(stage.closePages);
afterAll(stage.stop);
const { addressFor } = await addSample(stage.server);
const newcomer = await addNewcomer(stage.server);

const themes = [
  { theme: 'dark', rules: WCAG_AA },
  { theme: 'light', rules: COLOUR_RULES },
] as const;

async function inspect(walker: Walker, name: string, rules: string[]) {
  const { page } = walker;
  // Starting at the width that the page has saves every other resize.
  const isWide = page.viewportSize()?.width === WIDE.width;
  for (const size of isWide ? [WIDE, SMALLEST] : [SMALLEST, WIDE]) {
    await walker.resize(size);
    const faults = [
      ...(await violations(page, rules)),
      ...(await overflows(page)),
      ...walker.takeComplaints(),
    ];
    expect.soft(faults, `${name} at ${size.width} px`).toEqual([]);
  }
}

async function turnLight({ page, open }: Walker) {
  await open('settings');
  await page.getByRole('switch', { name: 'Dark mode' }).click();
  await page.getByRole('switch', { checked: false }).waitFor();
}

async function signOut({ page, open }: Walker) {
  await open('settings');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await button(page, 'Sign in').waitFor();
}

test.each(themes)(
  'every route is accessible, fits, and keeps to itself in the $theme theme',
  { timeout: 600_000 },
  async ({ theme, rules }) => {
    const page = await stage.open();
    const walker = createWalker(page, stage.server.url);
    const unseen = new Set(routes);
    async function walkUnseen() {
      for (const route of unseen) {
        if (await walker.open(addressFor(route))) {
          await inspect(walker, route.name, rules);
          unseen.delete(route);
        }
      }
    }

    await signIn(page, sampleLogin('admin'));
    if (theme === 'light') await turnLight(walker);
    await walkUnseen();
    await signOut(walker);
    await walkUnseen();
    await walker.open('sign-in');
    await signIn(page, newcomer);
    await walkUnseen();

    expect(await page.locator('html').getAttribute('style')).toContain(theme);
    expect(routes).toContainEqual({ name: 'SignIn', path: 'sign-in' });
    expect([...unseen]).toEqual([]);
  },
);

test.each(themes)(
  'so is each kind of sheet, dialog and banner in the $theme theme',
  async ({ theme, rules }) => {
    const office = await createOffice(stage.server);
    const page = await stage.open(office.admin);
    const walker = createWalker(page, stage.server.url);
    if (theme === 'light') await turnLight(walker);
    for await (const name of overlays(walker, office)) {
      await inspect(walker, name, rules);
    }
  },
);

test.each(['receptionist', 'host'] as const)(
  "the %s's own start passes too, with its bar and rail",
  async role => {
    const walker = createWalker(await stage.open(), stage.server.url);
    await signIn(walker.page, sampleLogin(role));
    await inspect(walker, role, WCAG_AA);
  },
);

test('the checks notice faint text, and text that sticks out', async () => {
  const page = await stage.browser.newPage({ viewport: SMALLEST });
  await page.setContent('<p style="width: 400px; color: #ccc">Faint</p>');
  expect(await violations(page, COLOUR_RULES)).toHaveLength(1);
  expect(await overflows(page)).toEqual(['overflows: Faint']);
});

test('the pages that mails link to pass too', async () => {
  const page = await stage.browser.newPage();
  const walker = createWalker(page, stage.server.url);
  const pages = await addMailedPages(stage.server);
  for (const [name, url] of Object.entries(pages)) {
    const response = await page.goto(url);
    expect(response?.ok()).toBe(name !== 'unknown pass');
    // Chromium logs a page's own error status.
    if (!response?.ok()) walker.takeComplaints();
    for (const { theme, rules } of themes) {
      await page.emulateMedia({ colorScheme: theme });
      await inspect(walker, `${name}, ${theme}`, rules);
    }
  }
});
