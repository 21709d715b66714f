import { afterAll, afterEach, expect, test } from 'vitest';
import { startStage } from '../../support/browser';
import { createOffice } from '../../support/office';
import { button, field, fillWalkIn, heading } from '../../support/desk';

const stage = await startStage();
afterEach(stage.closePages);
afterAll(stage.stop);

test('a required field added in Form Builder reaches the open walk-in form, and blocks it while empty', async () => {
  const { admin, receptionist } = await createOffice(stage.server);
  const desk = await stage.open(receptionist);
  await fillWalkIn(desk, 'Amara Okafor', 'Lena Fischer');

  const builder = await stage.open(admin);
  await button(builder, 'Manage').click();
  await button(builder, /^Form Builder/).click();
  await button(builder, 'Add field').click();
  await field(builder, 'Label').fill('Vehicle plate');
  await builder.getByRole('switch', { name: 'Required' }).click();
  await button(builder, 'Done').click();
  await button(builder, 'Save form').click();

  await field(desk, 'Vehicle plate').waitFor();
  await button(desk, 'Alert host').click();
  await desk.getByText('Vehicle plate is required').waitFor();
  expect((await admin.call('listVisits')).items).toEqual([]);

  await field(desk, 'Vehicle plate').fill('KT19 RLM');
  await button(desk, 'Alert host').click();
  await heading(desk, 'Waiting for host').waitFor();
  const { items } = await admin.call('listVisits');
  expect(items.flatMap(visit => Object.values(visit.answers))).toEqual([
    'KT19 RLM',
  ]);
});
