import { afterAll, afterEach, expect, test } from 'vitest';
import { startStage } from '../../support/browser';
import { button } from '../../support/desk';
import { readLog } from '../../support/log';
import { createOffice } from '../../support/office';

const stage = await startStage({ serviceWorkers: 'block' });
afterEach(stage.closePages);
afterAll(stage.stop);

async function openVisit(role: 'admin' | 'receptionist' | 'host') {
  const office = await createOffice(stage.server);
  const { id } = await office.onSite({
    visitor: { full_name: 'Mei Tanaka', id_number: 'X99104821' },
  });
  const page = await stage.open(office[role], { path: `visits/${id}` });
  await page.getByRole('heading', { name: 'Mei Tanaka' }).waitFor();
  return {
    page,
    password: office[role].password,
    log: () => readLog(office.admin),
  };
}

test('the desk swipes to check out, undoes it, and the timeline shows both', async () => {
  const { page, log } = await openVisit('receptionist');
  const thumb = page.getByTestId('swipe-thumb');
  await thumb.hover();
  const { y } = (await thumb.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(380, y + 20, { steps: 12 });
  await page.mouse.up();

  await button(page, 'Undo checkout').click();
  await page.getByRole('listitem').getByText('Checkout undone').waitFor();
  expect((await page.getByRole('listitem').allInnerTexts()).join()).toMatch(
    /Checked out\s+by Rosa Ortiz/,
  );
  expect(await log()).toMatchObject([{ status: 'checked_in' }]);
  expect(await button(page, /Delete|whole ID/).count()).toBe(0);
});

test('an administrator sees the whole ID number only after their password', async () => {
  const { page, password } = await openVisit('admin');
  await button(page, 'Show the whole ID number').click();
  const field = page.getByLabel('Your password', { exact: true });

  await field.fill('not the password');
  await field.press('Enter');
  await page.getByRole('dialog').getByRole('alert').waitFor();
  expect(await page.getByText('X99104821').count()).toBe(0);

  await field.fill(password);
  await field.press('Enter');
  await page.getByText('X99104821').waitFor();
  await button(page, 'Hide the ID number').click();
  await page.getByText('•••• 4821').waitFor();
});

test('deleting someone on site warns of the safety list first', async () => {
  const { page, log } = await openVisit('admin');
  await button(page, 'Delete visit').click();
  await page.getByText('will drop off the safety list').waitFor();
  expect(await log()).toHaveLength(1);

  await button(page, 'Delete').click();
  await button(page, 'On site now: 0').waitFor();
  expect(await log()).toEqual([]);
});

test('a visit that was deleted elsewhere is no longer kept for offline', async () => {
  const office = await createOffice(stage.server);
  const { id } = await office.onSite();
  const page = await stage.open(office.receptionist, {
    path: 'log',
    serviceWorkers: 'allow',
  });
  await page.getByText('Live', { exact: true }).waitFor();
  await button(page, /^Amara Okafor/).click();
  await page.getByRole('heading', { name: 'Amara Okafor' }).waitFor();
  await page.goBack();
  await button(page, /^Amara Okafor/).waitFor();

  await office.admin.call('deleteVisit', { params: { id } });
  await page.getByText('No visits yet').waitFor();
  await page.context().setOffline(true);
  await page.goForward();

  await page.getByText('Not available offline').waitFor();
  expect(await page.getByText('Amara Okafor').count()).toBe(0);
});

test('a host sees no ID number and none of the desk’s actions', async () => {
  const { page } = await openVisit('host');
  expect(await page.getByText('4821').count()).toBe(0);
  expect(await button(page, /Check out|Correct|Delete/).count()).toBe(0);
});
