import type { Page, Request } from 'playwright-core';
import { expect } from 'vitest';

const twoFrames = (page: Page) =>
  page.evaluate(
    () =>
      new Promise(done =>
        requestAnimationFrame(() => requestAnimationFrame(done)),
      ),
  );

/** Moves a page from screen to screen, and notes what it logs or asks of other servers. */
export function createWalker(page: Page, serverUrl: string) {
  const complaints: string[] = [];
  const unanswered = new Set<Request>();
  page.on('console', message => {
    // Chromium's own hints, which its console hides too.
    if (String(message.type()) === 'verbose') return;
    complaints.push(`logged: ${message.text()} (${message.location().url})`);
  });
  page.on('pageerror', error => complaints.push(`threw: ${error.message}`));
  page.on('request', request => unanswered.add(request));
  page.on('requestfinished', request => unanswered.delete(request));
  page.on('requestfailed', request => unanswered.delete(request));
  page.on('domcontentloaded', () => unanswered.clear());
  page.context().on('request', request => {
    if (new URL(request.url()).origin !== serverUrl) {
      complaints.push(`asked for: ${request.url()}`);
    }
  });

  const spinners = page
    .locator('[role=progressbar]:not([aria-valuenow])')
    .filter({ visible: true });

  async function isBusy() {
    const wasAsking = unanswered.size > 0;
    await twoFrames(page);
    return wasAsking || (await spinners.count()) + unanswered.size > 0;
  }
  const settle = () => expect.poll(isBusy, { interval: 10 }).toBe(false);

  return {
    page,
    settle,
    takeComplaints: () => complaints.splice(0),

    /** Goes there as Back would, without a reload. False if the app leads elsewhere. */
    async open(address: string) {
      await page.evaluate(path => {
        history.pushState(null, '', path);
        dispatchEvent(new PopStateEvent('popstate'));
      }, `/app/${address}`);
      await settle();
      return new URL(page.url()).pathname === `/app/${address}`;
    },

    async resize(size: { width: number; height: number }) {
      await page.setViewportSize(size);
      await twoFrames(page);
      await settle();
    },
  };
}

export type Walker = ReturnType<typeof createWalker>;
