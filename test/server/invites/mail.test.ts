import { afterAll, expect, test } from 'vitest';
import {
  calendarOf,
  invitesOf,
  qrImageOf,
  someGuest,
} from '../../support/invites';
import { createOffice } from '../../support/office';
import { startServer } from '../../support/server';

const server = await startServer();
afterAll(server.stop);
server.clock.set('2027-05-03T07:00Z');
const office = await createOffice(server);
const { admin, host } = office;
const { invite, mailsOf, passOf, scan, refusedScan } = invitesOf(
  server,
  office,
);

const sendingOf = async ({ id }: { id: string }) =>
  (await host.call('getVisit', { params: { id } })).invite;

test('the mail says who, where and when, with the code inline and replies to the host', async () => {
  await admin.call('updateLocation', {
    params: { id: office.location.id },
    body: { address: '1 Quay Street', arrival_notes: 'Ring at the side door' },
  });
  const visit = await invite({ start: '09:00', end: '10:00' });
  const [mail] = await mailsOf(visit);

  expect(mail?.subject).toBe('Your invitation to Northwind: 3 May 2027');
  expect(mail?.from?.value[0]?.name).toBe('Northwind');
  expect(mail?.replyTo?.value[0]?.address).toBe(host.email);
  for (const part of [
    'Lena Fischer',
    '09:00–10:00',
    '1 Quay Street',
    'side door',
    visit.url,
  ]) {
    expect(mail?.text).toContain(part);
  }
  expect(mail?.html).toContain('src="cid:qr-code"');
  expect(mail?.html).not.toContain(visit.purpose);
  expect(qrImageOf(mail)?.contentType).toBe('image/png');
  expect(await sendingOf(visit)).toMatchObject({ send_status: 'sent' });
});

test('a resend and a change keep the code, and each calendar file replaces the last', async () => {
  const visit = await invite({ start: '09:00', end: '10:00' });
  const params = { id: visit.id };
  const body = { date: '2027-05-04', start: '14:00', end: '15:00' };
  await server.settle();
  await host.call('resendInvite', { params });
  await server.settle();
  const moved = await host.call('rescheduleInvite', { params, body });
  expect(moved.invite?.expires_at).toBe('2027-05-04T16:00:00.000Z');
  await server.settle();
  await host.call('cancelVisit', { params });

  const mails = await mailsOf(visit);
  expect(mails.map(mail => mail.text?.includes(visit.url))).toEqual([
    true,
    true,
    true,
    false,
  ]);
  expect(mails[2]?.subject).toContain('has changed');
  expect(mails[3]?.subject).toContain('is cancelled');
  const uid = `UID:${visit.invite?.id}`;
  expect(
    mails.map(mail =>
      calendarOf(mail).filter(line => /^(METHOD|UID|SEQ|DTSTART)/.test(line)),
    ),
  ).toEqual([
    ['METHOD:REQUEST', uid, 'SEQUENCE:0', 'DTSTART:20270503T080000Z'],
    ['METHOD:REQUEST', uid, 'SEQUENCE:1', 'DTSTART:20270503T080000Z'],
    ['METHOD:REQUEST', uid, 'SEQUENCE:2', 'DTSTART:20270504T130000Z'],
    ['METHOD:CANCEL', uid, 'SEQUENCE:3', 'DTSTART:20270504T130000Z'],
  ]);
});

test('a new address gets a new code, and the old one stops working', async () => {
  const old = await invite();
  await server.settle();
  const visit = await host.call('readdressInvite', {
    params: { id: old.id },
    body: { email: someGuest().email },
  });
  const { url, code } = await passOf(visit);
  expect((await mailsOf(visit))[0]?.text).toContain(url);
  expect((await fetch(old.url)).status).toBe(404);
  expect((await refusedScan(old.code)).code).toBe('invalid_code');
  expect((await scan(code)).id).toBe(old.id);
});

test('a refused address ends as failed, and the invitation still admits', async () => {
  const visitor = someGuest();
  server.inbox.refused.set(visitor.email, 550);
  const visit = await invite({ visitor });
  await server.settle();
  expect(await sendingOf(visit)).toMatchObject({
    send_status: 'failed',
    send_failure: 'refused',
  });
  expect((await scan(visit.code)).status).toBe('checked_in');
});

test('one mail goes out once SMTP is back, however often it was resent meanwhile', async () => {
  await server.inbox.stop();
  const visit = await invite();
  await host.call('resendInvite', { params: { id: visit.id } });
  await server.settle();
  expect(await sendingOf(visit)).toMatchObject({
    send_status: 'queued',
    send_failure: 'unreachable',
  });

  await server.inbox.start();
  await expect
    .poll(() => sendingOf(visit), { timeout: 20_000 })
    .toMatchObject({ send_status: 'sent', send_failure: null });
  expect(await mailsOf(visit)).toHaveLength(1);
});

test.each([
  ['es', 'Su invitación a Northwind: 3 de mayo de 2027', 'Muestre este código'],
  ['hi', 'Northwind में आपका आमंत्रण: 3 मई 2027', 'यह कोड दिखाएँ'],
  ['bn', 'Northwind-এ আপনার আমন্ত্রণ: 3 মে', 'এই কোডটি দেখান'],
] as const)(
  'mail and pass come in %s when the host picks it',
  async (language, subject, words) => {
    const visit = await invite({ language });
    expect((await mailsOf(visit))[0]?.subject).toContain(subject);
    expect(await (await fetch(visit.url)).text()).toContain(words);
  },
);

test('a name stays text in the mail, its header, the calendar and the pass', async () => {
  const visitor = someGuest('<b>Mei</b>", x@y.example;\nEND:VEVENT');
  const visit = await invite({ visitor });
  const [mail] = await mailsOf(visit);
  expect(mail?.recipients).toEqual([visitor.email]);
  expect(mail?.html).toContain('&lt;b&gt;Mei');
  expect(calendarOf(mail).filter(line => line === 'END:VEVENT')).toHaveLength(
    1,
  );
  expect(await (await fetch(visit.url)).text()).toContain('&lt;b&gt;Mei');
});

test('a cancelled pass shows neither code nor name', async () => {
  const { id, url } = await invite();
  await host.call('cancelVisit', { params: { id } });
  const page = await (await fetch(url)).text();
  expect(page).toContain('This invitation was cancelled');
  expect(page).not.toMatch(/<svg|Tanaka/);
});
