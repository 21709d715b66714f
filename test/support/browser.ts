import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import { builtBrowserApp } from '../../server/src/platform/http';
import { BROWSER_APP } from './build-browser-app';
import { launchChromium } from './chromium';
import { startServer } from './server';

export const PHONE = { width: 390, height: 844 };
export const WIDE = { width: 1440, height: 900 };

interface Login {
  email: string;
  password: string;
}

interface OpenOptions extends BrowserContextOptions {
  /** An address under /app/. */
  path?: string;
  /** Another Chromium, such as one with a camera. */
  browser?: Browser;
}

export async function signIn(page: Page, { email, password }: Login) {
  const button = page.getByRole('button', { name: 'Sign in', exact: true });
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button.click();
  await button.waitFor({ state: 'detached' });
}

/** Pages of the browser app that the server at `url` serves. */
export function pagesOf(
  url: string,
  ownBrowser: Browser,
  usual?: BrowserContextOptions,
) {
  /** A page in a browser profile of its own, signed in if a login is given. */
  async function open(
    login?: Login,
    { path = '', browser = ownBrowser, ...profile }: OpenOptions = {},
  ) {
    const context = await browser.newContext({
      viewport: PHONE,
      locale: 'en-GB',
      timezoneId: 'Europe/London',
      baseURL: `${url}/app/`,
      ...usual,
      ...profile,
    });
    const page = await context.newPage();
    await page.goto(`./${path}`);
    if (login) await signIn(page, login);
    return page;
  }

  return {
    browser: ownBrowser,
    open,
    closePages: () =>
      Promise.all(ownBrowser.contexts().map(each => each.close())),
  };
}

type StageOptions = NonNullable<Parameters<typeof startServer>[0]> & {
  /** Saving the app for offline use takes two seconds of CPU in each profile. A test that stays online may block it. */
  serviceWorkers?: 'block';
};

/** The real server with the built browser app, and a Chromium to use it. */
export async function startStage({
  serviceWorkers,
  ...options
}: StageOptions = {}) {
  const [server, browser] = await Promise.all([
    startServer({ browserApp: builtBrowserApp(BROWSER_APP), ...options }),
    launchChromium(),
  ]);
  return {
    server,
    ...pagesOf(server.url, browser, { serviceWorkers }),
    async stop() {
      await browser.close();
      await server.stop();
    },
  };
}

export type Stage = Awaited<ReturnType<typeof startStage>>;
