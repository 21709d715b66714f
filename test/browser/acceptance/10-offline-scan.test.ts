import { afterAll, beforeAll, expect, test } from 'vitest';
import { startStage, type Stage } from '../../support/browser';
import { button } from '../../support/desk';
import { invitesOf } from '../../support/invites';
import { createOffice } from '../../support/office';

let stage: Stage;
beforeAll(async () => {
  stage = await startStage();
});
afterAll(() => stage.stop());

test('offline, Scan QR shows the message and changes no visit, then or later', async () => {
  const office = await createOffice(stage.server);
  const { id, code } = await invitesOf(stage.server, office).invite();
  const desk = await stage.open(office.receptionist);
  await desk.evaluate(async () => void (await navigator.serviceWorker.ready));
  await desk.context().setOffline(true);
  await desk.getByText('Offline', { exact: true }).waitFor();

  await button(desk, 'Scan QR').first().click();
  await desk.getByText('Scanning starts again').waitFor();
  const message = desk
    .getByText("No connection — visitors can't be verified")
    .filter({ visible: true });
  expect(await message.count()).toBe(1);
  await desk.keyboard.type(`${code}\n`);

  await desk.context().setOffline(false);
  await desk.getByText('Ready for a code').waitFor();
  expect(await office.admin.call('getVisit', { params: { id } })).toMatchObject(
    { status: 'invited', events: [{ type: 'created' }] },
  );
});
