import { pathOfField } from '@anteroom/contract';
import { afterAll, expect, test } from 'vitest';
import { askEverything, invitesOf } from '../../support/invites';
import { createOffice } from '../../support/office';
import { startServer } from '../../support/server';

const server = await startServer();
afterAll(server.stop);
const office = await createOffice(server);
const { admin, host } = office;
const { invite, scan, day } = invitesOf(server, office);
const fields = await askEverything(office);

const ANSWERS = {
  Company: 'Heron Works',
  'Vehicle plate': 'KT19 RLM',
  'Emergency number': '020 7946 0555',
  Lunch: 'Vegan',
  'I will wear my badge': 'on',
  Confidentiality: 'M. Signed',
};

const read = (id: string) => admin.call('getVisit', { params: { id } });
const pageAt = async (url: string) => (await fetch(url)).text();

/** Opens the form, and gives a way to send it with values by their labels. */
async function openForm(url: string) {
  const page = await pageAt(`${url}/form`);
  const [, wording = '', revision = ''] =
    /name="(wording[^"]+)"\s+value="(\d+)"/.exec(page) ?? [];
  return (values: Record<string, string>) => {
    const body = new URLSearchParams({ [wording]: revision });
    for (const field of fields)
      body.set(pathOfField(field), values[field.label] ?? '');
    return fetch(`${url}/form`, { method: 'POST', body });
  };
}

test('a guest who has not answered is checked in, with details missing', async () => {
  expect(await scan((await invite()).code)).toMatchObject({
    status: 'checked_in',
    details_missing: true,
  });
});

test('answers reach every date of the invitation, and are never shown back', async () => {
  const { id, url, code } = await invite({
    repeat: { weekdays: [1, 2, 3, 4, 5, 6, 7], until: day(2) },
  });
  expect((await (await openForm(url))(ANSWERS)).url).toBe(url);

  const { items } = await host.call('getSeries', { params: { id } });
  const last = await read(items[2]!.id);
  expect(last.visitor?.company).toBe('Heron Works');
  expect(last.invite?.filled_ahead).toBe(true);
  expect(Object.values(last.answers)).toEqual([
    'KT19 RLM',
    '02079460555',
    'Vegan',
    true,
    'M. Signed',
  ]);
  for (const page of [await pageAt(url), await pageAt(`${url}/form`)]) {
    expect(page).not.toMatch(
      /Heron Works|KT19 RLM|7946 ?0555|M\. Signed|selected|checked\b/,
    );
  }
  expect((await scan(code)).details_missing).toBe(false);
});

test("the desk's rules apply: nothing is saved, and what was typed stays", async () => {
  const { id, url } = await invite();
  const response = await (
    await openForm(url)
  )({
    ...ANSWERS,
    'Vehicle plate': '"><i>KT19',
    'Emergency number': '12',
    Lunch: 'Steak',
    'I will wear my badge': '',
  });
  const page = await response.text();
  expect(response.status).toBe(400);
  expect(page.match(/aria-invalid="true"/g)).toHaveLength(3);
  expect(page).toContain('value="&quot;&gt;&lt;i&gt;KT19"');
  expect(await read(id)).toMatchObject({ invite: { filled_ahead: false } });
  expect((await read(id)).answers).toEqual({});
});

test("the form is in the guest's language, but for the administrator's own labels", async () => {
  const { url } = await invite({ language: 'es' });
  expect(await pageAt(`${url}/form`)).toMatch(
    /Empresa.*Vehicle plate.*Enviar a recepción/s,
  );
});

test('a guest cannot hand the invitation to someone else', async () => {
  const { id, url, visitor } = await invite();
  await (
    await openForm(url)
  )({ ...ANSWERS, 'Full name': 'Jo Berg', 'E-mail': 'jo@fjord.example' });
  expect((await read(id)).visitor).toMatchObject({
    full_name: visitor?.full_name,
    email: visitor?.email,
    company: 'Heron Works',
  });
});

test('a form sent after the check-in changes nothing', async () => {
  const { id, url, code } = await invite();
  const send = await openForm(url);
  await scan(code);
  expect((await send(ANSWERS)).url).toBe(url);
  expect((await read(id)).answers).toEqual({});
});

test('a text that changed while the guest read it is shown before they are held to it', async () => {
  const { id, url } = await invite();
  const send = await openForm(url);
  await admin.call('saveForm', {
    params: { id: office.location.id },
    body: {
      items: fields.map(field =>
        field.text ? { ...field, text: 'No photos.' } : field,
      ),
    },
  });
  expect(await (await send(ANSWERS)).text()).toMatch(
    /No photos\..*has just changed/s,
  );
  expect((await read(id)).answers).toEqual({});
});

test('a guest stays ready when the form gains an optional field, but not a required one', async () => {
  const { id, url } = await invite();
  const send = await openForm(url);
  await send(ANSWERS);
  const params = { id: office.location.id };
  const { items } = await admin.call('getForm', { params });
  const pass = { label: 'Safety pass', type: 'text' } as const;

  for (const required of [false, true]) {
    await admin.call('saveForm', {
      params,
      body: { items: [...items, { ...pass, required }] },
    });
    expect((await read(id)).invite?.filled_ahead).toBe(!required);
  }
  expect(await pageAt(url)).toContain('Fill in your details ahead');
});
