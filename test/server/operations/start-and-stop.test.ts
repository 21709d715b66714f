import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { connect } from 'node:net';
import { sep } from 'node:path';
import { json } from 'node:stream/consumers';
import {
  afterAll,
  afterEach,
  beforeAll,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import {
  createDatabase,
  databaseUrl,
  dropDatabase,
} from '../../../dev/databases';
import { linkToDatabase } from '../../support/faulty-link';
import { install, type Installation } from '../../support/installation';
import { invitesOf } from '../../support/invites';
import { healthOf } from '../../support/server-process';
import { listen } from '../../support/socket';

const RELEASE = 'out/releases/start-and-stop';
const readJson = file => JSON.parse(readFileSync(file, 'utf8'));

let site: Installation;
beforeAll(async () => {
  site = await install(RELEASE);
  await site.setup.halt();
});
afterEach(() => site.killAll());
afterAll(() => site.remove());

test('the release is made of the server and the contract alone', () => {
  const folders = site.sources.map(file => file.split(sep)[0]);
  expect(new Set(folders)).toEqual(new Set(['server', 'contract']));
});

test('its lock file holds the tested versions of what the server needs, and no more', () => {
  const tested = readJson('package-lock.json').packages;
  const shipped = readJson(`${RELEASE}/package-lock.json`).packages;
  for (const [path, { version, integrity }] of Object.entries(shipped)) {
    expect([path, version, integrity]).toEqual([
      path,
      tested[path].version,
      tested[path].integrity,
    ]);
    expect(tested[path].dev).toBeUndefined();
  }
  expect(Object.keys(shipped)).toContain('node_modules/fastify');
  expect(Object.keys(shipped)).not.toContain('node_modules/react-native');
});

async function expectOneLine(changes, words: string) {
  const { code, stdout, stderr } = await site.run(['main.js'], changes);
  expect((stdout + stderr).trim().split('\n')).toEqual([
    expect.stringContaining(words),
  ]);
  expect(code).toBe(1);
}

test.each([
  ['SMTP_URL is required', { SMTP_URL: '' }],
  ['TRUST_PROXY must be', { TRUST_PROXY: 'yes' }],
  [
    'SECRET_KEY is not the one',
    { SECRET_KEY: randomBytes(32).toString('base64') },
  ],
])('the start stops with one line: %s', (words, changes) =>
  expectOneLine(changes, words),
);

test('so it does for a database that is away, and for a port that is taken', async () => {
  const link = await linkToDatabase(site.setup.databaseUrl);
  onTestFinished(link.stop);
  link.cut();
  await expectOneLine({ DATABASE_URL: link.url }, "Can't reach PostgreSQL");
  await expectOneLine(
    { PORT: new URL(link.url).port },
    `Can't listen on ${link.host}`,
  );
});

test('two processes start at once on an empty database', async () => {
  const name = `anteroom_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  onTestFinished(() => dropDatabase(name));
  const settings = { DATABASE_URL: databaseUrl(name) };

  const servers = await Promise.all([
    site.start(settings),
    site.start(settings),
  ]);

  for (const { url } of servers) {
    const response = await fetch(`${url}/auth/options`);
    expect(await response.json()).toEqual({ sign_up_open: true });
  }
});

test('SIGTERM finishes a request and a job, and waits for no open connection', async () => {
  const { office, setup, rowsOf } = site;
  const server = await site.start();
  const admin = await server.signIn(office.admin);
  const { socket } = await listen(server.url, admin.token);
  const wordless = connect(Number(server.port), '127.0.0.1').resume();

  // The job has to read the organisation's name for its letter, which the lock holds up.
  const body = invitesOf(setup, office).inviteBody();
  await setup.inbox.stop();
  await admin.call('createInvite', { body });
  await expect.poll(() => server.output.stdout).toContain('job failed');
  await rowsOf('begin; lock table organisations');
  await setup.inbox.start();
  await expect
    .poll(() =>
      rowsOf(
        "select from pgboss.job where state = 'active' and data ? 'failures'",
      ),
    )
    .toHaveLength(1);

  const slow = request(`${server.url}/me`, {
    method: 'PATCH',
    headers: {
      authorization: `Bearer ${admin.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');

  const stopped = server.stop();
  await expect.poll(() => healthOf(server.url)).toBeNull();
  await rowsOf('commit');
  const [response] = await once(
    slow.end(JSON.stringify({ full_name: 'Alex Novak' })),
    'response',
  );

  expect(await json(response)).toMatchObject({ full_name: 'Alex Novak' });
  expect(await stopped).toMatchObject({ code: 0, stderr: '' });
  expect(setup.inbox.to(body.visitor.email)).toHaveLength(1);
  expect(await site.countJobs()).toBe(0);
  expect([socket.connected, wordless.readable]).toEqual([false, false]);
});
