import { DAY, HOUR } from '@anteroom/contract';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  expect,
  test,
} from 'vitest';
import { alertsOf } from '../../support/alerts';
import { startStage, type Stage } from '../../support/browser';
import { button } from '../../support/desk';
import { groupOnSite } from '../../support/groups';
import { invitesOf } from '../../support/invites';
import { createOffice, type Office } from '../../support/office';

let stage: Stage;
let office: Office;
beforeAll(async () => void (stage = await startStage()));
beforeEach(async () => void (office = await createOffice(stage.server)));
afterEach(() => stage.closePages());
afterAll(() => stage.stop());

const stored = (id: string) =>
  office.admin.call('getVisit', { params: { id } });

async function ago<Made>(ms: number, make: () => Promise<Made>) {
  stage.server.clock.advance(-ms);
  return make().finally(() => stage.server.clock.advance(ms));
}

test('each tab lists its own visits, and an upcoming one opens its invitation', async () => {
  await office.walkIn();
  await office.onSite({ visitor: { full_name: 'Jonas Berg' } });
  await invitesOf(stage.server, office).invite();
  const host = await stage.open(office.host);
  const names = () =>
    host.getByText(/^(Amara Okafor|Jonas Berg|Mei Tanaka)$/).allInnerTexts();

  await expect.poll(names).toEqual(['Amara Okafor']);
  await host.getByRole('tab', { name: 'Past' }).click();
  await expect.poll(names).toEqual(['Jonas Berg']);
  await host.getByRole('tab', { name: 'Upcoming' }).click();
  await expect.poll(names).toEqual(['Mei Tanaka']);
  await button(host, /^Mei Tanaka/).click();
  await button(host, /Resend/).waitFor();
});

test('accepting someone who came over an hour ago asks first', async () => {
  const { id } = await ago(1.5 * HOUR, office.walkIn);
  const host = await stage.open(office.host);
  await button(host, 'Accept Amara Okafor').click();
  await host.getByText('Is Amara Okafor still there?').waitFor();
  expect((await stored(id)).status).toBe('pending');

  await button(host, 'Accept anyway').click();
  await host.getByText('Amara Okafor is checked in').waitFor();
});

test('a typed reason outlives a failed call', async () => {
  const { id } = await office.walkIn();
  const host = await stage.open(office.host);
  await host.route('**/decision', route => route.abort(), { times: 1 });
  await button(host, 'Reject Amara Okafor').click();
  await host.getByRole('radio', { name: 'Another reason…' }).click();
  await host.getByRole('textbox', { name: 'Reason' }).fill('In Lisbon');
  await button(host, 'Reject').click();
  await host.getByText('No connection. Try again').waitFor();

  await button(host, 'Reject').click();
  await host.getByText('No one is waiting').waitFor();
  expect((await stored(id)).rejected_reason).toBe('In Lisbon');
});

test('a host who is asked about a forgotten checkout can say that the visitor left', async () => {
  const { id } = await ago(2 * DAY, office.onSite);
  const host = await stage.open(office.host, { path: 'settings' });
  await host.clock.install();
  await stage.server.sweep();
  await button(host, 'They have left: Amara Okafor').click();
  await host.getByRole('tab', { name: 'Just now' }).click();
  // Longer than an untouched banner stays open.
  await host.clock.fastForward(7_000);
  await button(host, 'Check out').click();
  await host.getByText('Have they left?').waitFor({ state: 'detached' });
  expect((await stored(id)).status).toBe('checked_out');
});

test.each(['banner', "group's screen"])(
  'a group that never checked out is one question, answered on the %s',
  async place => {
    const { guests } = await ago(2 * DAY, () =>
      groupOnSite(stage.server, office, ['Ana', 'Ben', 'Cai']),
    );
    await stage.server.sweep();
    const host = await stage.open(office.host);
    if (place !== 'banner') {
      await button(host, /^3 guests of your group/).click();
      await host.getByText('3 guests were never checked out.').waitFor();
    }
    await button(host, 'They have all left').click();
    await host.getByText('When did the 3 guests leave?').waitFor();
    await host.getByRole('tab', { name: 'Just now' }).click();
    await button(host, 'Check out').click();
    await host.getByText('3 guests are checked out').waitFor();
    for (const { id } of guests) {
      expect((await stored(id)).status).toBe('checked_out');
    }
  },
);

test("a new arrival's banner neither covers nor moves what My Visits shows", async () => {
  await office.walkIn();
  const host = await stage.open(office.host);
  const firstAccept = button(host, 'Accept Amara Okafor');
  await expect
    .poll(() => alertsOf(office.host))
    .toMatchObject([{ shown: true }]);
  const place = await firstAccept.boundingBox();

  await office.walkIn({ visitor: { full_name: 'Owen Pryce' } });
  const banner = host.getByRole('alert').filter({ hasText: 'Owen Pryce' });
  await banner.waitFor();
  expect(await firstAccept.boundingBox()).toEqual(place);
  await firstAccept.click({ trial: true });
  await host.getByRole('tab', { name: 'Past' }).click();

  await button(banner, 'Accept Owen Pryce').click();
  await host.getByText('Owen Pryce is checked in').waitFor();
});

test("an arrival's banner folds out of the header's way, and is still there to read", async () => {
  const host = await stage.open(office.host, { path: 'settings' });
  const { invite, scan } = invitesOf(stage.server, office);
  await host.clock.install();
  await scan((await invite()).code);
  const banner = host.getByText('has checked in at HQ');
  await banner.waitFor();
  await host.clock.fastForward(6_000);
  await banner.waitFor({ state: 'detached' });

  await button(host, 'Show alerts').click();
  await button(host, 'Dismiss').click();
  await expect.poll(() => alertsOf(office.host)).toEqual([]);
});

test('a host sets an absence with a cover, and ends it', async () => {
  const host = await stage.open(office.host, { path: 'settings' });
  await button(host, /^Away until.*Not away/).click();
  await host.getByRole('searchbox', { name: 'Colleague' }).fill('Alex');
  await host.keyboard.press('Enter');
  await expect
    .poll(() => host.getByRole('searchbox', { name: 'Colleague' }).inputValue())
    .toBe('Alex Kovac');
  await button(host, 'Save').click();
  await host.getByText('Alex Kovac covers').waitFor();
  expect((await office.host.call('getAway')).cover?.id).toBe(office.admin.id);

  await button(host, /^Away until/).click();
  await button(host, "I'm back").click();
  await host.getByText('Not away').waitFor();
});
