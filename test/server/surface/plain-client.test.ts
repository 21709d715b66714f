import { readFileSync } from 'node:fs';
import { io } from 'socket.io-client';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { qrImageOf } from '../../support/invites';
import { mailedCode } from '../../support/mailed-code';
import { startServer } from '../../support/server';
import { readCsv } from '../../support/sheets';
import { formWith } from '../../support/uploads';

// Other programs rely on these paths and names, so they are spelt out here and not taken from the contract.

const server = await startServer();
afterAll(server.stop);
server.clock.set('2027-06-07T08:00Z');

interface Fields {
  id: string;
  access_token: string;
  refresh_token: string;
  location: Fields;
  items: Fields[];
}

function client(token?: string) {
  function send(request: string, body?: object) {
    const [method, path] = request.split(' ');
    const isFile = body instanceof FormData;
    return fetch(server.url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(!isFile && { 'content-type': 'application/json' }),
      },
      body: isFile ? body : JSON.stringify(body),
    });
  }
  async function gets(status: number, request: string, body?: object) {
    const response = await send(request, body);
    const text = await response.text();
    expect(response.status, `${request} ${text}`).toBe(status);
    return JSON.parse(text || '{}') as Fields;
  }
  return { token, send, gets };
}

const anyone = client();
const password = 'correct horse battery';

async function redeem(path: string, email: string, more = {}) {
  const { code } = await mailedCode(server, email);
  const tokens = await anyone.gets(200, `POST ${path}`, {
    email,
    code,
    password,
    ...more,
  });
  return client(tokens.access_token);
}

await anyone.gets(202, 'POST /auth/sign-up', { email: 'admin@acme.example' });
const admin = await redeem('/auth/sign-up/confirm', 'admin@acme.example', {
  full_name: 'Alex Kovac',
});
const { location } = await admin.gets(201, 'POST /organisations', {
  name: 'Acme',
  location: { name: 'HQ', timezone: 'Europe/Berlin' },
});
const location_id = location.id;

async function join(role: string, full_name: string) {
  const email = `${full_name.replace(' ', '.').toLowerCase()}@acme.example`;
  const { id } = await admin.gets(201, 'POST /staff', {
    email,
    full_name,
    role,
    location_ids: [location_id],
  });
  return { id, email, ...(await redeem('/auth/accept-invitation', email)) };
}
const desk = await join('receptionist', 'Rosa Ortiz');
const host = await join('host', 'Lena Fischer');

const walkIn = (full_name: string) => ({
  location_id,
  host_id: host.id,
  purpose: 'Meeting',
  visitor: { full_name },
});
const invitation = (full_name: string, email: string) => ({
  location_id,
  purpose: 'Review',
  visitor: { full_name, email },
  date: '2027-06-07',
  start: '11:00',
  end: '12:00',
});

async function scanOfMail(email: string) {
  await server.settle();
  const wasm = readFileSync(
    'node_modules/zxing-wasm/dist/reader/zxing_reader.wasm',
  );
  prepareZXingModule({
    overrides: { wasmBinary: new Uint8Array(wasm).buffer },
  });
  const image = qrImageOf(server.inbox.to(email).at(-1))!;
  const [barcode] = await readBarcodes(new Uint8Array(image.content));
  return { code: barcode?.text, location_id };
}

test('an account signs in, refreshes, signs out and resets its password', async () => {
  const { email } = await join('host', 'Sam Osei');
  const first = await anyone.gets(200, 'POST /auth/login', { email, password });
  const { access_token, refresh_token } = await anyone.gets(
    200,
    'POST /auth/refresh',
    { refresh_token: first.refresh_token },
  );
  await anyone.gets(204, 'POST /auth/logout', { refresh_token });
  await client(access_token).gets(401, 'GET /me');

  await anyone.gets(202, 'POST /auth/forgot-password', { email });
  const again = await redeem('/auth/reset-password', email);
  expect(await again.gets(200, 'GET /me')).toMatchObject({
    email,
    role: 'host',
    location_ids: [location_id],
    active: true,
  });
});

test('a walk-in is decided, checked out, exported and deleted, and a socket with no options hears it', async () => {
  const socket = io(server.url, { auth: { token: host.token } });
  onTestFinished(() => void socket.close());
  const heard: string[] = [];
  socket.onAny((event: string, { status }) => heard.push(`${event} ${status}`));
  await expect.poll(() => socket.connected).toBe(true);

  const { id } = await desk.gets(201, 'POST /visits', walkIn('Zoë Müller'));
  await host.gets(200, `POST /visits/${id}/decision`, { decision: 'accept' });
  expect(
    await admin.gets(409, `POST /visits/${id}/decision`, {
      decision: 'reject',
      reason: null,
    }),
  ).toEqual({ code: 'already_handled', message: 'Already handled' });
  expect(await admin.gets(200, 'GET /dashboard')).toMatchObject({
    on_site: 1,
    checked_in_today: 1,
    pending: 0,
    expected_today: 0,
  });
  await host.gets(403, `POST /visits/${id}/checkout`);
  await desk.gets(200, `POST /visits/${id}/checkout`);

  const file = await admin.send(
    'GET /export?from=2027-06-07&to=2027-06-07&format=csv',
  );
  const [, row] = readCsv(await file.text());
  expect(row?.join()).toMatch(/^Zoë Müller,.*,2027-06-07 10:0\d$/);
  await admin.gets(204, `DELETE /visits/${id}`);
  await admin.gets(404, `GET /visits/${id}`);
  await expect
    .poll(() => heard.filter(line => /^visit\.(?!changed)/.test(line)))
    .toEqual([
      'visit.created pending',
      'visit.decided checked_in',
      'visit.checked_out checked_out',
    ]);
});

