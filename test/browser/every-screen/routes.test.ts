import { afterAll, afterEach, expect, test } from 'vitest';
import { signIn, startStage } from '../../support/browser';
import { button } from '../../support/desk';
import { WCAG_AA } from '../../support/screens/inspect';
import { routes } from '../../support/screens/routes';
import {
  addNewcomer,
  addSample,
  sampleLogin,
} from '../../support/screens/sample';
import { inspect, themes, turnLight } from '../../support/screens/tour';
import { createWalker, type Walker } from '../../support/screens/walker';

const stage = await startStage();
afterEach(stage.closePages);
afterAll(stage.stop);
const { addressFor } = await addSample(stage.server);
const newcomer = await addNewcomer(stage.server);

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

test.each(['receptionist', 'host'] as const)(
  "the %s's own start passes too, with its bar and rail",
  async role => {
    const walker = createWalker(await stage.open(), stage.server.url);
    await signIn(walker.page, sampleLogin(role));
    await inspect(walker, role, WCAG_AA);
  },
);
