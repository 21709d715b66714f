import { afterAll, expect, test } from 'vitest';
import { invitesOf } from '../../support/invites';
import { createOffice } from '../../support/office';
import { startServer } from '../../support/server';

const server = await startServer();
afterAll(server.stop);
const office = await createOffice(server);
const desk = office.receptionist;

const correct = ({ id }, body) =>
  desk.call('correctVisit', { params: { id }, body });
const read = ({ id }) => desk.call('getVisit', { params: { id } });
const found = async q =>
  (await desk.call('listVisits', { query: { q } })).items.map(({ id }) => id);

test('a correction changes what was sent, keeps the rest, and says who made it', async () => {
  const visit = await office.onSite({
    visitor: {
      full_name: 'Hanna Kimm',
      company: 'Lumen',
      phone: '0201234567',
      id_number: 'K7734821',
    },
  });
  await correct(visit, { visitor: { full_name: 'Hana Kim', phone: '' } });

  const corrected = await read(visit);
  expect(corrected.purpose).toBe('Meeting');
  expect(corrected.visitor).toMatchObject({
    full_name: 'Hana Kim',
    company: 'Lumen',
    phone: null,
    id_number: '•••• 4821',
  });
  expect(corrected.events).toContainEqual(
    expect.objectContaining({ type: 'corrected', actor_name: 'Rosa Ortiz' }),
  );
  expect(await found('hana kim')).toEqual([visit.id]);
  expect(await found('kimm')).toEqual([]);
  const oldRow = server.ctx.db
    .selectFrom('visitors')
    .select('id')
    .where('id', '=', visit.visitor_id);
  expect(await oldRow.execute()).toEqual([]);
});

test('a correction rewrites no other visit of the same visitor', async () => {
  const first = await office.onSite();
  const second = await office.onSite({ returning_visit_id: first.id });
  await correct(second, { visitor: { company: 'Okafor & Co' } });
  expect((await read(first)).visitor.company).toBe('Brightwater Legal');
});

test('corrections end at checkout', async () => {
  const params = { id: (await office.onSite()).id };
  await desk.call('checkOut', { params });
  expect(
    (await desk.refusal('correctVisit', { params, body: { purpose: 'Lunch' } }))
      .status,
  ).toBe(409);
});

test('a required answer can be changed, but not taken away', async () => {
  const { admin, location, onSite } = await createOffice(server);
  const { items } = await admin.call('saveForm', {
    params: { id: location.id },
    body: { items: [{ label: 'Vehicle plate', type: 'text', required: true }] },
  });
  const plate = items[0].id;
  const params = { id: (await onSite({ answers: { [plate]: 'KT19' } })).id };

  const emptied = await admin.refusal('correctVisit', {
    params,
    body: { answers: { [plate]: '' } },
  });
  expect(emptied.fields).toEqual({ [`answers.${plate}`]: 'required' });
  const changed = await admin.call('correctVisit', {
    params,
    body: { answers: { [plate]: 'KT19 RLM' } },
  });
  expect(changed.answers).toEqual({ [plate]: 'KT19 RLM' });
});

test('details that are sent back as they were read keep the whole ID number', async () => {
  const { admin } = office;
  const visit = await office.onSite({
    visitor: { full_name: 'Ivo Marin', id_number: 'K7734821' },
  });
  const { visitor } = await read(visit);
  await correct(visit, { visitor: { ...visitor, company: 'Arcus' } });
  expect(
    await admin.call('revealIdNumber', {
      params: { id: visit.id },
      body: { password: admin.password },
    }),
  ).toEqual({ id_number: 'K7734821' });
});

test("an invited guest's address is not corrected apart from their code", async () => {
  const visit = await invitesOf(server, office).invite();
  const refused = await desk.refusal('correctVisit', {
    params: { id: visit.id },
    body: { visitor: { email: 'other@kestrel.example' } },
  });
  expect(refused.status).toBe(409);

  await correct(visit, { visitor: { ...visit.visitor, company: 'Arcus' } });
  expect((await read(visit)).visitor).toMatchObject({
    email: visit.visitor.email,
    company: 'Arcus',
  });
});

test('a signature is kept under the wording that was read, which may not be the latest', async () => {
  const { admin, location, walkIn, walkInBody } = await createOffice(server);
  async function word(text, id?) {
    const { items } = await admin.call('saveForm', {
      params: { id: location.id },
      body: {
        items: [{ id, label: 'Rules', type: 'signature-acknowledge', text }],
      },
    });
    return items[0].id;
  }
  const rules = await word('No photos');
  await word('No phones', rules);
  const signing = text => ({
    answers: { [rules]: 'Ann Lee' },
    signed_texts: { [rules]: text },
  });
  const params = { id: (await walkIn(signing('No photos'))).id };
  const signed = async () =>
    (await admin.call('getVisit', { params })).fields.map(field => field.text);
  expect(await signed()).toEqual(['No photos']);

  await admin.call('correctVisit', { params, body: signing('No phones') });
  expect(await signed()).toEqual(['No phones']);

  const body = walkInBody(signing('Never shown'));
  expect((await admin.refusal('registerWalkIn', { body })).status).toBe(400);
});
