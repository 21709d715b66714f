import { afterAll, beforeAll, expect, test } from 'vitest';
import { startStage, type Stage } from '../../support/browser';
import { button, onSiteCard, swipeLeft } from '../../support/desk';
import { createOffice } from '../../support/office';

let stage: Stage;
beforeAll(async () => {
  stage = await startStage();
});
afterAll(() => stage.stop());

test('a swipe takes a visitor off On Site and sets the checkout time in the log', async () => {
  const office = await createOffice(stage.server);
  await office.onSite({ visitor: { full_name: 'Mei Tanaka' } });
  await office.onSite({ visitor: { full_name: 'Jonas Berg' } });
  const desk = await stage.open(office.receptionist);

  await swipeLeft(onSiteCard(desk, 'Jonas Berg'));

  await onSiteCard(desk, 'Jonas Berg').waitFor({ state: 'detached' });
  await onSiteCard(desk, 'Mei Tanaka').waitFor();
  const log = await office.admin.call('listVisits', { query: {} });
  expect(log.items).toMatchObject([
    {
      visitor: { full_name: 'Jonas Berg' },
      status: 'checked_out',
      checked_out_at: expect.any(String),
    },
    {
      visitor: { full_name: 'Mei Tanaka' },
      status: 'checked_in',
      checked_out_at: null,
    },
  ]);
  await button(desk, 'Log').click();
  await button(desk, /^Jonas Berg.*Checked out/).waitFor();
});
