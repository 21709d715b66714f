import { afterAll, afterEach, expect, test } from 'vitest';
import { WIDE, startStage } from '../../support/browser';
import { createOffice } from '../../support/office';
import { button, field, heading } from '../../support/desk';
import { mailedCode } from '../../support/mailed-code';

const stage = await startStage({ serviceWorkers: 'block' });
afterEach(stage.closePages);
afterAll(stage.stop);

test('an administrator invites a fire warden, corrects their address and role, then withdraws the invitation', async () => {
  const { admin, host, location } = await createOffice(stage.server);
  const email = 'noor@northwind.example';
  const page = await stage.open(admin, { path: 'staff' });
  await button(page, 'Invite').click();
  await field(page, 'Full name').fill('Noor Rahman');
  await field(page, 'E-mail').fill(host.email);
  await page.getByRole('radio', { name: /^Receptionist/ }).click();
  await page.getByRole('switch', { name: 'Fire warden' }).click();
  await button(page, 'Send invitation').click();
  await page.getByText('already has this address').waitFor();

  await field(page, 'E-mail').fill(email);
  await button(page, 'Send invitation').click();
  await button(page, /Noor Rahman/).click();

  const find = async () =>
    (await admin.call('listStaff', { query: { q: 'noor' } })).items;
  expect(await find()).toMatchObject([
    { role: 'receptionist', fire_warden: true, location_ids: [location.id] },
  ]);
  expect((await mailedCode(stage.server, email)).code).toHaveLength(6);

  const corrected = 'noor.rahman@northwind.example';
  await button(page, /^Edit details.*e-mail/).click();
  await field(page, 'E-mail').fill(corrected);
  await page.getByRole('radio', { name: /^Administrator/ }).click();
  await button(page, 'Save').click();
  await page.getByText(`An invitation is on its way to ${corrected}`).waitFor();
  expect(await find()).toMatchObject([{ role: 'admin', email: corrected }]);
  expect((await mailedCode(stage.server, corrected)).code).toHaveLength(6);

  await button(page, 'Withdraw invitation').click();
  await button(page, 'Remove').click();
  await heading(page, 'Staff').waitFor();
  expect(await find()).toEqual([]);
});

test("a deactivation shows the person's open visits and hands them over", async () => {
  const { admin, receptionist, walkIn } = await createOffice(stage.server);
  const { id } = await walkIn();
  const page = await stage.open(admin, { path: 'staff', viewport: WIDE });
  await page.getByRole('searchbox').fill('fisch');
  await button(page, /Rosa Ortiz/).waitFor({ state: 'detached' });
  await button(page, /Lena Fischer/).click();
  await button(page, 'Deactivate').click();

  const sheet = page.getByRole('dialog');
  await sheet.getByText('Amara Okafor').waitFor();
  await sheet.getByRole('searchbox').fill('rosa');
  // A click could miss, as the row moves when the search narrows the list.
  await page.keyboard.press('Enter');
  await button(sheet, 'Move visits and deactivate').click();

  await button(page, 'Reactivate').waitFor();
  expect((await admin.call('getVisit', { params: { id } })).host_id).toBe(
    receptionist.id,
  );
});

test("saving a phone number doesn't undo a role that changed meanwhile", async () => {
  const { admin, receptionist } = await createOffice(stage.server);
  const params = { id: receptionist.id };
  const page = await stage.open(admin, { path: `staff/${params.id}/edit` });
  await field(page, 'Phone').fill('0113 496 0000');
  await admin.call('updateStaff', { params, body: { role: 'host' } });

  await button(page, 'Save').click();

  await page.getByText('Changes saved').waitFor();
  expect(await admin.call('getStaffMember', { params })).toMatchObject({
    phone: '01134960000',
    role: 'host',
  });
});

test("a new role changes its owner's open app at once", async () => {
  const { admin, host } = await createOffice(stage.server);
  const page = await stage.open(host);
  await page.getByText('Live', { exact: true }).waitFor();
  expect(await button(page, 'Manage').count()).toBe(0);

  await admin.call('updateStaff', {
    params: { id: host.id },
    body: { role: 'admin' },
  });

  await button(page, 'Manage').waitFor();
});
