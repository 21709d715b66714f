import { beforeAll, beforeEach, expect, test } from 'vitest';
import { startStage, type Stage } from '../../support/browser';
import {
  button,
  chooseHost,
  field,
  fillWalkIn,
  heading,
  onSiteCard,
  swipeLeft,
} from '../../support/desk';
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

const visits = async () =>
  (await office.admin.call('listVisits', { query: {} })).items;

test('a walk-in is registered, accepted, checked out, and still there after a restart', async () => {
  const [desk, host] = await Promise.all([
    stage.open(office.receptionist),
    stage.open(office.host),
  ]);
  await host.getByText('Live', { exact: true }).waitFor();

  await fillWalkIn(desk, 'Amara Okafor', 'Lena Fischer');
  await desk.getByRole('radio', { name: 'Meeting' }).click();
  await button(desk, 'Alert host').click();
  await heading(desk, 'Waiting for Lena Fischer').waitFor();

  await button(
    host.getByRole('alert').filter({ hasText: 'Amara Okafor' }),
    /^Accept/,
  ).click();
  await heading(desk, 'Accepted').waitFor();

  await button(desk, 'Next visitor').click();
  await swipeLeft(onSiteCard(desk, 'Amara Okafor'));
  await desk.getByText('No visitors right now').waitFor();

  await stage.server.restart();
  await desk.reload();
  await button(desk, 'Log').click();
  await button(desk, /^Amara Okafor.*Checked out/).waitFor();
  expect(await visits()).toMatchObject([
    { status: 'checked_out', purpose: 'Meeting', host_id: office.host.id },
  ]);
});

async function sendAndLoseReply() {
  const desk = await stage.open(office.receptionist);
  await fillWalkIn(desk, 'Amara Okafor', 'Lena Fischer');
  await desk.route(
    '**/visits',
    async route => {
      await route.fetch();
      await route.fulfill({ status: 504 });
    },
    { times: 1 },
  );
  await button(desk, 'Alert host').click();
  await desk.getByText('took too long').waitFor();
  return desk;
}

test('what is edited after a lost reply goes to the visit that was made', async () => {
  const sam = await office.addPerson('host', 'Sam Osei');
  const desk = await sendAndLoseReply();

  await field(desk, 'Company').fill('Arcus');
  await chooseHost(desk, 'Sam Osei');
  await button(desk, 'Alert host').click();

  await heading(desk, 'Waiting for Sam Osei').waitFor();
  expect(await visits()).toMatchObject([
    { host_id: sam.id, visitor: { company: 'Arcus' } },
  ]);
});

test('if that visit was rejected meanwhile, the edit waits in the form', async () => {
  const desk = await sendAndLoseReply();
  await office.host.call('decideVisit', {
    params: { id: (await visits())[0]!.id },
    body: { decision: 'reject' },
  });

  await field(desk, 'Company').fill('Arcus');
  await button(desk, 'Alert host').click();

  await heading(desk, 'Rejected').waitFor();
  await desk.getByText('Your edits are kept').waitFor();
  expect(await visits()).toHaveLength(1);
  await button(desk, 'Next visitor').click();
  await button(desk, 'New walk-in').click();
  expect(await field(desk, 'Company').inputValue()).toBe('Arcus');
});

test('a reply that is lost, a reload and a second try make one visit', async () => {
  const desk = await sendAndLoseReply();

  await desk.reload();
  expect(await field(desk, 'Full name').inputValue()).toBe('Amara Okafor');
  await button(desk, 'Alert host').click();
  await button(desk, 'Next visitor').click();
  expect(await visits()).toHaveLength(1);

  await button(desk, 'New walk-in').click();
  expect(await field(desk, 'Full name').inputValue()).toBe('');
});

test('the next visitor, typed over a resumed form, gets a visit of their own', async () => {
  const desk = await sendAndLoseReply();

  await desk.reload();
  await field(desk, 'Full name').fill('Ben Carter');
  await button(desk, 'Alert host').click();

  await button(desk, 'Next visitor').waitFor();
  expect((await visits()).map(visit => visit.visitor.full_name)).toEqual([
    'Ben Carter',
    'Amara Okafor',
  ]);
});

test('an edit after a lost reply never renames someone who was accepted', async () => {
  const desk = await sendAndLoseReply();
  await office.host.call('decideVisit', {
    params: { id: (await visits())[0]!.id },
    body: { decision: 'accept' },
  });

  await field(desk, 'Full name').fill('Ben Carter');
  await button(desk, 'Alert host').click();

  await desk.getByText('Your edits are kept').waitFor();
  expect(await visits()).toMatchObject([
    { status: 'checked_in', visitor: { full_name: 'Amara Okafor' } },
  ]);
});

test('offline, a walk-in is blocked and kept', async () => {
  const desk = await stage.open(office.receptionist, {
    serviceWorkers: 'allow',
  });
  await fillWalkIn(desk, 'Amara Okafor', 'Lena Fischer');

  await stage.server.halt();
  await desk
    .getByRole('status')
    .getByText("No connection — visitors can't be verified")
    .waitFor();
  expect(await button(desk, 'Alert host').isDisabled()).toBe(true);
  await stage.server.restart();
  expect(await visits()).toEqual([]);

  await button(desk, 'Alert host').click();
  await heading(desk, 'Waiting for Lena Fischer').waitFor();
});

test('a returning visitor takes three letters and three taps', async () => {
  const visitor = {
    full_name: 'Tomás Rivera',
    company: 'Arcus',
    email: 'tomas@arcus.example',
  };
  const earlier = await office.onSite({ visitor, purpose: 'Lift repair' });
  await office.receptionist.call('checkOut', {
    params: { id: earlier.id },
    body: {},
  });
  const desk = await stage.open(office.receptionist);

  await button(desk, 'New walk-in').click();
  await field(desk, 'Full name').waitFor();
  await desk.keyboard.type('tom');
  await button(desk, /^Tomás Rivera/).click();
  await button(desk, 'Alert host').click();

  await heading(desk, 'Waiting for Lena Fischer').waitFor();
  expect((await visits())[0]).toMatchObject({
    status: 'pending',
    visitor,
    visitor_id: earlier.visitor_id,
    purpose: 'Lift repair',
  });
});

test('the desk is told of someone on site already, and offered the cover of a host who is away', async () => {
  await office.onSite();
  const away = await office.addPerson('host', 'Sam Osei');
  await stage.server.ctx.db
    .updateTable('users')
    .set({ away_until: '2099-01-01', cover_id: office.host.id })
    .where('id', '=', away.id)
    .execute();
  const desk = await stage.open(office.receptionist);

  await fillWalkIn(desk, 'Amara Okafor', 'Sam Osei');
  await desk.getByText('On site already').waitFor();
  await button(desk, 'Choose Lena Fischer, who covers').click();
  await button(desk, 'Alert host').click();

  await heading(desk, 'Waiting for Lena Fischer').waitFor();
  expect((await visits())[0]?.host_id).toBe(office.host.id);
});

test('a walk-in from an earlier visit starts filled in, without a host who has left', async () => {
  const { id } = await office.walkIn();
  await office.admin.call('updateStaff', {
    params: { id: office.host.id },
    body: { active: false },
  });
  const desk = await stage.open(office.receptionist, {
    path: `desk/walk-in?fromVisitId=${id}`,
  });

  expect(await field(desk, 'Company').inputValue()).toBe('Brightwater Legal');
  await button(desk, 'Alert host').click();
  await desk.getByText('Host is required').waitFor();
});
