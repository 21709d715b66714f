import { afterAll, expect, test } from 'vitest';
import { startStage } from '../../support/browser';
import { button, field } from '../../support/desk';
import { mailedCode } from '../../support/mailed-code';

const stage = await startStage({ settings: { signUp: 'first' } });
afterAll(stage.stop);

test('a new account creates an organisation, whose tiles are all 0 and whose log is empty', async () => {
  const page = await stage.open(undefined, { timezoneId: 'America/Chicago' });
  await button(page, 'Create account').click();
  await button(page, 'Send code').waitFor();
  await field(page, 'E-mail').fill('alex@example.com');
  await button(page, 'Send code').click();

  await field(page, 'Full name').fill('Alex Kovac');
  await field(page, 'Code').fill(
    (await mailedCode(stage.server, 'alex@example.com')).code,
  );
  await field(page, 'Your password').fill('correct horse battery');
  await button(page, 'Create account').click();

  await field(page, 'Organisation name').fill('Test Org');
  await field(page, 'First location').fill('HQ');
  await button(page, 'Create organisation').click();

  for (const tile of [
    'On site now',
    'Checked in today',
    'Pending approvals',
    'Expected today',
  ]) {
    await button(page, `${tile}: 0`).waitFor();
  }
  await page.getByText('Live', { exact: true }).waitFor();
  await button(page, 'Log').click();
  await page.getByText('No visits yet').waitFor();
  expect(
    await stage.server.ctx.db
      .selectFrom('locations')
      .select(['name', 'timezone'])
      .execute(),
  ).toEqual([{ name: 'HQ', timezone: 'America/Chicago' }]);
});
