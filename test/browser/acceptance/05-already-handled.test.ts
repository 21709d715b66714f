import { afterAll, beforeAll, expect, test } from 'vitest';
import { startStage, type Stage } from '../../support/browser';
import { button } from '../../support/desk';
import { createOffice } from '../../support/office';

let stage: Stage;
beforeAll(async () => {
  stage = await startStage();
});
afterAll(() => stage.stop());

test('an administrator who accepts just after the host rejected sees "Already handled"', async () => {
  const office = await createOffice(stage.server);
  const { id } = await office.walkIn();
  const host = await stage.open(office.host);
  const admin = await stage.open(office.admin);
  // The news would take the administrator's buttons away, so it is kept from that browser.
  await admin.routeWebSocket(/socket\.io/, () => {});
  await admin.goto(`./visits/${id}`);
  const accept = button(admin, 'Accept Amara Okafor');
  await accept.waitFor();

  await button(host, 'Reject Amara Okafor').click();
  await host.getByRole('radio', { name: 'Not in the office today' }).click();
  await button(host, 'Reject').click();
  await host.getByText('No one is waiting').waitFor();
  await accept.click();

  await admin.getByText('Already handled').waitFor();
  expect(await office.admin.call('getVisit', { params: { id } })).toMatchObject(
    { status: 'rejected', rejected_reason: 'Not in the office today' },
  );
});
