import { afterAll, afterEach, expect, test } from 'vitest';
import { startStage } from '../../support/browser';
import { addMailedPages, addNewcomer } from '../../support/screens/sample';
import { inspect, themes } from '../../support/screens/tour';
import { createWalker, type Walker } from '../../support/screens/walker';

const stage = await startStage();
afterEach(stage.closePages);
afterAll(stage.stop);
const pages = await addMailedPages(stage.server);

async function inspectInBothThemes(walker: Walker, name: string) {
  for (const { theme, rules } of themes) {
    await walker.page.emulateMedia({ colorScheme: theme });
    await inspect(walker, `${name}, ${theme}`, rules);
  }
}

test('an alert, an invitation and a code are accessible mails that fit', async () => {
  await addNewcomer(stage.server);
  const page = await stage.browser.newPage();
  const walker = createWalker(page, stage.server.url);
  const { mails } = stage.server.inbox;
  expect(mails.length).toBeGreaterThanOrEqual(3);

  for (const { subject = '', html, attachments } of mails) {
    await page.setContent(
      String(html).replace(/cid:([^"]+)/g, (_, name) => {
        const { content } = attachments.find(({ cid }) => cid === name)!;
        return `data:image/png;base64,${content.toString('base64')}`;
      }),
    );
    await inspectInBothThemes(walker, subject);
  }
});

test('so are the pages that mails link to', async () => {
  const page = await stage.browser.newPage();
  const walker = createWalker(page, stage.server.url);
  for (const [name, url] of Object.entries(pages)) {
    const response = await page.goto(url);
    expect(response?.ok()).toBe(name !== 'unknown pass');
    // Chromium logs a page's own error status.
    if (!response?.ok()) walker.takeComplaints();
    await inspectInBothThemes(walker, name);
  }
});
