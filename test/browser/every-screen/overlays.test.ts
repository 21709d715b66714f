import { afterAll, afterEach, expect, test } from 'vitest';
import { startStage } from '../../support/browser';
import { createOffice } from '../../support/office';
import {
  COLOUR_RULES,
  overflows,
  violations,
} from '../../support/screens/inspect';
import { overlays } from '../../support/screens/overlays';
import {
  inspect,
  SMALLEST,
  themes,
  turnLight,
} from '../../support/screens/tour';
import { createWalker } from '../../support/screens/walker';

const stage = await startStage();
afterEach(stage.closePages);
afterAll(stage.stop);

test.each(themes)(
  'each kind of sheet, dialog and banner is accessible and fits in the $theme theme',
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

test('the checks notice faint text, and text that sticks out', async () => {
  const page = await stage.browser.newPage({ viewport: SMALLEST });
  await page.setContent('<p style="width: 400px; color: #ccc">Faint</p>');
  expect(await violations(page, COLOUR_RULES)).toHaveLength(1);
  expect(await overflows(page)).toEqual(['overflows: Faint']);
});