test("the code in a mail's image checks its guest in once, unless they are listed", async () => {
  const { id } = await host.gets(
    201,
    'POST /invites',
    invitation('Mei Tanaka', 'mei@kestrel.example'),
  );
  await host.gets(200, `POST /visits/${id}/resend`);
  const scan = await scanOfMail('mei@kestrel.example');
  expect(await desk.gets(200, 'POST /check-ins', scan)).toMatchObject({
    status: 'checked_in',
    scheduled_start: '2027-06-07T09:00:00.000Z',
    invite: { send_status: 'sent' },
  });
  expect(await desk.gets(409, 'POST /check-ins', scan)).toMatchObject({
    code: 'already_checked_in',
    visit_id: id,
  });

  await admin.gets(201, 'POST /watchlist', {
    full_name: 'Marlowe, Viktor',
    reason: 'Trespass',
  });
  const listed = await host.gets(
    201,
    'POST /invites',
    invitation('Viktor Marlowe', 'vm@kestrel.example'),
  );
  const heldScan = await scanOfMail('vm@kestrel.example');
  expect(await desk.gets(409, 'POST /check-ins', heldScan)).toMatchObject({
    code: 'held',
  });
  await host.gets(200, `POST /visits/${listed.id}/cancel`);
  expect(await desk.gets(409, 'POST /check-ins', heldScan)).toMatchObject({
    code: 'invite_cancelled',
  });
});

test('what was read can be sent back with one thing changed', async () => {
  const annex = await admin.gets(201, 'POST /locations', {
    name: 'Annex',
    timezone: 'UTC',
  });
  const path = `/locations/${annex.id}`;
  const { items } = await admin.gets(200, `GET ${path}/form`);
  const plate = { label: 'Vehicle plate', type: 'text', required: true };
  const notes = {
    id: null,
    label: 'Notes',
    type: 'text',
    required: null,
    options: null,
    ocr_key: null,
  };
  expect(
    await admin.gets(200, `PUT ${path}/form`, {
      items: [...items, plate, notes],
    }),
  ).toMatchObject({
    items: [
      ...items,
      plate,
      { label: 'Notes', required: false, ocr_key: 'none' },
    ],
  });

  const archived = { ...annex, archived: true };
  expect(await admin.gets(200, `PATCH ${path}`, archived)).toEqual(archived);
  await admin.gets(204, `DELETE ${path}`);

  const staff = await admin.gets(200, 'GET /staff?limit=1000');
  const renamed = {
    ...staff.items.find(each => each.id === desk.id),
    full_name: 'Rosa Vidal',
  };
  expect(await admin.gets(200, `PATCH /staff/${desk.id}`, renamed)).toEqual(
    renamed,
  );
});

test('a null, or a blank filter, counts as left out', async () => {
  const visitor = {
    full_name: 'Sukarno',
    email: null,
    phone: '',
    id_number: null,
  };
  const { id } = await desk.gets(201, 'POST /visits', {
    ...walkIn(''),
    visitor,
    answers: null,
  });
  const log = await desk.gets(
    200,
    'GET /visits?q=&status=&location_id=&host_id=&from=&to=&cursor=&limit=',
  );
  expect(log.items[0]?.id).toBe(id);
  await admin.gets(200, 'GET /dashboard?location_id=');
  expect(await desk.gets(200, 'GET /hosts?location_id=&q=lena')).toMatchObject({
    items: [{ id: host.id }],
    next_cursor: null,
  });
  expect(
    await host.gets(201, 'POST /invites', {
      ...invitation('Ivo Marin', 'ivo@kestrel.example'),
      host_id: null,
    }),
  ).toMatchObject({ host_id: host.id });
  expect(
    await desk.gets(400, 'POST /visits', {
      ...walkIn('Ivo Marin'),
      host_id: null,
    }),
  ).toMatchObject({ fields: { host_id: 'required' } });
});

test('a staff file is previewed', async () => {
  const file = formWith('Name;E-Mail\nNoor Aziz;noor@acme.example\n');
  expect(
    await admin.gets(200, 'POST /staff/import/preview', file),
  ).toMatchObject({
    rows: [
      {
        line: 2,
        email: 'noor@acme.example',
        full_name: 'Noor Aziz',
        role: 'host',
        phone: null,
        problems: [],
      },
    ],
  });
});
