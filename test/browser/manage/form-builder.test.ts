import type { Page } from 'playwright-core';
import { afterAll, afterEach, expect, test } from 'vitest';
import { WIDE, startStage } from '../../support/browser';
import { createOffice } from '../../support/office';
import { button, field } from '../../support/desk';

const stage = await startStage({ serviceWorkers: 'block' });
afterEach(stage.closePages);
afterAll(stage.stop);

async function openBuilder(options?: Parameters<typeof stage.open>[1]) {
  const office = await createOffice(stage.server);
  const params = { id: office.location.id };
  const page = await stage.open(office.admin, {
    path: 'form-builder',
    ...options,
  });
  await button(page, /^Edit Phone/).waitFor();
  async function save() {
    await button(page, 'Save form').click();
    await page.getByText('Form saved').waitFor();
    return (await office.admin.call('getForm', { params })).items;
  }
  return { ...office, page, save };
}

const labelsOf = (fields: { label: string }[]) =>
  fields.map(({ label }) => label);

async function handleAt(page: Page, index: number) {
  const box = (await page.getByTestId('drag-handle').nth(index).boundingBox())!;
  return [box.x + box.width / 2, box.y + box.height / 2] as const;
}

test('fields are reordered by drag', async () => {
  const { page, save } = await openBuilder();
  const [from, to] = [await handleAt(page, 3), await handleAt(page, 1)];

  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 30 });
  await page.mouse.up();

  expect(labelsOf(await save())).toEqual([
    'Full name',
    'Phone',
    'Company',
    'E-mail',
  ]);
});

test("fields are reordered by a finger's drag", async () => {
  const { page, save } = await openBuilder({ hasTouch: true });
  const [[x, top], [, bottom]] = [
    await handleAt(page, 0),
    await handleAt(page, 2),
  ];
  const touchscreen = await page.context().newCDPSession(page);

  for (let step = 0; step <= 20; step += 1) {
    await touchscreen.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y: top + ((bottom - top) * step) / 20 }],
    });
  }
  await touchscreen.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });

  expect(labelsOf(await save())).toEqual([
    'Company',
    'E-mail',
    'Full name',
    'Phone',
  ]);
});

test('fields are reordered by their buttons, from the keyboard too', async () => {
  const { page, save } = await openBuilder();
  expect(await button(page, 'Move Full name up').isDisabled()).toBe(true);

  await button(page, 'Move Phone up').click();
  await button(page, 'Move Full name down').press('Enter');
  await expect
    .poll(() => button(page, 'Move Full name up').isEnabled())
    .toBe(true);
  await page.keyboard.press('Enter');

  expect(labelsOf(await save())).toEqual([
    'Company',
    'Phone',
    'Full name',
    'E-mail',
  ]);
});

test('a select needs options, and shows in the preview before it is saved', async () => {
  const { page, save } = await openBuilder({ viewport: WIDE });
  await button(page, 'Add field').click();
  await field(page, 'Label').fill('company');
  await page.getByRole('radio', { name: 'Select' }).click();
  await button(page, 'Done').click();
  await page.getByText('Add at least one option').waitFor();
  await page.getByText('Another field already has this label').waitFor();

  await field(page, 'Label').fill('Floor');
  await field(page, 'Options').fill('Ground\n\n First \n');
  await button(page, 'Done').click();

  await page
    .getByRole('region', { name: 'Preview' })
    .getByText('Floor')
    .waitFor();
  expect((await save()).at(-1)).toMatchObject({
    type: 'select',
    options: ['Ground', 'First'],
  });
});

test("copying another location's form keeps the fields that both ask", async () => {
  const { page, save, admin, location } = await openBuilder();
  const [name] = (await admin.call('getForm', { params: { id: location.id } }))
    .items;
  const depot = await admin.call('createLocation', {
    body: { name: 'Depot', timezone: 'UTC' },
  });
  await admin.call('saveForm', {
    params: { id: depot.id },
    body: {
      items: [
        { label: 'Your name', type: 'text', ocr_key: 'full_name' },
        { label: 'Safety boots', type: 'checkbox' },
      ],
    },
  });

  await button(page, 'Copy from').click();
  await page.getByRole('radio', { name: 'Depot' }).click();

  expect(await save()).toMatchObject([
    { id: name?.id, label: 'Your name' },
    { label: 'Safety boots' },
  ]);
});

test.each([
  ['Back', undefined],
  ['Dashboard', { viewport: WIDE }],
  ['Staff', { viewport: WIDE }],
])('leaving by %s with unsaved changes asks first', async (exit, options) => {
  const { page } = await openBuilder(options);
  await button(page, /^Edit Phone/).click();
  await button(page, 'Remove').click();

  await button(page, exit).click();
  await button(page, 'Keep editing').click();
  expect(await button(page, /^Edit Phone/).count()).toBe(0);

  await button(page, exit).click();
  await button(page, 'Discard').click();
  await button(page, 'Save form').waitFor({ state: 'detached' });
});
