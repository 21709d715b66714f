import { beforeAll, beforeEach, expect, test } from 'vitest';
import { signIn, startStage, WIDE, type Stage } from '../support/browser';
import { button, field, heading } from '../support/desk';
import { addBareVisits } from '../support/log';
import { createOffice, type Office } from '../support/office';

let stage: Stage;
let office: Office;
beforeAll(async () => {
  stage = await startStage({ serviceWorkers: 'block' });
  return stage.stop;
});
beforeEach(async () => {
  office = await createOffice(stage.server);
  return stage.closePages;
});

test('an address opened while signed out is reached after signing in', async () => {
  const { id } = await office.walkIn();
  const page = await stage.open(undefined, { path: `desk/waiting/${id}` });
  await signIn(page, office.receptionist);

  await heading(page, 'Waiting for Lena Fischer').waitFor();
  await button(page, 'Back').click();
  await expect.poll(() => page.url()).toMatch(/\/app\/desk$/);
});

test('Back from an address leads to the list that it belongs to', async () => {
  const page = await stage.open(office.admin);
  await page.goto('./staff/invite');
  await button(page, 'Back').click();
  await expect.poll(() => page.title()).toBe('Staff · Anteroom');
});

test("an address that is not for the role leads to the role's own start", async () => {
  const page = await stage.open(office.host);
  await page.goto('./desk/walk-in');
  await expect.poll(() => page.title()).toBe('My Visits · Anteroom');
});

test("the browser's Back, Forward and Reload follow tabs and screens", async () => {
  const page = await stage.open(office.admin);
  const at = (path: string) =>
    page.waitForURL(url => url.pathname === `/app/${path}`);
  await at('dashboard');
  await button(page, 'Desk').click();
  await button(page, 'Check out').click();
  await at('desk/check-out');

  await page.goBack();
  await button(page, 'New walk-in').waitFor();
  await page.goBack();
  await at('dashboard');
  await page.goForward();
  await at('desk');
  await page.reload();
  await button(page, 'New walk-in').waitFor();
  expect(await button(page, 'Desk').getAttribute('aria-current')).toBe('page');
});

test('turning a tablet swaps the bar for the rail and keeps what was typed', async () => {
  const page = await stage.open(office.receptionist, { path: 'desk/walk-in' });
  await field(page, 'Company').fill('Arcus');

  await page.setViewportSize(WIDE);

  await button(page.getByRole('navigation'), 'My Visits').waitFor();
  expect(await field(page, 'Company').inputValue()).toBe('Arcus');

  await page.setViewportSize({ width: 320, height: 640 });
  await button(page, 'Back').click();
  await expect
    .poll(async () => (await button(page, 'Desk').boundingBox())?.x)
    .toBe(0);
});

test('a window that was opened wide has a working bar once it is narrow', async () => {
  const page = await stage.open(office.host, { viewport: WIDE });
  await heading(page, 'My Visits').waitFor();
  await page.setViewportSize({ width: 320, height: 640 });

  await button(page, 'Settings').click();
  await expect.poll(() => page.title()).toBe('Settings · Anteroom');
});

test('a long list behind another screen draws no more rows than it did in front', async () => {
  await addBareVisits(stage.server, office, 300);
  const page = await stage.open(office.receptionist);
  const rows = page.getByText('Details removed');
  await button(page, 'Log').click();
  await rows.first().click();
  await button(page, 'Back').click();
  await button(page, 'Desk').click();
  await page.getByText('No visitors right now').waitFor();

  expect(await rows.count()).toBeLessThan(40);
  expect(await rows.first().isVisible()).toBe(false);
});

test("text follows the browser's font size, and the longest tabs stay whole", async () => {
  const page = await stage.open(undefined, {
    viewport: { width: 320, height: 640 },
    locale: 'es',
  });
  const chromium = await page.context().newCDPSession(page);
  await chromium.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  const { email, password } = office.receptionist;
  await page.getByRole('textbox').first().fill(email);
  await page.locator('[type=password]').pressSequentially(`${password}\n`);

  const size = await page
    .getByText('Visita sin cita', { exact: true })
    .evaluate(text => getComputedStyle(text).fontSize);
  expect(size).toBe('28px');
  const whole = await page
    .getByRole('navigation')
    .locator('[dir]')
    .evaluateAll(labels =>
      labels
        .filter(label => label.scrollWidth <= label.clientWidth)
        .map(label => label.textContent),
    );
  expect(whole).toEqual(['Recepción', 'Registro', 'Mis visitas', 'Ajustes']);
});
