import { MINUTE } from '@anteroom/contract';
import { afterAll, expect, test } from 'vitest';
import { createLogger } from '../../../server/src/platform/logger';
import { dumpRows } from '../../support/dump';
import { invitesOf } from '../../support/invites';
import { createOffice } from '../../support/office';
import { startServer } from '../../support/server';

const logged = [];
const server = await startServer({
  log: createLogger('trace', { write: line => logged.push(line) }),
});
afterAll(server.stop);
const office = await createOffice(server);
const { admin, host, location } = office;

const visitor = {
  full_name: 'Zephyrine Quillfeather',
  company: 'Marmalade Foundry',
  email: 'zephyrine@marmalade.example',
  phone: '+447700900987',
  id_number: 'QX5521RT7',
};
const purpose = 'Severance talks';

const { items } = await admin.call('saveForm', {
  params: { id: location.id },
  body: { items: [{ label: 'Vehicle plate', type: 'text', required: false }] },
});
const walkIn = await office.walkIn({
  visitor,
  purpose,
  answers: { [items[0].id]: 'KT19RLM' },
});
server.clock.advance(MINUTE);
await server.sweep();
await server.settle();
await host.call('decideVisit', {
  params: { id: walkIn.id },
  body: { decision: 'reject', reason: 'Unwelcome' },
});

// The guest's mail fails, so that its job stays in the queue and its error is logged.
server.inbox.refused.set(visitor.email, 451);
const invited = await invitesOf(server, office).invite({ visitor, purpose });
await fetch(invited.url);
await admin.call('listVisits', {
  query: { q: 'Quillfeather' },
  headers: { 'x-correlation-id': 'search-0001' },
});
const tokens = await admin.call('signIn', {
  body: { email: host.email, password: host.password },
});
await admin.call('forgotPassword', { body: { email: admin.email } });
await server.settle();
const [, code] = server.inbox
  .to(admin.email)
  .at(-1)
  .text.match(/code=(\w+)/);

const SECRETS = [
  'Zephyrine',
  'Quillfeather',
  'Marmalade',
  '447700900987',
  '1RT7',
  'Severance',
  'KT19RLM',
  'Unwelcome',
  invited.code.slice('vms:'.length),
  tokens.access_token,
  tokens.refresh_token,
  host.password,
  code,
];

const secretsIn = lines => {
  const text = lines.join('\n').toLowerCase();
  return SECRETS.filter(secret =>
    [secret.toLowerCase(), Buffer.from(secret).toString('hex')].some(form =>
      text.includes(form),
    ),
  );
};

test("a dump of the database holds no visitor's details, token or code", async () => {
  const dump = await dumpRows(server.ctx.db);
  expect(dump.join()).toContain(walkIn.id);
  expect(secretsIn(dump)).toEqual([]);
});

test('the log holds none of them either, and has the correlation id', () => {
  expect(logged.map(line => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      correlation_id: 'search-0001',
      route: '/visits',
      status: 200,
    }),
  );
  expect(logged.join()).toContain('job failed');
  expect(secretsIn(logged)).toEqual([]);
});
