import type { Input } from '@anteroom/contract';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { startStage, type Stage } from '../../support/browser';
import {
  button,
  field,
  fillWalkIn,
  heading,
  onSiteCard,
  swipeLeft,
} from '../../support/desk';
import { invitesOf } from '../../support/invites';
import { createOffice, type Office } from '../../support/office';

let stage: Stage;
let office: Office;
beforeAll(async () => {
  stage = await startStage({ serviceWorkers: 'block' });
  return stage.stop;
});
beforeEach(async () => {
  office = await createOffice(stage.server);
  return stage.closePages;
});

type Fields = Input<'saveForm'>['body']['items'];

async function editForm(edit: (fields: Fields) => Fields) {
  const params = { id: office.location.id };
  const { items } = await office.admin.call('getForm', { params });
  await office.admin.call('saveForm', { params, body: { items: edit(items) } });
}

async function newestVisit() {
  const { items } = await office.admin.call('listVisits', { query: {} });
  const visit = await office.admin.call('getVisit', {
    params: { id: items[0]!.id },
  });
  return {
    ...visit,
    byLabel: Object.fromEntries(
      visit.fields.map(({ id, label }) => [label, visit.answers[id]]),
    ),
  };
}

const pledge = {
  label: 'Pledge',
  type: 'signature-acknowledge',
  required: true,
  text: 'I will wear a helmet.',
} as const;

test('every type of field is asked, checked and stored', async () => {
  await editForm(fields => [
    ...fields,
    { label: 'Plate', type: 'text', required: true },
    { label: 'Next of kin', type: 'phone' },
    { label: 'Manager', type: 'email' },
    { label: 'Floor', type: 'select', options: ['First', 'Second'] },
    { label: 'Briefed', type: 'checkbox', required: true },
    pledge,
  ]);
  const desk = await stage.open(office.receptionist);
  await fillWalkIn(desk, '李明', 'Lena Fischer');
  await field(desk, 'Next of kin').fill('12');
  await button(desk, 'Alert host').click();
  await expect
    .poll(() => desk.getByRole('alert').allTextContents())
    .toEqual([
      'Plate is required',
      'Enter 7 to 15 digits, with an optional + in front',
      'Tick this to continue',
      'Pledge is required',
    ]);

  await field(desk, 'Plate').fill('KT19 RLM');
  await field(desk, 'Next of kin').fill('+44 7700 900123');
  await field(desk, 'Manager').fill('wu@arcus.example');
  await button(desk, /^Floor/).click();
  await desk.getByRole('radio', { name: 'Second' }).click();
  await desk.getByRole('checkbox', { name: 'Briefed' }).click();
  await button(desk, 'Read and sign: Pledge').click();
  await swipeLeft(desk.getByTestId('signature-pad'));
  await button(desk, 'I agree').click();
  await button(desk, 'Alert host').click();

  await heading(desk, 'Waiting for Lena Fischer').waitFor();
  expect((await newestVisit()).byLabel).toEqual({
    Plate: 'KT19 RLM',
    'Next of kin': '+447700900123',
    Manager: 'wu@arcus.example',
    Floor: 'Second',
    Briefed: true,
    Pledge: { drawing: expect.stringMatching(/^M300 120(L\d+ 120){5,}$/) },
  });
});

test('a missing signature is scrolled into view, and its pad then holds still', async () => {
  await editForm(fields => [
    ...fields,
    { ...pledge, text: 'No photographs. '.repeat(150) },
  ]);
  const desk = await stage.open(office.receptionist, {
    viewport: { width: 320, height: 640 },
  });
  const isInView = (words: string) => () =>
    desk.getByText(words).evaluate(text => {
      const { x, bottom } = text.getBoundingClientRect();
      return document.elementFromPoint(x + 1, bottom - 1) === text;
    });
  await fillWalkIn(desk, 'Amara Okafor', 'Lena Fischer');
  await field(desk, 'Full name').click();
  await button(desk, 'Alert host').click();
  await expect.poll(isInView('Pledge *')).toBe(true);

  await button(desk, 'Read and sign: Pledge').click();
  await button(desk, 'I agree').click();
  await expect.poll(isInView('Draw your signature')).toBe(true);
  await swipeLeft(desk.getByTestId('signature-pad'), 100);
  const stroke = await desk
    .getByTestId('signature-pad')
    .locator('path')
    .getAttribute('d');
  expect(stroke).toMatch(/^M\d+ (\d+)(L\d+ \1){5,}$/);
});

test('a change to the form keeps what was typed, but not a signature under other words', async () => {
  await editForm(fields => [...fields, pledge]);
  const desk = await stage.open(office.receptionist);
  await fillWalkIn(desk, 'Amara Okafor', 'Lena Fischer');
  await button(desk, 'Read and sign: Pledge').click();
  await desk.getByRole('tab', { name: 'Type' }).click();
  await field(desk, 'Your full name').fill('A. Okafor');
  await button(desk, 'I agree').click();
  await button(desk, 'Sign again: Pledge').waitFor();

  await editForm(fields =>
    fields
      .map(each =>
        each.text ? { ...each, text: 'I waive everything.' } : each,
      )
      .reverse(),
  );

  await button(desk, 'Read and sign: Pledge').waitFor();
  expect(await field(desk, 'Full name').inputValue()).toBe('Amara Okafor');
  expect(await desk.getByRole('searchbox', { name: 'Host' }).inputValue()).toBe(
    'Lena Fischer',
  );
});

test('a correction asks before it is dropped, and leaves the ID number alone', async () => {
  await editForm(fields => [
    ...fields,
    { label: 'ID number', type: 'text', required: true, ocr_key: 'id_number' },
  ]);
  const { id } = await office.onSite({
    visitor: { full_name: 'Mei Tanka', id_number: 'P7734821' },
  });
  const desk = await stage.open(office.receptionist, {
    path: `desk/correct/${id}`,
  });

  await field(desk, 'Full name').fill('Mei Tanaka');
  await button(desk, 'Back').click();
  await button(desk, 'Keep editing').click();
  await button(desk, 'Save').click();

  await onSiteCard(desk, 'Mei Tanaka').waitFor();
  expect((await newestVisit()).visitor).toMatchObject({
    full_name: 'Mei Tanaka',
    id_number: expect.stringMatching(/4821$/),
  });
});

test("a typed name finds today's invitation, and the desk then takes what the form still needs", async () => {
  await editForm(fields => [
    ...fields,
    { label: 'Plate', type: 'text', required: true },
  ]);
  const { id } = await invitesOf(stage.server, office).invite({
    visitor: { full_name: 'Chloé Marchand', email: 'chloe@sept.example' },
  });
  const desk = await stage.open(office.receptionist, { path: 'desk/walk-in' });

  await field(desk, 'Full name').fill('chloe');
  await button(desk, 'Check in Chloé Marchand').click();
  await button(desk, 'Later').click();
  await onSiteCard(desk, 'Chloé Marchand.*Details missing').waitFor();
  await button(desk, 'Take details: Chloé Marchand').click();
  await field(desk, 'Plate').fill('KT19 RLM');
  await button(desk, 'Save').click();

  await desk.getByText('Details saved').waitFor();
  expect(await newestVisit()).toMatchObject({
    id,
    details_missing: false,
    byLabel: { Plate: 'KT19 RLM' },
  });
});
