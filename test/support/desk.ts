import type { Locator, Page } from 'playwright-core';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });

export const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

export const onSiteCard = (page: Page, name: string) =>
  button(page.getByTestId('desk-onSite'), new RegExp(`^${name}`));

export async function chooseHost(page: Page, name: string) {
  await page.getByRole('searchbox', { name: 'Host' }).fill(name.slice(0, 3));
  // Until the search narrows the list, the row may still move from under the pointer.
  const firstResult = page.getByRole('button').filter({ hasText: '@' }).first();
  await firstResult.and(button(page, new RegExp(`^${name}`))).click();
}

/** From Desk Home to a filled form that has not been sent. */
export async function fillWalkIn(page: Page, visitor: string, host: string) {
  await button(page, 'New walk-in').click();
  await field(page, 'Full name').fill(visitor);
  await chooseHost(page, host);
}

export async function swipeLeft(card: Locator, distance = 150) {
  const { mouse } = card.page();
  await card.hover();
  const { x, y, width, height } = (await card.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width / 2 - distance, y + height / 2, { steps: 12 });
  await mouse.up();
}
