import { badgeCode } from '@anteroom/contract';
import type { Locator } from 'playwright-core';
import { afterAll, afterEach, expect, test } from 'vitest';
import { startStage, WIDE } from '../../support/browser';
import { button, field, heading } from '../../support/desk';
import { invitesOf } from '../../support/invites';
import { createOffice } from '../../support/office';

const stage = await startStage({ serviceWorkers: 'block' });
afterEach(stage.closePages);
afterAll(stage.stop);

const hasFocus = (control: Locator) =>
  control.evaluate(element => element === document.activeElement);

/** Presses Tab until the control is reached, and then Enter. */
async function tabAndEnter(control: Locator, mostTabs: number) {
  const { keyboard } = control.page();
  for (let tabs = 0; !(await hasFocus(control)); tabs++) {
    expect(tabs, `Tabs to ${control}`).toBeLessThan(mostTabs);
    await keyboard.press('Tab');
  }
  await keyboard.press('Enter');
}

test('the desk serves a queue by keyboard alone, and keeps its place', async () => {
  const office = await createOffice(stage.server);
  await invitesOf(stage.server, office).invite();
  await office.addPerson('host', 'Len Adams');
  const desk = await stage.open(office.receptionist, { viewport: WIDE });

  await tabAndEnter(button(desk, 'New walk-in'), 10);
  await field(desk, 'Full name').waitFor();
  await desk.keyboard.type('Sukarno\nArcus\n\n020 7946-0000\nlen');
  await button(desk, /^Len Adams/).waitFor();
  await button(desk, /^Alex Kovac/).waitFor({ state: 'detached' });
  await desk.keyboard.press('ArrowDown');
  await desk.keyboard.press('Enter');
  await expect
    .poll(() => desk.getByRole('searchbox', { name: 'Host' }).inputValue())
    .toBe('Lena Fischer');
  for (const key of ['Tab', 'Tab', 'Tab', 'Space']) {
    await desk.keyboard.press(key);
  }
  await tabAndEnter(button(desk, 'Alert host'), 3);
  await heading(desk, 'Waiting for Lena Fischer').waitFor();
  await tabAndEnter(button(desk, 'Change host'), 3);
  await desk.getByRole('dialog').getByRole('searchbox').press('Escape');
  await expect.poll(() => hasFocus(button(desk, 'Change host'))).toBe(true);
  await tabAndEnter(button(desk, 'Next visitor'), 3);
  await expect.poll(() => hasFocus(button(desk, 'New walk-in'))).toBe(true);

  await tabAndEnter(button(desk, /^Check in.*Mei Tanaka/), 6);
  await tabAndEnter(button(desk, 'Check out Mei Tanaka'), 20);

  await expect
    .poll(
      async () => (await office.admin.call('listVisits', { query: {} })).items,
    )
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ source: 'invite', status: 'checked_out' }),
        expect.objectContaining({
          purpose: 'Interview',
          visitor: expect.objectContaining({
            full_name: 'Sukarno',
            company: 'Arcus',
            email: null,
            phone: '02079460000',
          }),
        }),
      ]),
    );
});

test('a hand scanner on Desk Home checks its guest in, and presses nothing', async () => {
  const office = await createOffice(stage.server);
  const { id } = await office.onSite();
  const { code } = await invitesOf(stage.server, office).invite();
  const desk = await stage.open(office.receptionist, { viewport: WIDE });
  await button(desk, 'Check out Amara Okafor').focus();
  await desk.locator('input[aria-hidden]').waitFor();

  await desk.keyboard.type(`${code}\n`);

  await desk.getByText('Here to see Lena Fischer').waitFor();
  expect(desk.url()).toMatch(/\/app\/scan$/);
  const other = await office.admin.call('getVisit', { params: { id } });
  expect(other.status).toBe('checked_in');
});

test('Check out takes a name or a scanned badge at once, and a double click only one visitor', async () => {
  const office = await createOffice(stage.server);
  const { id } = await office.onSite();
  await office.onSite({ visitor: { full_name: 'Jonas Berg' } });
  const desk = await stage.open(office.receptionist, { viewport: WIDE });
  const search = desk.getByRole('searchbox');
  await button(desk, 'Check out').click();
  await search.waitFor();

  await desk.keyboard.type('jon');
  await button(desk, 'Check out Amara Okafor').waitFor({ state: 'detached' });
  await button(desk, 'Check out Jonas Berg').click();
  await button(desk, 'Check out Amara Okafor').waitFor();
  expect(await search.inputValue()).toBe('');
  expect(await hasFocus(search)).toBe(true);

  // The second half of a double click, with Amara now under the pointer.
  await desk.mouse.down({ clickCount: 2 });
  await desk.mouse.up({ clickCount: 2 });
  await search.pressSequentially(`${badgeCode(id)}\n`);
  await button(desk, 'They are staying').waitFor();
  const other = await office.admin.call('getVisit', { params: { id } });
  expect(other.status).toBe('checked_in');
});

test('Ctrl+Z undoes the last checkout, unless something is being typed', async () => {
  const office = await createOffice(stage.server);
  await office.onSite();
  await office.onSite({ visitor: { full_name: 'Jonas Berg' } });
  const desk = await stage.open(office.receptionist, { viewport: WIDE });
  const search = desk.getByRole('searchbox');
  await button(desk, 'Check out').click();
  await search.waitFor();
  for (const name of ['Jonas Berg', 'Amara Okafor']) {
    await button(desk, `Check out ${name}`).press('Enter');
    await button(desk, `Check out ${name}`).waitFor({ state: 'detached' });
  }
  await expect.poll(() => button(desk, 'Undo').count()).toBe(2);

  await desk.keyboard.press('Control+z');
  await desk.getByText('Amara Okafor is back on site').waitFor();
  await search.pressSequentially('a');
  await desk.keyboard.press('Control+z');

  expect(await search.inputValue()).toBe('');
  expect(await button(desk, 'Undo').count()).toBe(1);
  await desk.keyboard.press('Control+z');
  await desk.getByText('Jonas Berg is back on site').waitFor();
});

test('the six code boxes are one Tab stop', async () => {
  const page = await stage.open(undefined, { path: 'accept-invitation' });
  await field(page, 'E-mail').press('Tab');
  await page.keyboard.type('K7M');
  await page.keyboard.press('Tab');

  const boxes = await page.getByTestId('otp-input').allTextContents();
  expect(boxes.join('')).toBe('K7M   ');
  expect(await hasFocus(field(page, 'Your password'))).toBe(true);
});
