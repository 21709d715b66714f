import { afterAll, afterEach, expect, test } from 'vitest';
import { WIDE, startStage } from '../../support/browser';
import { button } from '../../support/desk';
import { addBareVisits, named } from '../../support/log';
import { createOffice } from '../../support/office';

const stage = await startStage({ serviceWorkers: 'block' });
afterEach(stage.closePages);
afterAll(stage.stop);

const gone = { state: 'hidden' } as const;

test('the dashboard follows arrivals, and a tile opens its list at an address that survives a reload', async () => {
  const office = await createOffice(stage.server);
  await office.onSite(named('Mei Tanaka'));
  const page = await stage.open(office.admin);
  await button(page, 'Pending approvals: 0').waitFor();

  await office.walkIn(named('Owen Pryce'));
  await button(page, /^Owen Pryce arrived to see Lena Fischer/).waitFor();
  await button(page, 'Pending approvals: 1').click();
  await button(page, 'Status: Pending').waitFor();
  await page.reload();

  await button(page, /^Owen Pryce.*Pending/).waitFor();
  expect(await button(page, /^Mei Tanaka/).count()).toBe(0);
  expect(new URL(page.url()).search).toBe('?status=pending');

  await button(page, 'Clear filters').click();
  await button(page, /^Mei Tanaka/).waitFor();
  expect(new URL(page.url()).search).toBe('');
});

test('the dashboard tells an administrator who waits on them', async () => {
  const office = await createOffice(stage.server);
  await office.walkIn();
  await office.receptionist.call('escalateVisit', {
    params: await office.walkIn(),
  });
  const page = await stage.open(office.admin, { viewport: WIDE });

  await page.getByText('1 visitor is waiting for your decision').waitFor();
  await button(page, 'Review').press('Enter');
  await expect.poll(() => page.title()).toContain('My Visits');
});

test('search narrows the table and the export, and stays out of the address', async () => {
  const office = await createOffice(stage.server);
  const sam = await office.addPerson('host', 'Sam Osei');
  await office.onSite({ ...named('José Müller'), host_id: sam.id });
  await office.onSite(named('Josefa Berg'));
  await office.onSite({ ...named('Mei Tanaka'), host_id: sam.id });
  const page = await stage.open(office.admin, { path: 'log', viewport: WIDE });
  await button(page, /Mei Tanaka/).waitFor();

  await page.getByRole('searchbox').pressSequentially('jose');
  await button(page, /Mei Tanaka/).waitFor(gone);
  await button(page, 'Host: Any host').click();
  await page.getByRole('radio', { name: /Sam Osei/ }).click();
  await button(page, /Josefa Berg/).waitFor(gone);
  await button(page, /José Müller/).click();
  await page
    .getByRole('complementary')
    .getByRole('heading', { name: 'José Müller' })
    .waitFor();

  await button(page, 'Export').click();
  await page.getByText('1 visit will be exported').waitFor();
  expect(new URL(page.url()).search).toBe(`?host_id=${sam.id}`);
});

test("a tile's list drops the search and the filters that the log had before", async () => {
  const office = await createOffice(stage.server);
  await office.onSite(named('Mei Tanaka'));
  const page = await stage.open(office.admin, {
    path: 'log?period=last_month',
  });
  await page.getByRole('searchbox').fill('jose');

  await button(page, 'Dashboard').click();
  await button(page, 'On site now: 1').click();

  await button(page, /^Mei Tanaka.*On site/).waitFor();
  expect(await page.getByRole('searchbox').inputValue()).toBe('');
});

test('a range of dates must run forwards', async () => {
  const office = await createOffice(stage.server);
  await office.walkIn();
  const page = await stage.open(office.receptionist, { path: 'log' });

  await button(page, 'Dates: Any date').click();
  await page.getByLabel('From', { exact: true }).fill('2020-02-02');
  await page.getByLabel('To', { exact: true }).fill('2020-02-01');
  await button(page, 'Use this range').click();
  await page.getByText('Choose a date on or after the first').waitFor();

  await page.getByLabel('To', { exact: true }).fill('2020-02-09');
  await button(page, 'Use this range').click();
  await page.getByText('No visits match').waitFor();
  expect(new URL(page.url()).search).toBe('?from=2020-02-02&to=2020-02-09');
});

test('the log scrolls on to its oldest visit', async () => {
  const office = await createOffice(stage.server);
  await office.walkIn(named('First Ever'));
  await addBareVisits(stage.server, office, 120);
  const page = await stage.open(office.admin, { path: 'log', viewport: WIDE });
  await button(page, /Details removed/)
    .first()
    .hover();

  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 2_000);
        return button(page, /First Ever/).count();
      },
      { timeout: 60_000 },
    )
    .toBe(1);
});

test('the log is filtered by a host who has left, and names them after a reload', async () => {
  const { admin, host, onSite } = await createOffice(stage.server);
  await onSite();
  await onSite({ host_id: admin.id, visitor: { full_name: 'Jonas Berg' } });
  await admin.call('updateStaff', {
    params: { id: host.id },
    body: { active: false },
  });
  const page = await stage.open(admin, { path: 'log' });
  await button(page, /^Jonas Berg/).waitFor();

  await button(page, 'Host: Any host').click();
  await page.getByRole('radio', { name: /^Lena Fischer/ }).click();
  await button(page, /^Jonas Berg/).waitFor({ state: 'detached' });
  await page.reload();

  await button(page, 'Host: Lena Fischer').waitFor();
  await button(page, /^Amara Okafor/).waitFor();
  expect(await button(page, /^Jonas Berg/).count()).toBe(0);
});
