import type { Page } from 'playwright-core';
import { afterAll, afterEach, expect, test } from 'vitest';
import { passTime } from '../../support/alerts';
import { startStage } from '../../support/browser';
import { button, field, heading } from '../../support/desk';
import { createOffice } from '../../support/office';
import { printWith } from '../../support/printer';
import { startOnDevice } from '../../support/roll-call';

const stage = await startStage({ serviceWorkers: 'block' });
afterEach(stage.closePages);
afterAll(stage.stop);

const tick = (page: Page, name: string) =>
  page.getByRole('checkbox', { name: `${name} is safe` });

async function start(page: Page) {
  await button(page, 'Start roll call at HQ').click();
}

test('two browsers, one offline and restarted, end with the same roll call', async () => {
  const office = await createOffice(stage.server);
  for (const full_name of ['Ana Ruiz', 'Bo Chen']) {
    await office.onSite({ visitor: { full_name } });
  }
  await office.walkIn({ visitor: { full_name: 'Cy Dube' } });
  const admin = await stage.open(office.admin, { path: 'roll-calls' });
  const desk = await stage.open(office.receptionist, {
    serviceWorkers: 'allow',
  });
  await button(desk, 'Roll call').click();
  await desk.getByText('3 visitors on site or waiting').waitFor();
  await desk.evaluate('navigator.serviceWorker.ready');
  await desk.context().setOffline(true);

  await start(admin);
  await tick(admin, 'Bo Chen').click();
  await start(desk);
  await tick(desk, 'Ana Ruiz').click();
  await button(desk, 'Add a name').click();
  await field(desk, 'Full name').fill('<b>Courier</b>');
  await desk.getByRole('checkbox', { name: 'They are safe' }).click();
  await button(desk, 'Add').click();
  await heading(desk, '2 of 4 accounted for').waitFor();
  await desk.getByRole('dialog').waitFor({ state: 'detached' });

  await desk.reload();
  await heading(desk, '2 of 4 accounted for').waitFor();
  await heading(admin, '1 of 3 accounted for').waitFor();

  await desk.context().setOffline(false);
  for (const page of [desk, admin]) {
    await heading(page, '3 of 4 accounted for').waitFor();
    expect(await tick(page, 'Cy Dube').isChecked()).toBe(false);
  }

  await button(admin, 'End roll call').click();
  await button(admin, 'End anyway').click();
  const report = await printWith(button(desk, 'Print'));
  expect(report.text).toMatch(
    /Not accounted for\s+Cy Dube[^]+Safe\s+[^]*<b>Courier<\/b>/,
  );
  expect((await printWith(button(admin, 'Print'))).text).toBe(report.text);
  expect((await office.admin.call('listRollCalls')).items).toMatchObject([
    { safe: 3, total: 4 },
  ]);
});

test('a host is alerted, and the warden reads where their guest is', async () => {
  const office = await createOffice(stage.server);
  await office.onSite();
  const { id } = await startOnDevice(stage.server, office, office.admin).sync();
  await passTime(stage.server, 10_000);
  expect(stage.server.inbox.to(office.host.email).at(-1)?.text).toContain(
    '/app/roll-call-guests',
  );

  const desk = await stage.open(office.receptionist, {
    path: `roll-calls/${id}`,
  });
  const host = await stage.open(office.host, { path: 'roll-call-guests' });
  await host.getByRole('radio', { name: 'Still inside' }).click();
  await field(host, 'Where did you last see them?').fill('Room 4');
  await button(host, 'Send').click();

  await desk.getByText('Host says: still inside · Room 4').waitFor();
  await heading(desk, '0 of 1 accounted for').waitFor();
  await tick(desk, 'Amara Okafor').click();
  await host.getByText('Safe', { exact: true }).waitFor();
  // The banner that leads here would cover it.
  await button(host, 'Back').click();
});

test('no banner covers the roll call of a warden who has guests of their own', async () => {
  const office = await createOffice(stage.server);
  const admin = await stage.open(office.admin, { path: 'roll-calls' });
  await start(admin);
  await office.walkIn({ host_id: office.admin.id });
  await button(admin.getByRole('alert'), 'Accept Amara Okafor').waitFor();
  await tick(admin, 'Amara Okafor').click();
  await button(admin, 'Add a name').click();
  await field(admin, 'Full name').waitFor();
});

test('someone who is no longer a warden can discard the marks that were refused', async () => {
  const office = await createOffice(stage.server);
  const setWarden = (fire_warden: boolean) =>
    office.admin.call('updateStaff', {
      params: { id: office.host.id },
      body: { fire_warden },
    });
  await setWarden(true);
  await office.onSite();
  const warden = await stage.open(office.host, { path: 'roll-calls' });
  await warden.route('**/roll-call', route => route.abort());
  await start(warden);
  await tick(warden, 'Amara Okafor').click();
  await heading(warden, '1 of 1 accounted for').waitFor();
  await setWarden(false);
  await warden.unrouteAll();

  await warden.goto('./my-visits');
  await button(warden, 'Roll call').click();
  const notice = warden.getByText('A roll call on this device was refused');
  await notice.waitFor();
  await button(warden, 'Discard').click();
  await button(warden.getByRole('dialog'), 'Discard').click();
  await notice.waitFor({ state: 'detached' });

  await setWarden(true);
  await warden.reload();
  await button(warden, 'Start roll call at HQ').waitFor();
  expect((await office.admin.call('listOpenRollCalls')).items).toEqual([]);
});
