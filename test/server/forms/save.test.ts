import type { Input } from '@anteroom/contract';
import { afterAll, expect, test } from 'vitest';
import { createOffice } from '../../support/office';
import { startServer } from '../../support/server';

const server = await startServer();
afterAll(server.stop);

type Items = Input<'saveForm'>['body']['items'];

async function openBuilder() {
  const office = await createOffice(server);
  const params = { id: office.location.id };
  return {
    ...office,
    read: async () => (await office.admin.call('getForm', { params })).items,
    save: async (items: Items) =>
      (await office.admin.call('saveForm', { params, body: { items } })).items,
    refuse: (items: Items) =>
      office.admin.refusal('saveForm', { params, body: { items } }),
  };
}

test('a saved form keeps its order and ids, and the server enforces it', async () => {
  const { read, save, receptionist, walkInBody } = await openBuilder();
  const reversed = (await read()).reverse();

  const [plate, ...rest] = await save([
    { label: 'Vehicle plate', type: 'text', required: true },
    ...reversed,
  ]);

  expect(rest.map(field => field.id)).toEqual(reversed.map(field => field.id));
  const refusal = await receptionist.refusal('registerWalkIn', {
    body: walkInBody(),
  });
  expect(refusal.fields).toEqual({ [`answers.${plate?.id}`]: 'required' });
});

test('an old visit stays readable after its fields are renamed and removed', async () => {
  const { save, admin, walkIn } = await openBuilder();
  const fields = await save([
    { label: 'Vehicle plate', type: 'text' },
    {
      label: 'NDA',
      type: 'signature-acknowledge',
      text: 'I will keep secrets.',
    },
    { label: 'Floor', type: 'select', options: ['Ground'] },
  ]);
  const answersTo = (form: typeof fields) =>
    Object.fromEntries(form.map(({ id }) => [id, 'Ground']));
  const old = await walkIn({ answers: answersTo(fields) });

  const reworded = await save(
    fields.slice(0, 2).map(field => ({
      ...field,
      label: `New ${field.label}`,
      text: 'Other terms.',
    })),
  );
  const fresh = await walkIn({ answers: answersTo(reworded) });

  expect(
    await admin.call('getVisit', { params: { id: old.id } }),
  ).toMatchObject({
    answers: answersTo(fields),
    fields: [
      { label: 'Vehicle plate' },
      { label: 'NDA', text: 'I will keep secrets.' },
      { label: 'Floor' },
    ],
  });
  expect(
    (await admin.call('getVisit', { params: { id: fresh.id } })).fields,
  ).toMatchObject([
    { label: 'New Vehicle plate' },
    { label: 'New NDA', text: 'Other terms.' },
  ]);
});

test('a field that another administrator removed meanwhile can be saved back', async () => {
  const { read, save } = await openBuilder();
  const stale = await read();
  await save([]);
  expect((await save(stale)).map(field => field.id)).toEqual(
    stale.map(field => field.id),
  );
});

test("another form's field is not found, and that form is untouched", async () => {
  const [own, other] = await Promise.all([openBuilder(), openBuilder()]);
  const theirs = await other.read();
  expect((await own.refuse(theirs)).status).toBe(404);
  expect(await other.read()).toEqual(theirs);
});

const text = (label: string) => ({ label, type: 'text' }) as const;
const numbered = (length: number) =>
  Array.from({ length }, (_, index) => `No. ${index}`);

test.each<[string, string, Items]>([
  ['items.0.label', 'required', [text(' ')]],
  ['items.0.options', 'no_options', [{ label: 'Floor', type: 'select' }]],
  [
    'items.0.options',
    'too_many:100',
    [{ label: 'Floor', type: 'select', options: numbered(101) }],
  ],
  [
    'items.0.ocr_key',
    'unfit_key',
    [{ label: 'Agree', type: 'checkbox', ocr_key: 'email' }],
  ],
  [
    'items.0.text',
    'too_long:20000',
    [{ label: 'NDA', type: 'signature-acknowledge', text: 'x'.repeat(20_001) }],
  ],
  [
    'items.1',
    'repeated_key',
    ['Firm', 'Employer'].map(label => ({ ...text(label), ocr_key: 'company' })),
  ],
  ['items.1', 'repeated_label', [text('Plate'), text('plate')]],
  ['items', 'too_many:50', numbered(51).map(text)],
])(
  '%s is refused as %s, and the form stays as it was',
  async (path, problem, items) => {
    const { read, refuse } = await openBuilder();
    expect((await refuse(items)).fields).toEqual({ [path]: problem });
    expect(await read()).toHaveLength(4);
  },
);
