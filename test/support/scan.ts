import type { Browser, Page } from 'playwright-core';
import { type Conditions, photograph } from '../scan/samples/photograph';
import { SAMPLE_KINDS, samplesOf } from '../scan/samples/samples';
import { button, field } from './desk';
import type { Office } from './office';

const LABELS = {
  full_name: 'Full name',
  company: 'Company',
  email: 'E-mail',
  phone: 'Phone',
  id_number: 'ID number',
};

export function sampleNamed(title: string) {
  const sample = SAMPLE_KINDS.flatMap(samplesOf).find(each =>
    each.title.startsWith(title),
  );
  if (!sample) throw new Error(`No sample is called "${title}"`);
  return sample;
}

export async function photographOf(
  browser: Browser,
  title: string | undefined,
  conditions?: Conditions,
) {
  const page = await browser.newPage();
  return photograph(
    page,
    title ? sampleNamed(title).lines : [],
    conditions,
  ).finally(() => page.close());
}

export async function askForIdNumber({ admin, location }: Office) {
  const params = { id: location.id };
  const { items } = await admin.call('getForm', { params });
  const idNumber = {
    label: LABELS.id_number,
    type: 'text',
    required: false,
    ocr_key: 'id_number',
  } as const;
  await admin.call('saveForm', {
    params,
    body: { items: [...items, { ...idNumber, options: [] }] },
  });
}

/** Gives the walk-in form a file to scan. */
export async function choosePicture(desk: Page, buffer: Buffer) {
  await button(desk, 'Scan ID/card').click();
  const chooser = desk.waitForEvent('filechooser');
  await button(desk, 'Choose a picture').click();
  await (
    await chooser
  ).setFiles({ name: 'card.jpg', mimeType: 'image/jpeg', buffer });
}

export const scanOutcome = (desk: Page) =>
  desk
    .getByText(
      /^(Check the scanned|Couldn't read card|The card (was read|reader))/,
    )
    .textContent({ timeout: 90_000 });

/** The visitor's details that stand in the form. */
export async function detailsInForm(desk: Page) {
  const details: Record<string, string> = {};
  for (const [key, label] of Object.entries(LABELS)) {
    const [input] = await field(desk, label).all();
    const value = await input?.inputValue();
    if (value) details[key] = value;
  }
  return details;
}

export async function clearForm(desk: Page) {
  for (const input of await desk.getByRole('textbox').all())
    await input.clear();
}
