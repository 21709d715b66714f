import type { AddressInfo } from 'node:net';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import {
  afterAll,
  afterEach,
  beforeAll,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import { install, type Installation } from '../../support/installation';
import { invitesOf } from '../../support/invites';

const LOGIN = {
  username: 'desk@northwind.example',
  password: `a@b:c/d#e?f%g &$'"\\+é`,
};
// smtp-server's own certificate is signed by no authority.
const ANY_CERTIFICATE = '?tls.rejectUnauthorized=false';

let site: Installation;
beforeAll(async () => {
  site = await install('out/releases/mail-server');
  await site.setup.halt();
});
afterEach(() => site.killAll());
afterAll(() => site.remove());

/** A mail server that takes mail only after a login. */
async function startMailServer(options: SMTPServerOptions = {}) {
  const logins: object[] = [];
  const recipients: string[] = [];
  const server = new SMTPServer({
    ...options,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, { secure }, done) {
      logins.push({ username, password, secure });
      done(null, { user: username });
    },
    onData(stream, { envelope }, done) {
      recipients.push(...envelope.rcptTo.map(({ address }) => address));
      stream.resume().on('end', done);
    },
  }).on('error', () => {});
  await new Promise<void>(done => server.listen(0, '127.0.0.1', done));
  onTestFinished(() => new Promise<void>(done => server.close(done)));

  const { port } = server.server.address() as AddressInfo;
  const login = Object.values(LOGIN).map(encodeURIComponent).join(':');
  const url = `${options.secure ? 'smtps' : 'smtp'}://${login}@127.0.0.1:${port}`;
  return { url, logins, recipients };
}

test.each([
  ['STARTTLS', { secure: false }],
  ['TLS from the start', { secure: true }],
])('mail goes out with a password, over %s', async (_, options) => {
  const mail = await startMailServer(options);
  const server = await site.start({ SMTP_URL: mail.url + ANY_CERTIFICATE });
  const admin = await server.signIn(site.office.admin);
  const body = invitesOf(site.setup, site.office).inviteBody();

  await admin.call('createInvite', { body });

  await expect.poll(site.countJobs).toBe(0);
  expect(mail.recipients).toEqual([body.visitor.email]);
  expect(mail.logins.at(-1)).toEqual({ ...LOGIN, secure: true });
  await expect.poll(() => server.output.stdout).toContain('mail server ready');
});

test.each([
  ['STARTTLS', { disabledCommands: ['STARTTLS'], allowInsecureAuth: true }],
  ['certificate', {}],
])(
  'a server with no good %s is not given the password, and the log says why',
  async (reason, options) => {
    const mail = await startMailServer(options);
    const server = await site.start({ SMTP_URL: mail.url });

    await expect
      .poll(() => server.output.stdout)
      .toMatch(new RegExp(`${reason}.*mail server unusable`));
    expect(mail.logins).toEqual([]);
  },
);
