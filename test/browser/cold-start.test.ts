import { afterAll, expect, test } from 'vitest';
import { startStage } from '../support/browser';
import { createOffice } from '../support/office';

const stage = await startStage();
afterAll(stage.stop);
const office = await createOffice(stage.server);

test("the desk's and the host's lists open in a new tab with no server, and catch up when it returns", async () => {
  const onSite = await office.onSite({ visitor: { full_name: 'Mei Tanaka' } });
  await office.walkIn({ visitor: { full_name: 'Owen Pryce' } });

  async function readThenClose(person: typeof office.host, visitor: string) {
    const page = await stage.open(person);
    await page.getByText(visitor).waitFor();
    await page.evaluate('navigator.serviceWorker.ready.then(() => {})');
    // The cache is written at most once a second.
    await page.waitForTimeout(2_500);
    await page.close();
    return async function reopen() {
      const reopened = await page.context().newPage();
      await reopened.goto('./');
      await reopened.getByText(visitor).waitFor();
      await reopened.getByText('Offline', { exact: true }).waitFor();
      expect(await reopened.getByText('Last updated').count()).toBeGreaterThan(
        0,
      );
      return reopened;
    };
  }

  const [reopenDesk, reopenHost] = await Promise.all([
    readThenClose(office.receptionist, 'Mei Tanaka'),
    readThenClose(office.host, 'Owen Pryce'),
  ]);
  await stage.server.halt();
  const [desk] = await Promise.all([reopenDesk(), reopenHost()]);

  await stage.server.restart();
  await office.admin.call('checkOut', { params: { id: onSite.id } });
  await desk.getByText('Live', { exact: true }).waitFor();
  await expect.poll(() => desk.getByText('Mei Tanaka').count()).toBe(0);
});
