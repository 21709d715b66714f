import { afterAll, afterEach, expect, test } from 'vitest';
import { startStage } from '../../support/browser';
import { button, field } from '../../support/desk';
import { invitesOf, someGuest } from '../../support/invites';
import { named, namesInLog } from '../../support/log';
import { createOffice } from '../../support/office';
import { LISTED, watchlistOf } from '../../support/watchlist';

const stage = await startStage({ serviceWorkers: 'block' });
afterEach(stage.closePages);
afterAll(stage.stop);

test('an entry typed in holds a waiting walk-in, whom the administrator then clears', async () => {
  const office = await createOffice(stage.server);
  await office.walkIn(named('Milo Red'));
  const page = await stage.open(office.admin, { path: 'security' });
  await button(page, /^Watchlist/).click();
  await button(page, 'Add a person').click();
  await field(page, 'Full name').fill(LISTED);
  await field(page, 'Other names').fill('Vic Marsh\n\nMilo Red');
  await button(page, 'Save').click();
  await page.getByText('Reason is required').waitFor();
  await field(page, 'Reason').fill('Trespass notice');
  await button(page, 'Save').click();
  await button(page, new RegExp(LISTED)).waitFor();
  expect(await namesInLog(office.host)).toEqual([]);

  await button(page, /security review/i).click();
  await page.getByText('Vic Marsh · Milo Red').waitFor();
  await button(page, 'Clear visitor').click();
  await button(page.getByRole('dialog'), 'Clear visitor').click();
  await page.getByText('Cleared by security').waitFor();
  expect(await namesInLog(office.host)).toEqual(['Milo Red']);
});

test('the desk sees a hold and a refusal, but no reason and no way to admit', async () => {
  const office = await createOffice(stage.server);
  const { list, review } = watchlistOf(office);
  await list();
  const visit = await invitesOf(stage.server, office).invite({
    visitor: someGuest(LISTED),
  });
  const desk = await stage.open(office.receptionist);
  await desk.getByRole('tab', { name: /Expected/ }).click();
  await desk.getByText('Needs security review').waitFor();

  await review(visit, 'refuse');
  await desk.getByText('Refused by security').waitFor();
  expect(await button(desk, /^Check in/).count()).toBe(0);
  expect(await desk.innerText('body')).not.toMatch(/Trespass|watchlist/i);
});

test('editing an entry keeps its ID number, and removing it empties the list', async () => {
  const office = await createOffice(stage.server);
  await watchlistOf(office).list({ id_number: 'X99104821' });
  const page = await stage.open(office.admin, { path: 'security/watchlist' });
  await button(page, /Trespass notice/).click();
  await field(page, 'Reason').fill('Court order');
  await button(page, 'Save').click();

  await button(page, /Court order/).click();
  expect(await field(page, 'Reason').inputValue()).toBe('Court order');
  expect(await field(page, 'ID number').inputValue()).toBe('•••• 4821');
  expect(
    (
      await office.walkIn({
        visitor: { full_name: 'Ann Lee', id_number: 'X99104821' },
      })
    ).held,
  ).toBe(true);
  await button(page, 'Remove from the watchlist').click();
  await button(page, 'Remove').click();
  await page.getByText('No one is listed').waitFor();
});

test('a held guest who comes without their code is asked to wait, and not checked in', async () => {
  const office = await createOffice(stage.server);
  const { id } = await invitesOf(stage.server, office).invite();
  await office.admin.call('addToWatchlist', {
    body: { full_name: 'Mei Tanaka', reason: 'Kept a site pass' },
  });
  const desk = await stage.open(office.receptionist);
  await desk.getByRole('tab', { name: /^Expected/ }).click();
  await button(desk, 'Check in Mei Tanaka').click();

  await desk.getByText('The administrators have been told').waitFor();
  expect(await office.admin.call('getVisit', { params: { id } })).toMatchObject(
    { status: 'invited', held: true },
  );
});
