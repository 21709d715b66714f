import { HOUR, MINUTE } from '@anteroom/contract';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { linkIn, passTime } from '../../support/alerts';
import { createOffice, type Office, type Person } from '../../support/office';
import { startServer, type TestServer } from '../../support/server';

let server: TestServer;
let office: Office;
let params: { id: string };
let link: string;

async function mailedLink(person: Person, label = 'Accept') {
  await passTime(server, 3_000);
  return linkIn(server.inbox.to(person.email).at(-1), label);
}

beforeAll(async () => void (server = await startServer()));
beforeEach(async () => {
  office = await createOffice(server);
  params = { id: (await office.walkIn()).id };
  link = await mailedLink(office.host);
});
afterAll(() => server.stop());

const visit = () => office.admin.call('getVisit', { params });

async function open(url: string, form?: Record<string, string>) {
  const response = await fetch(
    url,
    form && { method: 'POST', body: new URLSearchParams(form) },
  );
  return { status: response.status, page: await response.text() };
}

async function expectDead(url: string) {
  for (const form of [undefined, { choice: 'accept' }]) {
    const { status, page } = await open(url, form);
    expect(status).toBe(410);
    expect(page).not.toContain('Amara');
  }
  expect((await visit()).status).toBe('pending');
}

test('a mail scanner that opens both links decides nothing', async () => {
  for (const url of [link, await mailedLink(office.host, 'Reject')]) {
    expect((await open(url)).page).toContain('Amara Okafor');
    await fetch(url, { method: 'HEAD' });
    await fetch(url, { method: 'POST' });
  }
  expect((await visit()).status).toBe('pending');
});

test("the page's button decides once, in the host's name", async () => {
  await open(link, { choice: 'reject', reason: 'In Lisbon' });
  const second = await open(link, { choice: 'accept' });
  expect(second.status).toBe(409);
  expect(second.page).toContain('Already handled');

  const { status, rejected_reason, events } = await visit();
  expect([status, rejected_reason]).toEqual(['rejected', 'In Lisbon']);
  expect(events.at(-1)).toMatchObject({
    type: 'rejected',
    channel: 'email',
    actor_id: office.host.id,
  });
});

test('a reason that is too long is given back with the limit', async () => {
  const reason = 'x'.repeat(2_001);
  const { status, page } = await open(link, { choice: 'reject', reason });
  expect(status).toBe(400);
  expect(page).toContain(reason);
  expect(page).toContain('at most 2000');
});

test('a link that outlived a change of host shows and decides nothing', async () => {
  const colleague = await office.addPerson('host', 'Sam Osei');
  await office.receptionist.call('changeHost', {
    params,
    body: { host_id: colleague.id },
  });
  await expectDead(link);

  await open(await mailedLink(colleague), { choice: 'accept' });
  expect((await visit()).status).toBe('checked_in');
});

test('a link warns after one hour and lapses after two, reminder or not', async () => {
  server.clock.advance(HOUR + MINUTE);
  expect((await open(link)).page).toContain('may have left');
  await office.receptionist.call('remindHost', { params });
  server.clock.advance(HOUR);
  await expectDead(link);
});

test('a link with a changed expiry is not ours', async () => {
  const prolonged = new URL(link);
  prolonged.pathname = prolonged.pathname.replace('.', '.9');
  await expectDead(prolonged.href);
});
